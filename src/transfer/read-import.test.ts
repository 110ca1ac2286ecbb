import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { read, valuesOf } from "../../test/transfer/reading";
import { TRANSFER_KEY, transferLink } from "../../test/transfer/transfer-link";
import { recordProblem } from "../rules/record";
import { readImport } from "./read-import";

const KEY = "JBSWY3DPEHPK3PXP";
const MAIL = { issuer: "Mail", name: "adé@example.com" };

const BITWARDEN = JSON.stringify({
  folders: [{ id: "f", name: "Home" }],
  items: [
    {
      name: "Mail",
      folderId: "f",
      login: { password: "new", totp: KEY, fido2Credentials: [{}] },
      passwordHistory: [{ password: "old" }],
      fields: [
        { name: "Branch", value: "Ikeja", type: 1 },
        { name: "PIN", value: "0042", type: 0 },
        { name: "Shelf", value: "Top", type: 0 },
        { name: "Linked", value: null, type: 3 },
      ],
    },
    {
      name: "Verve",
      card: { number: "5061", code: "042", expMonth: "3", expYear: "29" },
    },
    { name: "Zenith", bankAccount: { accountNumber: "0123", pin: "0007" } },
    { name: null, secureNote: { type: 0 } },
  ],
});

const AEGIS = JSON.stringify({
  db: {
    groups: [{ uuid: "g", name: "Work" }],
    entries: [
      {
        ...MAIL,
        type: "totp",
        note: "Spare phone",
        groups: ["g"],
        info: { secret: KEY, algo: "SHA256", digits: 8, period: 60 },
      },
      { type: "yandex", issuer: "Yandex", info: { secret: KEY, pin: "1234" } },
    ],
  },
});

const LINKS = [
  "# My codes, all of them",
  `otpauth://totp/Air%20Peace:ada?secret=${KEY}`,
  `otpauth://hotp/Bank:ada?secret=${KEY}&counter=1`,
  `otpauth://totp/Shop?secret=${KEY}&period=30secret=${KEY}`,
  KEY,
  transferLink([MAIL, { ...MAIL, isCounterBased: true }], { size: 3 }),
].join("\n");

