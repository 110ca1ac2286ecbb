import { otpNamesOf } from "../rules/otp";
import { countOf } from "../rules/plural";
import { accountEntry, codeEntry } from "./code-account";
import { addNotes, refusedEntry } from "./entry";
import { addField } from "./entry-fields";
import {
  countMissing,
  readTransferCode,
  TRANSFER_SCHEME,
  type TransferCode,
} from "./google-transfer";
import type { Entry, Source } from "./import-model";
import { asList, asObject, asText, parseJson } from "./json";

const CODE_LINK = /^(?:otpauth(?:-migration)?|steam):\/\//i;

/** What QR readers and lists put before a link. */
const LEAD = /^(?:QR-Code:|[-*] |\d+[.)] )/;
const NOT_AN_ENTRY = /^(?:#|\/\/|$)/;
const BETWEEN_LINKS = /,(?=otpauth:)/;
const LINE_END = /\r\n?|\n/;
const LINES_TO_JUDGE = 50;

interface Line {
  readonly place: string;
  readonly text: string;
}

function linesOf(text: string, limit?: number): Line[] {
  const lines: Line[] = [];
  text.split(LINE_END, limit).forEach((line, index) => {
    const trimmed = line.trim();
    if (NOT_AN_ENTRY.test(trimmed)) return;
    for (const link of trimmed.replace(LEAD, "").split(BETWEEN_LINKS)) {
      lines.push({ place: `Line ${index + 1}`, text: link });
    }
  });
  return lines;
}

/** A table may have links in its first column, but it has headings above them. */
export function isLinkList(text: string): boolean {
  const first = linesOf(text, LINES_TO_JUDGE).find(
    (line) => CODE_LINK.test(line.text) || /[,;\t]/.test(line.text),
  );
  return first !== undefined && CODE_LINK.test(first.text);
}

export function linkListSource(text: string): Source {
  const lines = linesOf(text);
  const codes = lines.map((line) => readTransferCode(line.text));
  const missing = countMissing(codes.filter((code) => code !== null));
  return {
    format: codes.some(Boolean) ? "Google Authenticator" : "Code links",
    notices:
      missing > 0
        ? [
            `This transfer lacks ${countOf(missing, "QR code")}, so some accounts are not here.`,
          ]
        : [],
    table: null,
    count: codes.reduce((sum, code) => sum + (code?.accounts.length ?? 1), 0),
    entries: entriesOf(lines, codes),
  };
}

function* entriesOf(
  lines: readonly Line[],
  codes: readonly (TransferCode | null)[],
): Generator<Entry> {
  for (const [index, line] of lines.entries()) {
    const accounts = codes[index]?.accounts;
    if (!accounts) yield linkEntry(line);
    else yield* accounts.map((account) => accountEntry(line.place, account));
  }
}

function linkEntry({ place, text }: Line): Entry {
  if (TRANSFER_SCHEME.test(text)) {
    return refusedEntry(place, "This transfer code is damaged. Scan it again.");
  }
  if (!CODE_LINK.test(text)) {
    return refusedEntry(place, "This line is not an otpauth link.");
  }
  const { issuer, account } = otpNamesOf(text);
  const entry = codeEntry(place, { issuer, name: account }, text);
  const display = new URLSearchParams(text).get("codeDisplay");
  if (display) addEnteDetails(entry, display);
  return entry;
}

function addEnteDetails(entry: Entry, json: string): void {
  const { note, tags, trashed } = asObject(parseJson(json));
  addField(entry, "Tags", asList(tags).map(asText).join(", "));
  addNotes(entry, asText(note));
  if (trashed === true) entry.refusal = "It was deleted in Ente Auth.";
}
