import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { TEST_PIN } from "../../dev/test-login";
import { fail } from "../../src/ports/result";
import {
  type App,
  launch,
  LOGIN,
  must,
  quit,
  restoreSafetyCopy,
  settle,
  speedUpTheMachine,
} from "./app";
import { contentsOf } from "./observe";
import { livedInVault, record } from "./samples";

speedUpTheMachine();

const RUNS = Number(process.env.PAPERTIN_RUNS ?? 400);

interface Blow {
  readonly at: number;
  readonly char: string;
  readonly otherRow: string;
  readonly earlierRow: string | undefined;
}

/** Each gives the row's new text, or undefined to remove it. */
const HARMS: Record<string, (text: string, blow: Blow) => string | undefined> =
  {
    overwrite: (text, { at, char }) =>
      text.slice(0, at) + char + text.slice(at + 1),
    insert: (text, { at, char }) => text.slice(0, at) + char + text.slice(at),
    drop: (text, { at }) => text.slice(0, at) + text.slice(at + 1),
    truncate: (text, { at }) => text.slice(0, at),
    splice: (text, { at, otherRow }) => text.slice(0, at) + otherRow.slice(at),
    swap: (_, { otherRow }) => otherRow,
    rollBack: (_, { earlierRow }) => earlierRow,
    remove: () => undefined,
  };

/** Does what the screens would offer, one remedy after another. */
async function getBackIn(app: App): Promise<void> {
  const { vault } = app;
  if (!(await vault.unlock(TEST_PIN)).ok) await vault.recover(LOGIN);
  expect(vault.state.get().phase).not.toBe("absent");
  if (vault.state.get().phase !== "open") {
    must(await restoreSafetyCopy(app));
  }
  must(await app.open.repair());
  await settle(app);
}

test(
  "whatever happens to a stored row, no wrong data shows and every record comes back",
  { timeout: 60_000 + RUNS * 100 },
  async () => {
    const original = await livedInVault();
    const earlier = new Map(original.phone.rows);
    must(
      await original.open.saveRecord(record("Account 0", { notes: "Changed" })),
    );
    const sound = await contentsOf(original.open);
    const draft = original.open.readDraft();
    const phone = await quit(original);
    const rows = [...phone.rows];

    // Repair is for pages, so a damaged history stays refused.
    const orRefused = (held: (typeof sound.records)[number]): object => ({
      ...held,
      history: expect.toBeOneOf([held.history, fail("damaged")]),
    });
    const expected = {
      categories: sound.categories,
      records: sound.records.map(orRefused),
      bin: sound.bin.map((binned) => ({
        ...binned,
        record: orRefused(binned.record),
      })),
    };

    const anyRow = fc.constantFrom(...rows);
    const anyHarm = fc.record({
      row: anyRow,
      other: anyRow,
      harm: fc.constantFrom(...Object.keys(HARMS)),
      at: fc.nat(),
      char: fc.oneof(
        fc.constantFrom("0", "9", "a", '"'),
        fc.string({ unit: "binary-ascii", minLength: 1, maxLength: 1 }),
      ),
    });
    const property = fc.asyncProperty(
      fc.noBias(anyHarm),
      async ({ row: [key, text], other, harm, at, char }) => {
        const harmed = structuredClone(phone);
        const blow = {
          at: at % text.length,
          char,
          otherRow: other[1],
          earlierRow: earlier.get(key),
        };
        const left = HARMS[harm]?.(text, blow);
        if (left === undefined) harmed.rows.delete(key);
        else harmed.rows.set(key, left);

        const app = await launch(harmed);
        await getBackIn(app);
        const { categories, records, bin } = await contentsOf(app.open);
        expect({ categories, records, bin }).toEqual(expected);
        expect(app.open.readDraft()).toBeOneOf([draft, null]);
        vi.clearAllTimers();
      },
    );
    await fc.assert(property, { seed: 20270107, numRuns: RUNS });
  },
);
