import { describe, expect, test } from "vitest";

import { read, valuesOf } from "../../test/transfer/reading";

describe("an import", () => {
  test.each([
    "Password",
    "pwd",
    "Pasword",
    "Login details",
    "ATM Pin",
    "CVV2",
    "Card No.",
    "B.V.N",
    "NIN number",
    "Gate code",
    "Ọ̀rọ̀ aṣínà",
  ])("hides what is under %s", (heading) => {
    const { records, table } = read(`Name,${heading}\nMum,22212345678`);
    expect(records[0]?.fields).toMatchObject([{ isSecret: true }]);
    expect(table?.columns[1]?.example).toBeNull();
  });

  test.each([
    ["Notes", "the PIN is 4821", "4821"],
    ["Notes", "the PIN for this card is 4821", "4821"],
    ["Notes", "4821 na the pin", "4821"],
    ["Notes", "B.V.N no. 221 2345 6789", "2345"],
    ["Notes", "new p/w tr0ub4dor", "tr0ub4dor"],
    ["Notes", "Password: tr0ub4dor", "tr0ub4dor"],
    ["Notes", "same as always: opensesame", "opensesame"],
    ["Website", "https://ada:tr0ub4dor@example.com", "tr0ub4dor"],
    ["Website", "https://example.com/?token=tr0ub4dor", "tr0ub4dor"],
    ["Reference", "4111 1111 1111 1111", "4111"],
    ["Title", "Visa 4111111111111111", "4111"],
  ])("moves a secret out of %s: %s", (heading, value, secret) => {
    const { records, warnings } = read(
      `Bank,${heading},Password\nGTBank,${value},opensesame`,
    );
    const { shown, hidden } = valuesOf(records[0]);
    const open = [{ ...records[0], fields: shown }, warnings];
    expect(JSON.stringify(open)).not.toContain(secret);
    expect(Object.values(hidden)).toContain(value);
  });

  test("hides a NIN that only its row names", () => {
    const [record] = read(
      "Document,Reference,Phone\nMum's NIN,12345678901,08031234567",
    ).records;
    expect(valuesOf(record)).toEqual({
      shown: { Phone: "08031234567" },
      hidden: { Reference: "12345678901" },
    });
  });

  test.each([
    "What,Value\nWifi password,purple monkey",
    "What,Notes\nGTBank PIN,purple monkey",
    "Account,Type,Info\nMail,Password,purple monkey",
    "Bank,Mobile app\nGTBank,monkey\nZenith,sunshine",
    "Netflix,ada,sunshine\nGmail,tunde,purple monkey",
  ])("hides a secret of plain words in %j", (text) => {
    const [record] = read(text).records;
    const { shown, hidden } = valuesOf(record);
    expect(JSON.stringify([record?.notes, shown])).not.toContain("monkey");
    expect(JSON.stringify(hidden)).toContain("monkey");
  });

  test.each([
    ["Excess paid out", "£250"],
    ["Wifi name", "MTN_4G"],
    ["Notes", "PIN changed in June 2026"],
    ["Notes", "Forgot PIN? Ring 0345 300 0000 or dial *737#"],
  ])("leaves %s on show: %s", (heading, value) => {
    const [record] = read(`Name,${heading}\nHome,${value}`).records;
    expect(valuesOf(record).hidden).toEqual({});
  });
});
