import { expect, it } from "vitest";

import type { FieldValue, VaultRecord } from "../../rules/model";
import { blankRecord, NO_OTP } from "../../rules/record";
import { nextEditText, restoreText, withVersion } from "./history-model";

function version(
  pairs: string[],
  rest: Partial<VaultRecord> = {},
): VaultRecord {
  const fields = pairs.map((pair): FieldValue => {
    const [label = "", value = ""] = pair.split("=");
    return { label, value, type: "secret", isSecret: true };
  });
  return { ...blankRecord("id", "banking", 0), fields, ...rest };
}

it.each([
  [
    ["PIN=1", "CVV=2"],
    ["PIN=9", "BVN=3"],
    "changed PIN; added BVN; removed CVV",
  ],
  [["Code=1", "Code=2"], ["Code=2"], "removed Code"],
  [["Code=1", "Code=2"], ["Code=3", "Code=1"], "changed Code"],
  [["PIN=1", "CVV=2"], ["CVV=2", "PIN=1"], "kept every value"],
])("from %j to %j, the next edit %s", (from, to, text) => {
  expect(nextEditText(version(from), version(to))).toBe(
    `The next edit ${text}`,
  );
});

it("warns that restoring would take the code key away", () => {
  const now = version([], { otpSecret: "JBSWY3DP", notes: "New" });
  expect(restoreText(now, version([], { notes: "Old" }))).toBe(
    "Restoring will change Notes; remove Code key.",
  );
  expect(restoreText(now, { ...now, otpDigits: 8 })).toBe(
    "Restoring will change Code key.",
  );
});

it("restores fields, notes and code key under today's title and links", () => {
  const links = [{ id: "link", label: "Bank", url: "https://bank.example" }];
  const now = version(["PIN=9"], {
    title: "Card",
    links,
    otpSecret: "JBSWY3DP",
  });
  const earlier = {
    ...NO_OTP,
    fields: version(["PIN=1"]).fields,
    notes: "Old",
    updatedAt: now.updatedAt,
  };
  expect(withVersion(now, earlier)).toEqual(
    version(["PIN=1"], { title: "Card", links, notes: "Old" }),
  );
});

it("leaves on Home what is pinned now, and nothing else", () => {
  function pinning(label: string, pairs: string[]): VaultRecord {
    const fields = version(pairs).fields.map((field) => ({
      ...field,
      isPinned: field.label === label,
    }));
    return version([], { fields });
  }
  const { fields } = withVersion(
    pinning("Meter", ["PIN=1", "Meter=9"]),
    pinning("PIN", ["PIN=1", "Meter=2"]),
  );
  expect(fields.filter(({ isPinned }) => isPinned)).toMatchObject([
    { label: "Meter", value: "2" },
  ]);
});
