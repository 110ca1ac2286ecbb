type Random = (length: number) => Uint8Array;

const PASSWORD_LENGTH = 20;
/** Without the characters that are misread when copied by eye. */
const PASSWORD_CLASSES = [
  "abcdefghijkmnpqrstuvwxyz",
  "ABCDEFGHJKLMNPQRSTUVWXYZ",
  "23456789",
  "!#$%&*?@_",
];

function draw(alphabet: string, length: number, random: Random): string {
  // Bytes past the last whole round of the alphabet would favour its start.
  const limit = 256 - (256 % alphabet.length);
  let drawn = "";
  while (drawn.length < length) {
    for (const byte of random(length - drawn.length)) {
      if (byte < limit) drawn += alphabet.charAt(byte % alphabet.length);
    }
  }
  return drawn;
}

export function generatePin(length: number, random: Random): string {
  return draw("0123456789", length, random);
}

/** Draws again until every class appears, which keeps all results as likely. */
export function generatePassword(random: Random): string {
  const password = draw(PASSWORD_CLASSES.join(""), PASSWORD_LENGTH, random);
  const hasEveryClass = PASSWORD_CLASSES.every((members) =>
    Array.from(password).some((character) => members.includes(character)),
  );
  return hasEveryClass ? password : generatePassword(random);
}
