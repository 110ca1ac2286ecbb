interface Account {
  readonly issuer: string;
  readonly name: string;
  readonly isCounterBased?: boolean;
}

/** RFC 6238's test key, as Base32. Every account here has it. */
export const TRANSFER_KEY = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ";

// Written byte by byte, so that it shares no library with the reader. Every
// number and length here fits in one byte.
function number(tag: number, value: number): number[] {
  return [tag * 8, value];
}

function part(tag: number, content: string | number[]): number[] {
  const bytes =
    typeof content === "string" ? new TextEncoder().encode(content) : content;
  return [tag * 8 + 2, bytes.length, ...bytes];
}

/** The text of one of Google Authenticator's transfer QR codes. */
export function transferLink(
  accounts: readonly Account[],
  { index = 0, size = 1, id = 9 } = {},
): string {
  const payload = [
    ...accounts.flatMap(({ issuer, name, isCounterBased }) =>
      part(1, [
        ...part(1, "12345678901234567890"),
        ...part(2, name),
        ...part(3, issuer),
        ...number(4, 1),
        ...number(5, 1),
        ...number(6, isCounterBased ? 1 : 2),
      ]),
    ),
    ...number(3, size),
    ...number(4, index),
    ...number(5, id),
  ];
  const data = encodeURIComponent(btoa(String.fromCharCode(...payload)));
  return `otpauth-migration://offline?data=${data}`;
}
