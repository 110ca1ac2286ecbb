import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { TEST_PIN } from "../../dev/test-login";
import { defaultCategories } from "../../src/rules/category";
import {
  type App,
  backUp,
  fileNames,
  JOB,
  kill,
  launch,
  launchUnlocked,
  LOGIN,
  must,
  newVault,
  quit,
  restoreSafetyCopy,
  rowKeys,
  settle,
  speedUpTheMachine,
} from "./app";
import { inFull } from "./observe";
import { BANKING, category, draftOf, field, IDS, PDF, record } from "./samples";

speedUpTheMachine();

const RUNS = Number(process.env.PAPERTIN_RUNS ?? 60);

interface PlainRecord {
  categoryId: string;
  /** The current notes, then the earlier ones. */
  notes: string[];
  hasScan: boolean;
  isBinned: boolean;
}

/** The vault under test, beside all that it ought to hold. */
interface World {
  app: App;
  pin: string;
  draftId: string | null;
  readonly categories: Set<string>;
  readonly records: Map<string, PlainRecord>;
}

interface Choice {
  readonly id: string;
  readonly categoryId: string;
  readonly moveTo: string | null;
  readonly serial: number;
  readonly hasScan: boolean;
}

type Step = (world: World, choice: Choice) => Promise<void>;

/** One record in four is large, so that pages fill, split and empty. */
function typed({ id, categoryId, serial }: Choice): ReturnType<typeof record> {
  const fields = [field("Text", "x".repeat(serial % 4 === 0 ? 50_000 : 10))];
  return record(id, {
    categoryId,
    fields,
    title: `Title ${serial}`,
    notes: `${serial}`,
  });
}

const save: Step = async (world, choice) => {
  const { id, categoryId, hasScan } = choice;
  const { open } = world.app;
  const attachments = hasScan
    ? [must(await open.sealAttachment("scan.pdf", PDF))]
    : [];
  const saved = await open.saveRecord({ ...typed(choice), attachments });
  expect(saved.ok).toBe(world.categories.has(categoryId));
  if (!saved.ok) return;
  const notes = world.records.get(id)?.notes ?? [];
  if (notes[0] !== `${choice.serial}`) notes.unshift(`${choice.serial}`);
  world.records.set(id, {
    categoryId,
    notes: notes.slice(0, 11),
    hasScan,
    isBinned: false,
  });
  if (world.draftId === id) world.draftId = null;
};

const STEPS: Record<string, Step> = {
  save,
  saveAgain: save,
  saveOnceMore: save,

  async import({ app, categories, records }, choice) {
    const { id, categoryId, serial } = choice;
    const done = await app.open.importRecords(
      { categories: [], records: [typed(choice)] },
      JOB,
    );
    expect(done.ok).toBe(categories.has(categoryId) && !records.has(id));
    if (done.ok)
      records.set(id, {
        categoryId,
        notes: [`${serial}`],
        hasScan: false,
        isBinned: false,
      });
  },

  async undoImport({ app, records }, choice) {
    must(
      await app.open.undoImport({ categories: [], records: [typed(choice)] }),
    );
    records.delete(choice.id);
  },

  async delete({ app, records }, { id }) {
    const held = records.get(id);
    expect((await app.open.deleteRecord(id)).ok).toBe(held?.isBinned === false);
    if (held) held.isBinned = true;
  },

  async undelete({ app, categories, records }, { id }) {
    const held = records.get(id);
    expect((await app.open.undeleteRecord(id)).ok).toBe(
      held?.isBinned === true,
    );
    if (!held) return;
    held.isBinned = false;
    categories.add(held.categoryId);
  },

  async emptyBin({ app, records }) {
    const ids = [...records]
      .filter(([, held]) => held.isBinned)
      .map(([id]) => id);
    must(await app.open.deleteForGood(ids));
    for (const id of ids) records.delete(id);
  },

  async saveCategory({ app, categories }, { categoryId }) {
    must(await app.open.saveCategory(category(categoryId)));
    categories.add(categoryId);
  },

  async deleteCategory({ app, categories, records }, { categoryId, moveTo }) {
    const hasTarget =
      moveTo === null || (moveTo !== categoryId && categories.has(moveTo));
    const done = await app.open.deleteCategory(categoryId, moveTo);
    expect(done.ok).toBe(hasTarget && categories.delete(categoryId));
    for (const held of records.values()) {
      if (!done.ok || held.isBinned || held.categoryId !== categoryId) continue;
      if (moveTo === null) held.isBinned = true;
      else held.categoryId = moveTo;
    }
  },

  async keepDraft(world, choice) {
    must(await world.app.open.keepDraft(draftOf(typed(choice))));
    world.draftId = choice.id;
  },

  async discardDraft(world) {
    must(await world.app.open.discardDraft());
    world.draftId = null;
  },

  async changePin(world, { serial }) {
    must(await world.app.open.changePin(world.pin, `1000${serial}`));
    world.pin = `1000${serial}`;
  },

  async lock({ app, pin }) {
    await app.vault.lock();
    must(await app.vault.unlock(pin));
  },

  async idle() {
    await vi.advanceTimersByTimeAsync(2000);
  },

  async kill(world) {
    world.app = await launchUnlocked(kill(world.app), world.pin);
  },

  async loseKeyStore(world) {
    kill(world.app).secrets.clear();
    world.app = await launch(world.app.phone);
    must(await world.app.vault.recover({ ...LOGIN, pin: world.pin }));
  },

  async losePage(world, { serial }) {
    const phone = await quit(world.app);
    const pages = rowKeys(phone, "/page/");
    phone.rows.delete(pages[serial % pages.length] ?? "");
    world.app = await launchUnlocked(phone, world.pin);
    must(await world.app.open.repair());
  },

  async loseDatabase(world) {
    (await quit(world.app)).rows.clear();
    world.app = await launch(world.app.phone);
    must(await restoreSafetyCopy(world.app, world.pin));
    world.draftId = null;
  },

  async losePhone(world) {
    const file = await backUp(world.app);
    world.app = await launch();
    must(
      await world.app.vault.restoreBackup(
        file,
        { ...LOGIN, pin: world.pin },
        JOB,
      ),
    );
    world.draftId = null;
  },
};

