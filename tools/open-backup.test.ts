import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterEach, beforeEach, expect, it } from "vitest";

import { TEST_PHRASE } from "../dev/test-login";
import { runReader } from "../test/archive/reader";
import {
  attachment,
  bodyOf,
  CONTENTS,
  flipped,
  fromTheFuture,
  partsOf,
  record,
  writeSample,
} from "../test/archive/sample";

let home: string;
let out: string;

beforeEach(() => {
  home = fs.mkdtempSync(join(tmpdir(), "open-backup-"));
  out = join(home, "out");
});

afterEach(() => fs.rmSync(home, { recursive: true }));

function open(file: Uint8Array, phrase?: string) {
  fs.writeFileSync(join(home, "backup"), file);
  return runReader(join(home, "backup"), out, phrase);
}

function filesMade(): string[] {
  return fs
    .readdirSync(home, { recursive: true, encoding: "utf8" })
    .filter(
      (path) => path !== "backup" && fs.statSync(join(home, path)).isFile(),
    )
    .sort();
}

function recordsMade(): unknown {
  return JSON.parse(fs.readFileSync(join(out, "records.json"), "utf8"));
}

it("writes the records as JSON and the attachments as files", async () => {
  const scan = attachment("scan", 2_500_000, "Ìwé ẹ̀rí.pdf");
  const records = [record("Deed", [scan]), ...CONTENTS.records];
  const { file } = await writeSample({ contents: { ...CONTENTS, records } });

  expect(open(file)).toMatchObject({
    status: 0,
    stdout: "Records: 3. Attachments: 4 of 4.\n",
  });
  const { categories, bin, histories } = CONTENTS;
  expect(recordsMade()).toMatchObject({ categories, records, bin, histories });
  const path = "attachments/1-Ìwé_ẹ̀rí.pdf";
  expect(recordsMade()).toHaveProperty("records.0.attachments.0.file", path);
  expect(fs.readFileSync(join(out, path)).equals(bodyOf(scan))).toBe(true);
});

it("imports nothing but Node's built-ins", () => {
  const source = fs.readFileSync("tools/open-backup.mjs", "utf8");
  expect(source.match(/from "(?!node:).*|import\(|require\(/g)).toBeNull();
});

const numbered = TEST_PHRASE.map((word, index) => `${index + 1}. ${word}`);

it.each([
  [
    "in capitals, with odd spacing",
    `\uFEFF  ${TEST_PHRASE.join(",\t ").toUpperCase()}\r\n`,
  ],
  ["as a numbered list", numbered.join("\n")],
  [
    "copied from two columns",
    numbered
      .slice(0, 6)
      .map((left, row) => `${left}  ${numbered[row + 6]}`)
      .join("\n"),
  ],
])("takes the phrase %s", async (_, phrase) => {
  expect(open((await writeSample()).file, phrase).status).toBe(0);
});

it("keeps any file name inside the folder, and apart from the others", async () => {
  const names = [
    "../../a.pdf",
    "..\\..\\a.pdf",
    "/a.pdf",
    "A.pdf",
    "a.pdf",
    "..",
    "",
    "a\0:b",
    "𐐀".repeat(300),
  ];
  const attachments = names.map((name, index) =>
    attachment(`${index}`, 9, name),
  );
  const contents = {
    ...CONTENTS,
    records: [record("Odd", attachments)],
    bin: [],
  };

  expect(open((await writeSample({ contents })).file).status).toBe(0);
  expect(filesMade()).toEqual([
    ...[
      "1-.._.._a.pdf",
      "2-.._.._a.pdf",
      "3-_a.pdf",
      "4-A.pdf",
      "5-a.pdf",
      "6-..",
      "7-",
      "8-a_b",
      `9-${"𐐀".repeat(56)}`,
    ].map((name) => join("out", "attachments", name)),
    join("out", "records.json"),
  ]);
});

it.each([
  [
    "a safety copy",
    { contents: { ...CONTENTS, dataKey: "a2V5IG9mIHRoZSBmaWxlcw==" } },
  ],
  ["a backup that lacks its attachments", { readAttachment: async () => null }],
])("gives the records of %s", async (_, options) => {
  const { file } = await writeSample(options);
  expect(open(file)).toMatchObject({
    status: 0,
    stdout: "Records: 2. Attachments: 0 of 3.\n",
  });
  expect(recordsMade()).toHaveProperty("records.0.attachments.0.file", null);
  expect(recordsMade()).not.toHaveProperty("dataKey");
});

const rearranged = (change: (parts: Buffer[]) => Buffer[]) => (file: Buffer) =>
  Buffer.concat(change(partsOf(file)));

it.each<[string, (file: Buffer) => Buffer, string]>([
  ["a changed salt", (file) => flipped(file, 20), "damaged"],
  [
    "a changed attachment",
    (file) => flipped(file, file.length - 60),
    "damaged",
  ],
  ["a missing last byte", (file) => file.subarray(0, -1), "damaged"],
  ["an extra byte", (file) => Buffer.concat([file, Buffer.of(0)]), "damaged"],
  ["a missing end", rearranged((parts) => parts.slice(0, -1)), "damaged"],
  [
    "swapped attachments",
    rearranged((parts) =>
      parts.toSpliced(-4, 2, ...parts.slice(-4, -2).toReversed()),
    ),
    "damaged",
  ],
  ["a newer format", fromTheFuture, "newer reader"],
  [
    "another kind of file",
    () => Buffer.from("title,notes"),
    "not a Papertin backup",
  ],
])("refuses %s and leaves no file", async (_, change, message) => {
  const { status, stderr } = open(change((await writeSample()).file));
  expect(status).toBe(1);
  expect(stderr).toContain(message);
  expect(filesMade()).toEqual([]);
});

it.each([
  [TEST_PHRASE.toReversed(), "The phrase does not match this backup.\n"],
  [TEST_PHRASE.slice(1), "Give the 12 words on standard input.\n"],
])("refuses the phrase %j", async (words, stderr) => {
  const { file } = await writeSample();
  expect(open(file, words.join(" "))).toMatchObject({ status: 1, stderr });
});

it("never overwrites or removes what an earlier run wrote", async () => {
  const { file } = await writeSample();
  open(file);
  expect(open(file).status).toBe(1);
  expect(filesMade()).toHaveLength(4);
});
