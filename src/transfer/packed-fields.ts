import { addCode, addNotes } from "./entry";
import { addField } from "./entry-fields";
import { type FieldShape, SECRET, shapeOfLabel, TEXT } from "./field-shapes";
import type { Entry } from "./import-model";
import {
  asList,
  asObject,
  asText,
  isObject,
  type JsonObject,
  parseJson,
} from "./json";
import { labelWithin, setKind } from "./kinds";
import { labelOf } from "./labels";

// The ways in which apps pack several fields into one value.

const TYPED_NOTE = "NoteType:";
const DEEPEST_NESTING = 6;

/** Members that only mean something inside the app that wrote them. */
const BOOKKEEPING = new Set(["cardType", "sectionName"]);

/** Plain notes, or the fields that LastPass and Proton Pass put in their place. */
export function addNotesOrFields(entry: Entry, text: string): void {
  const notes = text.trim();
  const members = entry.kind && notes.startsWith("{") && parseJson(notes);
  if (notes.startsWith(TYPED_NOTE)) addTypedNote(entry, notes);
  else if (isObject(members) && "note" in members) addMembers(entry, members);
  else addNotes(entry, notes);
}

/** Lines of "Label: value", or a JSON list of fields. */
export function addPackedFields(entry: Entry, text: string): void {
  const list = text.startsWith("[") ? parseJson(text) : undefined;
  if (list) {
    addMembers(entry, { fields: list });
    return;
  }
  for (const [label, value] of labelledLines(text, /: |:$/)) {
    addField(entry, label, value);
  }
}

/** A line with no label carries on the value above it. */
function labelledLines(text: string, divider: RegExp): [string, string][] {
  const pairs: [string, string][] = [];
  let isInKey = false;
  for (const line of text.split("\n")) {
    // An armoured key has "Name: value" lines of its own.
    const match: RegExpExecArray | null = isInKey ? null : divider.exec(line);
    const above = pairs.at(-1);
    if (match) {
      const value = line.slice(match.index + match[0].length);
      pairs.push([line.slice(0, match.index).trim(), value]);
    } else if (above) above[1] += `\n${line}`;
    else pairs.push(["", line]);
    if (line.includes("-----BEGIN")) isInKey = true;
    if (line.includes("-----END")) isInKey = false;
  }
  return pairs;
}

/** "Notes:" comes last, and all that follows it is free text. */
function addTypedNote(entry: Entry, text: string): void {
  const [form = "", ...notes] = text.split("\nNotes:");
  for (const [label, value] of labelledLines(form, /:/)) {
    if (label === "NoteType") setKind(entry, value);
    else if (label !== "Language") {
      addField(entry, labelWithin(entry, label), typedNoteValue(value));
    }
  }
  addNotes(entry, notes.join("\nNotes:"));
}

/** An unset date is bare commas, and a phone number is a scrap of JSON. */
function typedNoteValue(value: string): string {
  if (/^,+$/.test(value)) return "";
  const phone = value.startsWith("{") && parseJson(value);
  if (!isObject(phone) || !("num" in phone)) return value;
  return [asText(phone.num), asText(phone.ext)].filter(Boolean).join(" ext. ");
}

/** Makes a field of every member, so a kind of item we never saw loses nothing. */
export function addMembers(entry: Entry, members: JsonObject, depth = 0): void {
  for (const [name, value] of Object.entries(members)) {
    if (BOOKKEEPING.has(name)) continue;
    for (const item of Array.isArray(value) ? asList(value) : [value]) {
      addMember(entry, name, item, depth);
    }
  }
}

function addMember(
  entry: Entry,
  name: string,
  value: unknown,
  depth: number,
): void {
  if (!isObject(value)) {
    const text = asText(value);
    if (name === "note") addNotes(entry, text);
    else if (text) addField(entry, labelWithin(entry, labelOf(name)), text);
  } else if ("value" in value || "fieldName" in value) {
    addCustomField(entry, value);
  } else if (depth < DEEPEST_NESTING) addMembers(entry, value, depth + 1);
  else entry.refusal = "Its details are nested too deeply to read.";
}

/** A field that the user named, as Bitwarden, NordPass or Proton Pass writes it. */
function addCustomField(entry: Entry, field: JsonObject): void {
  const label = asText(field.name ?? field.label ?? field.fieldName).trim();
  const value = asText(field.value ?? Object.values(asObject(field.data))[0]);
  if (field.type === "totp") addCode(entry, value);
  else addField(entry, label, value, customShape(label, asText(field.type)));
}

/** The app's own flag can hide a field, but cannot show one labelled "PIN". */
function customShape(label: string, type: string): FieldShape {
  const shape = shapeOfLabel(label) ?? TEXT;
  const isHidden = type === "hidden" || type === "1";
  return isHidden && !shape.isSecret ? SECRET : shape;
}
