import { expect, test } from "vitest";

import { transferLink } from "../../../test/transfer/transfer-link";
import { NO_SCAN, scanHint, withCode } from "./scan-model";

function code(index: number, id = 1): string {
  return transferLink([{ issuer: "Mail", name: "ada" }], {
    index,
    id,
    size: 3,
  });
}

test("codes count once each, in any order", () => {
  const scan = [code(2), code(2), code(0)].reduce(withCode, NO_SCAN);
  expect(scanHint(scan)).toBe("Scanned 2 of 3. Show the next code.");
  expect(withCode(scan, code(0))).toBe(scan);
});

test("a code from another transfer starts the count again", () => {
  const scan = [code(0), code(1), code(0, 2)].reduce(withCode, NO_SCAN);
  expect([...scan.links.values()]).toEqual([code(0, 2)]);
});

test("any other QR code is named as such, and loses nothing", () => {
  const scan = [code(0), "https://example.com"].reduce(withCode, NO_SCAN);
  expect(scanHint(scan)).toContain("not a transfer code");
  expect(scanHint(withCode(scan, code(0)))).toContain("Scanned 1 of 3");
});
