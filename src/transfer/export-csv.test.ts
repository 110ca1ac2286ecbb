import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";

import { plan, read } from "../../test/transfer/reading";
import { DEFAULT_CATEGORY_IDS, defaultCategories } from "../rules/category";
import { isSecretField } from "../rules/field";
import { formsOf } from "../rules/forms";
import type { FieldValue, VaultRecord } from "../rules/model";
import { blankRecord, recordProblem, tidyRecord } from "../rules/record";
import { exportCsv } from "./export-csv";

const categories = defaultCategories(0);

function record(details: Partial<VaultRecord>): VaultRecord {
  const blank = blankRecord("id", DEFAULT_CATEGORY_IDS.banking, 0);
  return tidyRecord({ ...blank, title: "GTBank", ...details });
}

function field(label: string, value: string): FieldValue {
  return { label, value, type: "secret", isSecret: true };
}

function textOf(records: VaultRecord[]): string {
  const decoder = new TextDecoder("utf-8", { ignoreBOM: true });
  return decoder.decode(exportCsv(categories, records));
}

function exported({ title, notes, fields, links, reminders }: VaultRecord) {
  return {
    title,
    notes,
    fields: fields.map(({ label, value }) => [label, value]),
    links: links.map(({ label, url }) => [label, url]),
    reminders: reminders.map(({ fireAt, repeat }) => [fireAt, repeat]),
  };
}

test("each field is a row, and a record with none still has one", () => {
  const full = record({
    fields: [field("Account number", "0123456789"), field("Limit", "₦5,000")],
    notes: 'Say "blue"\nat Ikẹjà',
    links: [
      { id: "a", label: "Portal", url: "https://gtbank.com/" },
      { id: "b", label: "", url: "https://example.com/" },
    ],
    reminders: [
      { id: "c", title: "A", fireAt: "2028-03-01T09:00", repeat: "yearly" },
      { id: "d", title: "B", fireAt: "2028-04-01T18:30", repeat: "none" },
    ],
  });
  const rest =
    '"Say ""blue""\nat Ikẹjà","Portal <https://gtbank.com/>\nhttps://example.com/",2028-03-01T09:00 yearly | 2028-04-01T18:30';
  expect(textOf([full, record({ title: "Bare" })]).split("\r\n")).toEqual([
    "\ufeffcategory,title,field_label,field_value,notes,links,reminder_dates",
    `Banking,GTBank,Account number,0123456789,${rest}`,
    `Banking,GTBank,Limit,"₦5,000",${rest}`,
    "Banking,Bare,,,,,",
    "",
  ]);
});

test.each([
  ["=1+1", "'=1+1"],
  ["+2348031234567", "'+2348031234567"],
  ["-5", "'-5"],
  ["@ada", "'@ada"],
  [" =1", "' =1"],
  ["\t1", "'\t1"],
  ["'=1", "''=1"],
  ["'tis", "'tis"],
])("%j is written as %j and read back", (value, cell) => {
  const text = textOf([record({ fields: [field("Password", value)] })]);
  expect(Papa.parse<string[]>(text).data[1]?.[3]).toBe(cell);
  expect(read(text).records[0]?.fields[0]?.value).toBe(value);
});

test("export then import keeps arbitrary text, and adds nothing to the same vault", () => {
  const awkward = fc.constantFrom(..."\"',;\t\r\n=+-@<> \0\ufeff₦".split(""));
  const text = fc.oneof(
    fc.string({
      unit: fc.oneof(awkward, fc.constantFrom("a", "0", "o\u0323")),
    }),
    fc.string({ unit: "binary" }),
    fc.constantFrom("title", "PIN: 1234", "NoteType:x", "03/04/2028", "Date"),
  );
  const link = fc.record({
    id: fc.constant("link"),
    label: text.map((label) => label.replace(/[\r\n]/g, "")),
    url: fc.webUrl().map((url) => new URL(url).href),
  });
  const anyRecord = fc
    .record({
      title: text,
      notes: text,
      fields: fc.array(
        fc.tuple(text, text).map((pair) => field(...pair)),
        { maxLength: 4 },
      ),
      links: fc.array(link, { maxLength: 2 }),
    })
    .map(record)
    .filter((made) => recordProblem(made) === null);

  fc.assert(
    fc.property(fc.array(anyRecord, { minLength: 1 }), (records) => {
      const reading = read(textOf(records));
      expect(reading.records.map(exported)).toEqual(records.map(exported));
      expect(plan(reading, { categories, records }).records).toEqual([]);
    }),
    { seed: 7, numRuns: 400 },
  );
});

test("neighbours that share a title stay apart, and a repeated label stays together", () => {
  const records = [
    record({ fields: [field("PIN", "1111"), field("PIN", "2222")] }),
    record({ fields: [field("BVN", "22212345678")] }),
    record({ fields: [field("PIN", "3333")] }),
    record({
      reminders: [
        { id: "a", title: "A", fireAt: "2028-02-29T09:00", repeat: "yearly" },
        { id: "b", title: "B", fireAt: "2028-03-01T07:15", repeat: "none" },
      ],
    }),
  ];
  expect(read(textOf(records)).records.map(exported)).toEqual(
    records.map(exported),
  );
});

test("the app's own labels come back as hidden as they were, and any other as a secret", () => {
  const own = categories.flatMap(({ id, fieldTemplate }) => [
    ...fieldTemplate,
    ...formsOf(id).flatMap(({ fields }) => fields),
  ]);
  const others = ["Gate", "Mother's maiden name", "First pet's name", "Number"];
  const expected = [
    ...own.map((def) => ({ label: def.label, isSecret: isSecretField(def) })),
    ...others.map((label) => ({ label, isSecret: true })),
  ];
  const fields = expected.map(({ label }) => field(label, "123"));
  expect(read(textOf([record({ fields })])).records[0]?.fields).toMatchObject(
    expected,
  );
});

test("twins and letters survive the steps that a large file is cut into", () => {
  const twin = record({ notes: "₦".repeat(1000) });
  const { records } = read(textOf(Array.from({ length: 250 }, () => twin)));
  expect(records.map(({ notes }) => notes)).toEqual(
    Array.from({ length: 250 }, () => twin.notes),
  );
});
