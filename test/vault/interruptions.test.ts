import { describe, expect, test } from "vitest";

import { TEST_PIN } from "../../dev/test-login";
import { DONE, type Result } from "../../src/ports/result";
import { BATCH_ROWS } from "../../src/vault/storage/rows";
import { FAULTS } from "../fakes/faults";
import { type FakePhone, fakePhone } from "../fakes/vault-ports";
import {
  type App,
  backUp,
  JOB,
  kill,
  launch,
  launchUnlocked,
  LOGIN,
  must,
  newVault,
  OTHER_PIN,
  quit,
  restoreSafetyCopy,
  rowKeys,
  speedUpTheMachine,
} from "./app";
import { observe } from "./observe";
import {
  BANKING,
  batchOf,
  category,
  draftOf,
  IDS,
  livedInVault,
  pageFiller,
  record,
  saveWithScan,
  VEHICLES,
} from "./samples";

speedUpTheMachine();

type Command = (app: App) => Promise<Result<unknown, string>>;

interface Situation {
  readonly prepare: () => Promise<FakePhone>;
  readonly start: (phone: FakePhone) => Promise<App>;
  readonly commands: Record<string, Command>;
}

const NEW_LOGIN = { ...LOGIN, pin: OTHER_PIN };

const MANY_PAGES = {
  categories: [],
  records: Array.from({ length: BATCH_ROWS + 2 }, (_, serial) =>
    pageFiller(`Page ${serial}`),
  ),
};

async function livedIn(harm?: (phone: FakePhone) => void): Promise<FakePhone> {
  const phone = await quit(await livedInVault());
  harm?.(phone);
  return phone;
}

const restore: Command = async ({ vault }) => {
  const other = await newVault();
  await saveWithScan(other, record("From the backup"));
  return vault.restoreBackup(await backUp(other), NEW_LOGIN, JOB);
};

const SITUATIONS: Record<string, Situation> = {
  "an empty phone": {
    prepare: () => Promise.resolve(fakePhone()),
    start: launch,
    commands: { create: ({ vault }) => vault.create(LOGIN), restore },
  },
  "a locked vault": {
    prepare: livedIn,
    start: launch,
    commands: {
      unlock: ({ vault }) => vault.unlock(TEST_PIN),
      recover: ({ vault }) => vault.recover(NEW_LOGIN),
      restore,
    },
  },
  "a vault whose key store was wiped": {
    prepare: () => livedIn((phone) => phone.secrets.clear()),
    start: launch,
    commands: { recover: ({ vault }) => vault.recover(NEW_LOGIN) },
  },
  "a vault whose database was lost": {
    prepare: () => livedIn((phone) => phone.rows.clear()),
    start: launch,
    commands: {
      restore,
      "restore the safety copy": (app) => restoreSafetyCopy(app, OTHER_PIN),
    },
  },
  "a vault with a missing page": {
    prepare: () =>
      livedIn((phone) => phone.rows.delete(rowKeys(phone, "/page/").join())),
    start: launchUnlocked,
    commands: { repair: ({ open }) => open.repair() },
  },
  "a vault too large for one transaction": {
    async prepare() {
      const app = await newVault();
      must(await app.open.importRecords(MANY_PAGES, JOB));
      return kill(app);
    },
    start: launchUnlocked,
    commands: {
      "move a category's records": ({ open }) =>
        open.deleteCategory(BANKING, IDS),
    },
  },
  "a vault that has just written a backup": {
    prepare: livedIn,
    async start(phone) {
      const app = await launchUnlocked(phone);
      await backUp(app);
      return app;
    },
    commands: { "note the backup": ({ open }) => open.markBackedUp() },
  },
  "an open vault": {
    prepare: livedIn,
    start: launchUnlocked,
    commands: {
      "add a record": ({ open }) => open.saveRecord(record("Meter")),
      "edit a record": ({ open }) =>
        open.saveRecord(record("Passport", { notes: "Third" })),
      "attach a file": (app) =>
        saveWithScan(app, record("Policy")).then(
          () => DONE,
          () => ({ ok: false, reason: "refused" }),
        ),
      "delete a record": ({ open }) => open.deleteRecord("Passport"),
      "undelete a record": ({ open }) => open.undeleteRecord("Old licence"),
      "delete for good": ({ open }) => open.deleteForGood(["Old licence"]),
      "import many pages": ({ open }) => open.importRecords(MANY_PAGES, JOB),
      "undo an import": ({ open }) => open.undoImport(batchOf(3)),
      "add a category": ({ open }) => open.saveCategory(category("WiFi")),
      "delete a category": ({ open }) => open.deleteCategory(IDS, null),
      "move a category's records": ({ open }) =>
        open.deleteCategory(IDS, VEHICLES),
      "keep a draft": ({ open }) => open.keepDraft(draftOf(record("Meter"))),
      "discard a draft": ({ open }) => open.discardDraft(),
      "change the PIN": ({ open }) => open.changePin(TEST_PIN, OTHER_PIN),
      "set the auto-lock": ({ open }) => open.setAutoLock(300),
      "turn on biometrics": ({ open }) => open.setBiometrics(true),
      "save an entitlement": ({ open }) =>
        open.saveEntitlement({
          status: "active",
          plan: "annual",
          expiresAt: null,
          lastCheckedAt: "2027-01-03T09:00:00.000Z",
        }),
      restore,
      erase: async ({ vault }) => {
        const erased = await vault.erase();
        // Litter left behind is reported, though the vault has gone.
        return vault.state.get().phase === "absent" ? DONE : erased;
      },
    },
  },
};

describe.each(Object.entries(SITUATIONS))(
  "with %s",
  (_situation, { prepare, start, commands }) => {
    test.each(Object.entries(commands))(
      "%s leaves the old state or the new, whichever call fails",
      async (_command, run) => {
        const phone = await prepare();
        const before = await observe(phone);

        const rehearsal = await start(structuredClone(phone));
        const callsBefore = rehearsal.faults.calls.length;
        must(await run(rehearsal));
        const calls = rehearsal.faults.calls.slice(callsBefore);
        const after = await observe(rehearsal.phone);

        for (const [position, call] of calls.entries()) {
          for (const fault of FAULTS) {
            const app = await start(structuredClone(phone));
            app.faults.failAt(position + 1, fault);
            const outcome = await run(app);
            const found = await observe(kill(app));
            expect(found, `${fault} at call ${position + 1}, ${call}`).toEqual(
              outcome.ok ? after : before,
            );
          }
        }
      },
    );
  },
);

test("the safety copy stays whole, whichever call fails while it is refreshed", async () => {
  const phone = await livedIn();
  const seen = new Set<string>();
  for (let nth = 1; nth <= 40; nth += 1) {
    for (const fault of FAULTS) {
      const app = await launchUnlocked(structuredClone(phone));
      must(await app.open.saveRecord(record("Meter")));
      app.faults.failAt(nth, fault);
      (await quit(app)).rows.clear();

      const { vault } = await launch(app.phone);
      const copy = must(await vault.openSafetyCopy());
      seen.add(
        `${must(await vault.checkBackup(copy, LOGIN.phrase, JOB)).records} records`,
      );
    }
  }
  expect([...seen]).toEqual(["4 records", "5 records"]);
});