function bytesOf(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

test("Bitwarden's JSON gives every kind of item, hiding by flag or by label", () => {
  const { records, skipped, warnings } = read(BITWARDEN);
  expect(records[0]).toMatchObject({ category: "Home", otpSecret: KEY });
  expect(records.map(valuesOf)).toEqual([
    {
      shown: { Shelf: "Top" },
      hidden: {
        Password: "new",
        "Earlier password": "old",
        Branch: "Ikeja",
        PIN: "0042",
      },
    },
    {
      shown: { Expiry: "03/29" },
      hidden: { "Card number": "5061", CVV: "042" },
    },
    { shown: { "Account number": "0123" }, hidden: { PIN: "0007" } },
  ]);
  expect(skipped).toMatchObject([{ place: "Item 4" }]);
  expect(warnings[0]?.reason).toContain("passkey");
});

test("Aegis's JSON keeps each code's settings, and names a kind it cannot make", () => {
  const { records, skipped } = read(AEGIS);
  expect(records).toMatchObject([
    {
      title: "Mail",
      category: "Work",
      notes: "Spare phone",
      fields: [{ label: "Account", value: MAIL.name }],
      otpSecret: KEY,
      otpAlgorithm: "SHA256",
      otpDigits: 8,
      otpPeriod: 60,
    },
  ]);
  expect(skipped).toMatchObject([
    { title: "Yandex", reason: "YANDEX codes are not supported." },
  ]);
});

test.each([`\`\`\`json\n${AEGIS}\n\`\`\`\n`, `// From my phone\n${AEGIS}`])(
  "JSON that was wrapped on its way is still read as JSON (%#)",
  (text) => {
    expect(read(text)).toEqual(read(AEGIS));
  },
);

describe("a list of links", () => {
  test("accounts for every line, and never quotes a key", () => {
    const { records, skipped, notices } = read(LINKS);
    expect(records).toMatchObject([
      { title: "Air Peace", otpSecret: KEY, fields: [{ value: "ada" }] },
      {
        title: "Mail",
        otpSecret: TRANSFER_KEY,
        fields: [{ value: MAIL.name }],
      },
    ]);
    expect(skipped.map(({ place, title }) => `${place} ${title}`)).toEqual([
      "Line 3 Bank",
      "Line 4 Shop",
      "Line 5 Untitled",
      "Line 6 Mail",
    ]);
    expect(JSON.stringify(skipped)).not.toContain(KEY);
    expect(notices[0]).toContain("lacks 2 QR codes");
  });

  test("never makes a wrong key from a transfer code that is cut short", () => {
    const link = transferLink([MAIL]);
    for (let end = link.indexOf("=") + 1; end < link.length; end++) {
      const { records, skipped } = read(link.slice(0, end));
      expect(records.length + skipped.length).toBe(1);
      expect(records[0]?.otpSecret ?? TRANSFER_KEY).toBe(TRANSFER_KEY);
    }
  });
});

test.each([
  ["empty", "no records", bytesOf("")],
  ["empty", "no records", bytesOf("Name,PIN\n")],
  ["not-utf8", "CSV UTF-8", Uint8Array.of(0x41, 0x64, 0xe9, 0x2c)],
  ["not-utf8", "CSV UTF-8", Uint8Array.of(0xff, 0xfe, 0x41, 0)],
  ["not-utf8", "CSV UTF-8", Uint8Array.of(0x41, 0, 0x2c, 0)],
  ["workbook", "Save it as CSV", bytesOf("PK\x03\x04[Content_Types].xml")],
  ["archive", "Unzip", bytesOf("PK\x03\x04credentials.csv")],
  ["encrypted", "unencrypted", bytesOf('{"encrypted":true,"items":[]}')],
  ["encrypted", "unencrypted", bytesOf('{"header":{},"db":"AAAA"}')],
  ["backup", "Restore", bytesOf("PAPERTIN\0\0\0\x01")],
  ["damaged", "Export it again", bytesOf(BITWARDEN.slice(0, -9))],
  ["damaged", "Row 2", bytesOf('Name,PIN\n"Mum,1234\nDad,5678')],
  ["unknown-format", "as CSV", bytesOf('{"services":[]}')],
  ["unknown-format", "as CSV", bytesOf("Dear diary\nnetflix hunter2")],
  ["too-large", "20 MB", new Uint8Array(20 * 1024 * 1024 + 1)],
  ["too-many-records", "50,000", bytesOf(`Name\n${"A\n".repeat(50_001)}`)],
])("a file refused as %s is told: %s", (reason, remedy, bytes) => {
  expect(readImport(bytes)).toEqual({
    ok: false,
    reason,
    message: expect.stringContaining(remedy),
  });
});

test("exactly 50,000 records are taken, each once", () => {
  const titles = Array.from({ length: 50_000 }, (_, at) => `Paper ${at}`);
  const { records } = read(`Name\r\n"${titles.join('"\r\n"')}"`);
  expect(records.map(({ title }) => title)).toEqual(titles);
});

describe("no input crashes or hangs a reader", () => {
  const SEEDS = [
    BITWARDEN,
    AEGIS,
    LINKS,
    'url,password,extra,name,grouping\nhttp://sn,a,"NoteType:Credit Card\nNumber:1\nNotes:",A,B',
    "Name,Expiry,Website,TOTP,Custom fields,Notes\nA,03/04/2028,a.example,AA,[{}],n",
    "category,title,field_label,field_value,notes,links,reminder_dates\nA,B,Date,D,E,F <https://a.example>,2028-01-01T09:00",
  ];

  function problemsOf(bytes: Uint8Array): string[] {
    const result = readImport(bytes);
    if (!result.ok) return result.message ? [] : ["no message"];
    return result.value.records.flatMap((made) => recordProblem(made) ?? []);
  }

  test("be it noise, any JSON, or a real file with pieces swapped", () => {
    const piece = fc.oneof(
      fc.string(),
      fc.constantFrom(...'",;\n\r{}[]:%'.split("")),
    );
    const mangled = fc
      .tuple(
        fc.constantFrom(...SEEDS),
        fc.array(fc.tuple(fc.nat(), fc.nat(8), piece), { maxLength: 4 }),
      )
      .map(([seed, edits]) =>
        edits.reduce((text, [place, cut, added]) => {
          const at = place % text.length;
          return text.slice(0, at) + added + text.slice(at + cut);
        }, seed),
      );
    const members = [
      "name",
      "login",
      "card",
      "fields",
      "notes",
      "info",
      "type",
    ];
    const items = fc.array(
      fc.dictionary(fc.constantFrom(...members), fc.jsonValue()),
    );
    const json = fc
      .oneof(
        fc.record({ items }),
        fc.record({ db: fc.record({ entries: items }) }),
      )
      .map((value) => JSON.stringify(value));
    const file = fc.oneof(
      fc.uint8Array(),
      mangled.map(bytesOf),
      json.map(bytesOf),
    );
    fc.assert(
      fc.property(file, (bytes) => {
        expect(problemsOf(bytes)).toEqual([]);
      }),
      { seed: 7, numRuns: 1000 },
    );
  });

  test.each([" ", "'", "1", "a", "a.", "[", ":", "://", "?", "pin ", "\n"])(
    "be it %j repeated in every cell",
    (unit) => {
      const row = Array(7)
        .fill(`"x${unit.repeat(100_000)}x"`)
        .join(",");
      const text = `Name,Date,Website,TOTP,Custom fields,Notes,Other\n${row}`;
      expect(problemsOf(bytesOf(text))).toEqual([]);
    },
  );
});
