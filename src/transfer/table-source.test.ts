import Papa from "papaparse";
import { describe, expect, test } from "vitest";

import { read, valuesOf } from "../../test/transfer/reading";

const HEADINGS = ["Name", "Account number", "PIN", "Expiry date", "Notes"];
const BODY = [
  ["Adébáyọ̀ savings", "0123456789", "0042", "2028-03-25", "Ikeja, top floor"],
  ["Zenith", "0987654321", "1234", "2029-11-04", ""],
];
const ROWS = [HEADINGS, ...BODY];
const CLEAN = Papa.unparse(ROWS, { newline: "\n" });

function withDates(first: string, second: string): string {
  return CLEAN.replace("2028-03-25", first).replace("2029-11-04", second);
}

describe("a spreadsheet", () => {
  test("gives a record a row, with leading zeros kept and secrets hidden", () => {
    expect(read(CLEAN).records[0]).toMatchObject({
      title: "Adébáyọ̀ savings",
      category: "Banking",
      notes: "Ikeja, top floor",
      fields: [
        { label: "Account number", type: "number", value: "0123456789" },
        { label: "PIN", type: "secret", value: "0042", isSecret: true },
        { label: "Expiry date", type: "date", value: "2028-03-25" },
      ],
    });
  });

  test.each(
    Object.entries({
      semicolons: Papa.unparse(ROWS, { delimiter: ";" }),
      tabs: Papa.unparse(ROWS, { delimiter: "\t" }),
      "a space after each comma": Papa.unparse(ROWS, { delimiter: ", " }),
      "every cell quoted": Papa.unparse(ROWS, { quotes: true }),
      "a separator line": `sep=,\n${CLEAN}`,
      "a byte-order mark": `\ufeff${CLEAN}`,
      "old Mac line ends": CLEAN.replaceAll("\n", "\r"),
      "mixed line ends": CLEAN.replace("\n", "\r\n"),
      "untidy headings": Papa.unparse([
        HEADINGS.map((heading) => ` ${heading.toUpperCase()} `),
        ...BODY,
      ]),
      "stray spaces": CLEAN.replace("0042", " 0042 ").replace("Zen", " Zen"),
      "blank rows": `\n${CLEAN.replaceAll("\n", "\n,,,,\n \n")}\n\n`,
      "a title above": `Our papers,,,,\nUpdated,2027-01-02,,,\n,,,,\n${CLEAN}`,
      "short rows": CLEAN.replace(/,$/, ""),
      "accents stored apart": CLEAN.normalize("NFD"),
      "zeros protected": CLEAN.replace("0042", '="0042"').replace("09", "'09"),
      "a row of units": CLEAN.replace("\n", "\n,,,(dd/mm/yyyy),\n"),
      "a row of totals": `${CLEAN}\nTotal,2,,,`,
      "day-first dates": withDates("25/03/2028", "04/11/2029"),
      "month-first dates": withDates("3/25/2028", "11/4/2029"),
      "dates in words": withDates("25th March 2028", "Nov 4 2029"),
      "dates as serial numbers": withDates("46837", "47426"),
      "dates at midnight": withDates("2028/3/25 00:00", "04-Nov-2029 0:00"),
    }),
  )("with %s gives the same records as a clean one", (_, text) => {
    expect(read(text).records).toEqual(read(CLEAN).records);
  });

  test("keeps a date that could be either way round as typed, until told", () => {
    const text = "Name,Expiry\nVisa,03/04/2028";
    const unasked = read(text);
    expect(unasked.table?.unclearDate).toBe("03/04/2028");
    expect(unasked.records[0]?.fields).toMatchObject([
      { type: "text", value: "03/04/2028" },
    ]);
    expect(
      read(text, { dateOrder: "day-first" }).records[0]?.fields,
    ).toMatchObject([{ type: "date", value: "2028-04-03" }]);
  });

  test.each(["31/02/2028", "25/03/28"])("never makes a day of %s", (value) => {
    const { records, warnings } = read(`Name,Expiry\nVisa,${value}`);
    expect(records[0]?.fields).toMatchObject([{ type: "text", value }]);
    expect(warnings[0]?.reason).toContain("kept as typed");
  });

  test.each(["5.06E+18", "5399831234567890"])(
    "flags %s as ruined, without showing it",
    (number) => {
      expect(read(`Name,Card number\nVerve,${number}`).warnings).toEqual([
        {
          title: "Verve",
          place: "Row 2",
          reason:
            "Card number was rounded by a spreadsheet. Retype it from the original.",
        },
      ]);
    },
  );

  test.each(["Site,Email,Password", "\nStreaming,Email,Password,Hint"])(
    "reads a second table by its own headings, %j",
    (headings) => {
      const { records, skipped } = read(
        `Bank,Account number,Branch\nLloyds,01234567,Leeds\n${headings}\nNetflix,ada@example.com,sunshine`,
      );
      expect(records.map(valuesOf)).toEqual([
        {
          shown: { "Account number": "01234567", Branch: "Leeds" },
          hidden: {},
        },
        {
          shown: { Email: "ada@example.com" },
          hidden: { Password: "sunshine" },
        },
      ]);
      expect(skipped).toMatchObject([{ reason: "It is a row of headings." }]);
    },
  );

  test.each([
    "Bill,Paid by,Term\nGas,Cash,Monthly\n\nBank,Debit card,Monthly",
    "Name,Username,Password\nMail,ada,hunter2\n\nServer,username,password",
  ])("does not take a record for more headings in %j", (text) => {
    expect(read(text).records).toHaveLength(2);
  });

  test("keeps an overlong title or note whole in a field", () => {
    const [title, notes] = ["🚗".repeat(81), "n".repeat(2001)];
    const { records, warnings } = read(`Title,Notes\n${title},${notes}`);
    expect(records[0]?.title).toBe(`${"🚗".repeat(79)}…`);
    expect(valuesOf(records[0])).toEqual({
      shown: { "Full title": title },
      hidden: { "Full note": notes },
    });
    expect(warnings).toHaveLength(2);
  });

  test("lists each row that it cannot take, and takes the rest", () => {
    const { records, skipped } = read(
      [
        "Name,Password,Notes",
        "Slipped,hun,ter2,note",
        "Name,Password,Notes",
        `Huge,${"₦".repeat(90_000)},`,
        '"Big "T" bank",hunter2,',
        "Fine,hunter2,",
      ].join("\n"),
    );
    expect(records.map(({ title }) => title)).toEqual(["Fine"]);
    expect(skipped.map(({ place, reason }) => `${place}: ${reason}`)).toEqual([
      "Row 2: It has more cells than there are columns. Look for a stray comma.",
      "Row 3: It is a row of headings.",
      "Row 4: It is over 256 KB. Shorten it.",
      "Row 5: It has a stray quotation mark. Correct the row.",
    ]);
  });

  test("with no headings keeps its first row, and hides what it cannot name", () => {
    const { records } = read("Netflix,ada@example.com,hunter2\nDStv,ada,pw");
    expect(records.map(({ title }) => title)).toEqual(["Netflix", "DStv"]);
    expect(valuesOf(records[0]).hidden).toEqual({
      "Column 2": "ada@example.com",
      "Column 3": "hunter2",
    });
  });

  test("with a space after each comma does not put it in a password", () => {
    const { records } = read('Name, Password, Notes\nMail, hunter2,"a, b"');
    expect(valuesOf(records[0]).hidden).toEqual({ Password: "hunter2" });
  });

  test("takes its title from the column that the user chooses", () => {
    const [record] = read("Name,Bank\nAda,Zenith", {
      roles: { 1: "title" },
    }).records;
    expect(record).toMatchObject({
      title: "Zenith",
      fields: [{ value: "Ada" }],
    });
  });

  test("follows the user's corrections", () => {
    const [record] = read(CLEAN, { roles: { 1: "secret", 3: "skip" } }).records;
    expect(valuesOf(record)).toEqual({
      shown: {},
      hidden: { "Account number": "0123456789", PIN: "0042" },
    });
    expect(read(CLEAN, { hasHeadings: false }).records).toHaveLength(3);
  });

  test("makes codes from the keys in a 2FA column, and not from its words", () => {
    const { records } = read(
      "Name,2FA\nMail,none\nBank,Authenticator\nWork,JBSWY3DPEHPK3PXP",
    );
    expect(records.map(({ otpSecret }) => otpSecret)).toEqual([
      null,
      null,
      "JBSWY3DPEHPK3PXP",
    ]);
  });
});
