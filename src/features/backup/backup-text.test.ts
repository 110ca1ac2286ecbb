import { expect, it } from "vitest";

import { contentsText, lacksText, readFailureText } from "./backup-text";

it("gives each way that a restore can fail its own message", () => {
  const reasons = [
    "wrong-phrase",
    "damaged",
    "not-a-backup",
    "newer-format",
    "no-space",
    "write-failed",
    "unreadable",
  ] as const;
  const texts = reasons.map((reason) => readFailureText(reason, "backup"));
  expect(texts).not.toContain(null);
  expect(new Set(texts).size).toBe(reasons.length);
});

it("says what a backup holds and what it lacks", () => {
  const whole = {
    madeAt: "",
    records: 1200,
    attachments: 1,
    lacks: { pages: 0, versions: 0, attachments: 0 },
  };
  expect(contentsText(whole)).toBe("1,200 records and 1 attachment");
  expect(lacksText(whole)).toBeNull();
  expect(
    lacksText({ ...whole, lacks: { pages: 1, versions: 0, attachments: 2 } }),
  ).toBe(
    "This backup lacks some records and 2 attachments that could not be read when it was made.",
  );
  expect(
    lacksText({ ...whole, lacks: { ...whole.lacks, versions: 1 } }),
  ).toContain("lacks 1 earlier version that");
});
