import fc from "fast-check";
import { describe, expect, it } from "vitest";

import cases from "../../test/cases/card-text.json";
import { cardNetwork, readCardText } from "./card";
import { passesLuhn } from "./checksums";
import { inGroups } from "./grouping";

const VISA = "4111 1111 1111 1111";

function completed(start: string): string {
  const endings = Array.from("0123456789", (digit) => start + digit);
  return endings.find(passesLuhn) ?? "";
}

function numbers(prefix: string, length: number): fc.Arbitrary<string> {
  return fc
    .stringMatching(new RegExp(`^\\d{${length - prefix.length - 1}}$`))
    .map((middle) => completed(prefix + middle));
}

const printedCards = fc.oneof(
  ...[numbers("4", 16), numbers("53", 16), numbers("506120", 19)].map((each) =>
    each.map((number) => inGroups(number)),
  ),
  numbers("37", 15).map((number) => inGroups(number, [4, 6, 5])),
);

describe("readCardText", () => {
  it.each(cases)("reads the case $name", ({ input, expected }) => {
    expect(readCardText(input)).toMatchObject(expected);
  });

  it.each([
    ["hyphens", ["4111-1111-1111-1111"]],
    ["I and l for 1", ["4lI1 1111 llll 1111"]],
    ["a stray space", ["41 11 1111 1111 1111"]],
    ["specks around it", [`~${VISA}'`]],
    ["its date on the same line", [`${VISA} 08/29`]],
    ["its security code on the same line", [`${VISA} 123`]],
    ["its first group printed again below", [VISA, "4111"]],
    ["a sort code below", [VISA, "20-00-00 12345678"]],
    ["an account number above", ["0012345678", "4111 1111", "1111 1111"]],
  ])("finds a number with %s", (_, lines) => {
    expect(readCardText(lines).number).toBe("4111111111111111");
  });

  it.each([
    ["a phone number", [`+${completed("234700000000")}`]],
    ["an account number", [`Account no. ${completed("400000000000")}`]],
    ["twenty digits", [`${VISA} 1234`]],
    ["a digit lost", [inGroups(completed("41111111111111"))]],
    [
      "a digit seen twice",
      [inGroups(completed("5500003643810551"), [4, 4, 4, 5])],
    ],
    ["four groups out of five", ["4000 4111 1111 1111", "1111"]],
    [
      "the start of a Verve number whose end is on the next line",
      [inGroups(completed("506120000001487")), "461"],
    ],
    ["two cards", [VISA, "or", "5500 0036 4381 0516"]],
    [
      "a number whose last group is smudged",
      [`${inGroups(completed("506099000001487"))} 4?0`],
    ],
  ])("offers nothing for %s, though it passes Luhn", (_, lines) => {
    expect(readCardText(lines).number).toBeNull();
  });

  it.each([
    ["VALID THRU 08 / 29", "08/29"],
    ["EXP08/29", "08/29"],
    ["EXPIRES 08-29", "08/29"],
    ["05/26-04/30", "04/30"],
    ["VALID THRU 04/30 VALID FROM 05/26", "04/30"],
    ["GOOD THRU I2/3O", "12/30"],
    ["Issued by Example Bank under licence from Visa 04/30", "04/30"],
    ["MEMBER SINCE 03/19", null],
    ["VALID FROM 05/26", null],
    ["VALID FROM 05/26 VALID THRU 0?/30", null],
    ["VALID THRU 13/29", null],
    ["THALES U1134 03/24", null],
    ["Sort code 04-29-09", null],
  ])("takes the expiry in %s to be %s", (line, expiry) => {
    expect(readCardText([VISA, line]).expiry).toBe(expiry);
  });

  it("reads any card, on one line or with a group on each", () => {
    fc.assert(
      fc.property(printedCards, fc.boolean(), (printed, isUpright) => {
        const lines = isUpright ? printed.split(" ") : [printed];
        expect(readCardText(["BANK", ...lines, "08/29"])).toMatchObject({
          number: printed.replaceAll(" ", ""),
          expiry: "08/29",
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it("offers no number when one digit is misread", () => {
    const slips = fc.constantFrom(...Array.from("0123456789/?X"));
    fc.assert(
      fc.property(printedCards, fc.nat(22), slips, (printed, at, slip) => {
        fc.pre(/\d/.test(printed.charAt(at)) && printed[at] !== slip);
        const misread = printed.slice(0, at) + slip + printed.slice(at + 1);
        expect(readCardText([misread, "08/29"]).number).toBeNull();
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});

describe("cardNetwork", () => {
  it.each([
    ["Visa", ["4"]],
    ["Mastercard", ["51", "55", "2221", "2720"]],
    ["Verve", ["506099", "506198", "650002", "650027", "507865", "507964"]],
    ["Unknown", ["56", "2721", "506199", "650001", "507965", "37"]],
  ])("names %s at the edges of its ranges", (network, prefixes) => {
    for (const prefix of prefixes) {
      expect(cardNetwork(inGroups(prefix.padEnd(16, "0")))).toBe(network);
    }
  });
});
