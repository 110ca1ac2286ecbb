import { describe, expect, it } from "vitest";

import { readCardText } from "../../rules/card";
import { readPassportText } from "../../rules/passport";
import { agreedCard, agreedPassport, type Scan } from "./scan-model";

const VISA = "4111 1111 1111 1111";

function cardAfter(...frames: string[]): string[] | undefined {
  const scan = agreedCard(frames.map((frame) => readCardText([frame])));
  return scan?.values.map(([, value]) => value);
}

function passportAfter(...surnames: string[]): Scan | null {
  const readings = surnames.map((surname) =>
    readPassportText(
      [
        `P<NGA${surname}<<ADA<NGOZI<<<`,
        "B000000177NGA8803090F330520100000000011<<<04",
      ],
      new Date(2027, 0),
    ),
  );
  return agreedPassport(
    readings.flatMap((each) => (each.ok ? each.value : [])),
  );
}

describe("a scan", () => {
  it("offers a card only when two frames agree", () => {
    expect(cardAfter(`${VISA} 08/29`)).toBeUndefined();
    expect(
      cardAfter(`${VISA} 08/29`, "5500 0036 4381 0516 08/29"),
    ).toBeUndefined();
    expect(cardAfter(`${VISA} 08/29`, `${VISA} 03/29`)).toBeUndefined();
    expect(
      cardAfter(`${VISA} 08/29`, `${VISA} 03/29`, `${VISA} 08/29`),
    ).toEqual([VISA, "08/29", "Visa"]);
  });

  it("goes on without an expiry that only one frame in four saw", () => {
    expect(cardAfter(VISA, VISA, `${VISA} 03/29`, VISA)).toEqual([
      VISA,
      "",
      "Visa",
    ]);
  });

  it("offers a passport only when two frames agree on the name too", () => {
    expect(passportAfter("SPECIMEN", "SPECINEN")).toBeNull();
    expect(passportAfter("SPECIMEN", "SPECINEN", "SPECIMEN")).toMatchObject({
      title: "Passport",
      owner: "Ada",
    });
  });
});
