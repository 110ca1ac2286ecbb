import { succeed } from "../ports/result";
import { type Steps, UNCOUNTED } from "../rules/steps";
import { aegisSource } from "./aegis";
import { bitwardenSource } from "./bitwarden";
import { isLinkList, linkListSource } from "./code-links";
import { readRows } from "./csv-rows";
import type { Choices, ImportResult, Source } from "./import-model";
import { asObject, parseJson } from "./json";
import { isOwnTable, ownSource } from "./own-source";
import { refusalOfBytes, refuse } from "./refusals";
import { findTable, isPlainText } from "./table";
import { tableSource } from "./table-source";

const BYTES_PER_STEP = 128 * 1024;
const JSON_START = /^\s*(?:\{\s*(?:["}]|$)|\[\s*[{["\]])/;
const WRAPPING = /^(?:```\w*|\/\/ [^,;\t\r\n]*)[\r\n]+/;
const MARKUP_START = /^\s*<(?:\?xml|!doctype|html)/i;

/** Hands the file to the reader for its kind. */
export function* openSource(
  bytes: Uint8Array,
  choices: Choices,
): Steps<ImportResult<Source>> {
  const refusal = refusalOfBytes(bytes);
  if (refusal) return refusal;
  const decoded = yield* decode(bytes);
  if (decoded === null) return refuse("not-utf8");
  const text = unwrapped(decoded);
  if (MARKUP_START.test(text)) return refuse("unknown-format");
  if (JSON_START.test(text)) return openJson(text);
  if (isLinkList(text)) return succeed(linkListSource(text));
  return yield* openTable(text, choices);
}

function* decode(bytes: Uint8Array): Steps<string | null> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const pieces: string[] = [];
  try {
    for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
      const piece = bytes.subarray(at, at + BYTES_PER_STEP);
      pieces.push(decoder.decode(piece, { stream: true }));
      yield UNCOUNTED;
    }
    return pieces.join("") + decoder.decode();
  } catch {
    return null;
  }
}

/** Without the code fence or comment that a file gains on its way through a chat. */
function unwrapped(text: string): string {
  const opening = WRAPPING.exec(text)?.[0];
  return opening
    ? text.slice(opening.length).replace(/[\r\n]```\s*$/, "")
    : text;
}

function openJson(text: string): ImportResult<Source> {
  const parsed = parseJson(text);
  if (parsed === undefined) return refuse("damaged");
  const file = asObject(parsed);
  const isEncrypted =
    file.encrypted === true ||
    typeof file.db === "string" ||
    "encryptedData" in file;
  if (isEncrypted) return refuse("encrypted");
  if ("items" in file) return succeed(bitwardenSource(file));
  if ("db" in file) return succeed(aegisSource(asObject(file.db)));
  return refuse("unknown-format");
}

function* openTable(
  text: string,
  choices: Choices,
): Steps<ImportResult<Source>> {
  // No table starts with a zero byte, though it passes as UTF-8.
  if (text.slice(0, 2).includes("\0")) return refuse("not-utf8");
  const rows = yield* readRows(text);
  if (!rows.ok) return rows;
  if (isPlainText(rows.value)) return refuse("unknown-format");
  const table = findTable(rows.value, choices.hasHeadings);
  return succeed(
    isOwnTable(table) ? ownSource(table) : tableSource(table, choices),
  );
}
