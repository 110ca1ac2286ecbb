import fc from "fast-check";
import { expect, it } from "vitest";

import { TEST_PHRASE } from "../../../dev/test-login";
import {
  bodyOf,
  flipped,
  partsOf,
  sourceOf,
  writeSample,
} from "../../../test/archive/sample";
import { readArchive } from "./read";

const RUNS = Number(process.env.PAPERTIN_RUNS ?? 1000);

function damagedCopies(file: Buffer, other: Buffer): fc.Arbitrary<Buffer> {
  const [parts, otherParts] = [partsOf(file), partsOf(other)];
  const part = fc.nat(parts.length - 1);
  const startOf = (index: number) =>
    Buffer.concat(parts.slice(0, index)).length;
  const place = fc.oneof(
    fc.nat(file.length - 1),
    fc.nat(startOf(1)),
    fc.tuple(part, fc.nat(4)).map(([index, within]) => startOf(index) + within),
  );
  const noise = fc.uint8Array({ maxLength: 64, size: "max" });
  const spliced = (at: number, removed: number, added: Uint8Array) =>
    Buffer.concat([file.subarray(0, at), added, file.subarray(at + removed)]);

  const damagedBytes = fc.oneof(
    fc
      .tuple(place, fc.integer({ min: 1, max: 255 }))
      .map(([at, mask]) => flipped(file, at, mask)),
    place.map((at) => file.subarray(0, at)),
    place.map((at) => Buffer.from(file).fill(0, at)),
    noise.map((added) => Buffer.concat([file, added])),
    fc.tuple(place, fc.nat(600), noise).map((change) => spliced(...change)),
  );
  const movedParts = fc.oneof(
    part.map((index) => parts.toSpliced(index, 1)),
    fc
      .tuple(part, part)
      .map(([from, to]) =>
        parts
          .toSpliced(from, 1)
          .toSpliced(to, 0, ...parts.slice(from, from + 1)),
      ),
    fc
      .tuple(
        fc.nat(parts.length),
        fc.nat(1),
        fc.constantFrom(...parts, ...otherParts),
      )
      .map(([at, removed, added]) => parts.toSpliced(at, removed, added)),
  );
  return fc
    .oneof(
      { weight: 2, arbitrary: damagedBytes },
      { weight: 1, arbitrary: movedParts.map((moved) => Buffer.concat(moved)) },
    )
    .filter((copy) => !copy.equals(file));
}

it(
  "refuses every damaged copy by name, and never hands out wrong bytes",
  { timeout: 60_000 + RUNS * 20 },
  async () => {
    const [ours, theirs] = [await writeSample(), await writeSample()];
    const refusal = fc.asyncProperty(
      damagedCopies(ours.file, theirs.file),
      async (copy) => {
        const result = await readArchive(sourceOf(copy), {
          phrase: TEST_PHRASE,
          onAttachment: async (found, body) => {
            expect(bodyOf(found).equals(body)).toBe(true);
          },
        });
        const isNamed = copy.toString("latin1", 0, 8) === "PAPERTIN";
        expect(result.ok || result.reason).toMatch(
          isNamed ? /^damaged$/ : /^(damaged|not-a-backup)$/,
        );
      },
    );
    await fc.assert(refusal, { seed: 5, numRuns: RUNS });
  },
);