async function expectToMatch({
  app,
  categories,
  records,
  draftId,
}: World): Promise<void> {
  const snapshot = app.open.snapshot.get();
  const found = new Map<string, PlainRecord>();
  for (const held of [
    ...snapshot.records,
    ...snapshot.bin.map((binned) => binned.record),
  ]) {
    const { history, attachments } = await inFull(app.open, held);
    for (const { body } of attachments) expect(must(body)).toEqual(PDF);
    found.set(held.id, {
      categoryId: held.categoryId,
      notes: [held, ...must(history)].map(({ notes }) => notes),
      hasScan: attachments.length > 0,
      isBinned: app.open.findRecord(held.id) !== held,
    });
  }
  expect(found).toEqual(records);
  expect(snapshot.records.length + snapshot.bin.length).toBe(records.size);
  expect(new Set(snapshot.categories.map(({ id }) => id))).toEqual(categories);

  const titles = snapshot.records.map(({ title }) => title);
  expect(titles).toEqual([...titles].sort());
  const draft = app.open.readDraft();
  expect(draft?.kind === "record" ? draft.record.id : null).toBe(draftId);
}

const anyCategory = fc.constantFrom(BANKING, IDS, "WiFi");
const anyStep = fc.record({
  step: fc.constantFrom(...Object.keys(STEPS)),
  id: fc.constantFrom("a", "b", "c", "d"),
  categoryId: anyCategory,
  moveTo: fc.option(anyCategory, { freq: 2 }),
  serial: fc.integer({ min: 10, max: 29 }),
  hasScan: fc.boolean(),
});

test(
  "any run of commands, locks, kills and losses matches a plain model",
  { timeout: 60_000 + RUNS * 1000 },
  async () => {
    const steps = fc.array(fc.noBias(anyStep), { maxLength: 30, size: "max" });
    const property = fc.asyncProperty(steps, async (choices) => {
      const world: World = {
        app: await newVault(),
        pin: TEST_PIN,
        draftId: null,
        categories: new Set(defaultCategories(0).map(({ id }) => id)),
        records: new Map(),
      };
      for (const choice of choices) {
        await STEPS[choice.step]?.(world, choice);
        await settle(world.app);
        await expectToMatch(world);
      }

      const { phone } = await launchUnlocked(await quit(world.app), world.pin);
      const held = [...world.records.values()];
      expect(fileNames(phone, ".sealed")).toHaveLength(
        held.filter(({ hasScan }) => hasScan).length,
      );
      expect(rowKeys(phone, "/history/")).toHaveLength(
        held.flatMap(({ notes }) => notes.slice(1)).length,
      );
      vi.clearAllTimers();
    });
    await fc.assert(property, { seed: 20270107, numRuns: RUNS });
  },
);
