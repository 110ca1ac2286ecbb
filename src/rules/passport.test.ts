import fc from "fast-check";
import { describe, expect, it } from "vitest";

import cases from "../../test/cases/mrz.json";
import { readPassportText } from "./passport";

const TODAY = new Date(2027, 0, 1);
const NAMES = "P<NGASPECIMEN<<ADA<NGOZI<<<<<<<<<<<<<<<<<<<<";
const DATA = "B000000177NGA8803090F330520100000000011<<<04";

function checked(text: string): string {
  const sum = Array.from(text).reduce(
    (total, each, at) =>
      total + (parseInt(each, 36) || 0) * Number("731".charAt(at % 3)),
    0,
  );
  return `${text}${sum % 10}`;
}

/** A passport with `number`, of which recognition made `seen`. */
function zoneOf(state: string, number: string, seen: string): string[] {
  const [start, born] = [checked(number), checked("880309")];
  const end = checked("330520") + checked("<".repeat(14));
  const last = checked(start + born + end).slice(-1);
  return [
    NAMES.replace("NGA", state),
    `${seen}${start.slice(-1)}${state}${born}F${end}${last}`,
  ];
}

describe("readPassportText", () => {
  it.each(cases)("reads the case $name", ({ input, expected }) => {
    const result = readPassportText(input, TODAY);
    const flat = result.ok ? { ok: true, ...result.value } : result;
    expect({ ...flat, mayRefuse: true }).toMatchObject(expected);
  });

  it.each([
    ["lower case", NAMES.toLowerCase(), DATA.toLowerCase()],
    ["too few fillers", NAMES.slice(0, 26), DATA.replace("<<<", "<")],
    ["too many fillers", `${NAMES}<<<`, DATA.replace("<<<", "«««")],
    [
      "fillers read as letters",
      `${NAMES.slice(0, 27)}K<<LLLKK<`,
      DATA.replace("<<<", "<K<"),
    ],
    ["digits in names", NAMES.replace("NGOZI", "NG0Z1"), DATA],
    [
      "digits in the country",
      NAMES.replace("NGA", "N6A"),
      DATA.replace("NGA", "N6A"),
    ],
    [
      "letters in dates",
      NAMES,
      DATA.replace("8803090F3305201", "B8O3090F33OSZ0I"),
    ],
    ["D and Q for zero", NAMES, DATA.replace("8803090", "88D3Q90")],
    [
      "an l for 1, which the check cannot catch",
      NAMES,
      DATA.replace("177", "l77"),
    ],
    ["single fillers read as double", NAMES.replace(/<(?=[A-Z])/g, "«"), DATA],
    ["an O in the number", NAMES, DATA.replace("B00", "BO0")],
    [
      "two Os that cancel out in the check",
      NAMES,
      DATA.replace("B0000", "B00OO"),
    ],
    ["an 8 for the number's B", NAMES, DATA.replace("B", "8")],
    ["an O in the personal number", NAMES, DATA.replace("0011<", "0O11<")],
  ])("sees through %s", (_, names, data) => {
    const clean = readPassportText([NAMES, DATA], TODAY);
    expect(readPassportText([names, "", data, "Signature"], TODAY)).toEqual(
      clean,
    );
  });

  it.each([
    ["GHA", "G1228387<", "GL228387<"],
    ["GHA", "G1228387<", "61228387K"],
    ["NGA", "A57576421", "4575T6A21"],
    ["ESP", "PAG123456", "PAG123456"],
    ["SGP", "K1234567G", "K1234567G"],
  ])("reads the %s number %s from %s", (state, number, seen) => {
    expect(readPassportText(zoneOf(state, number, seen), TODAY)).toMatchObject({
      value: { documentNumber: number.replace("<", "") },
    });
  });

  it.each([
    ["a K that may be a filler", zoneOf("IND", "X3683806<", "X3683806K")],
    ["a filler that may be a K", zoneOf("IRL", "PK3332561", "P<3332561")],
    ["a K between the names", [NAMES.replace("<<ADA", "<KADA"), DATA]],
    ["a name that runs into Ks", ["P<NGAOBI<<MARK".padEnd(44, "K"), DATA]],
  ])("refuses %s, though the check digits pass", (_, lines) => {
    expect(readPassportText(lines, TODAY).ok).toBe(false);
  });

  it("refuses any one wrong digit in the number or the dates", () => {
    for (const { index, 0: right } of DATA.slice(0, 28).matchAll(/\d/g)) {
      for (const wrong of "0123456789".replace(right, "")) {
        const misread = DATA.slice(0, index) + wrong + DATA.slice(index + 1);
        expect(readPassportText([NAMES, misread], TODAY)).toEqual({
          ok: false,
          reason: "check-digit",
        });
      }
    }
  });

  it("puts a birthday that is still to come in the century before", () => {
    const born = (today: Date): unknown =>
      readPassportText([NAMES, DATA], today);
    expect(born(new Date(2088, 2, 8))).toMatchObject({
      value: { birthDate: "1988-03-09" },
    });
    expect(born(new Date(2088, 2, 9))).toMatchObject({
      value: { birthDate: "2088-03-09" },
    });
  });

  it("never throws, whatever is spliced into the lines", () => {
    const text = `${NAMES}\n${DATA}`;
    fc.assert(
      fc.property(fc.nat(89), fc.nat(20), fc.string(), (at, cut, noise) => {
        const spliced = text.slice(0, at) + noise + text.slice(at + cut);
        expect(() => readPassportText([spliced], TODAY)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
