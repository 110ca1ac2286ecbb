import { DONE, fail, type Result, succeed } from "../../ports/result";
import { accessAt } from "../../rules/access";
import type { ImportBatch, Job, OpenVault, WriteFailure } from "../api";
import { countByShare, createCounter } from "../archive/counter";
import { counted } from "../ledger/backup-health";
import {
  deleteForGood,
  deleteRecord,
  undeleteRecord,
} from "../ledger/bin-changes";
import { deleteCategory, saveCategory } from "../ledger/category-changes";
import { importRecords, undoImport } from "../ledger/import-changes";
import type { Change, Ledger } from "../ledger/ledger";
import { saveRecord } from "../ledger/record-changes";
import { asCancelled } from "../outcome";
import { endedDraftRow, isDraftOf, withFilesSaved } from "../storage/desk";
import type { CommitOptions } from "../storage/ledger-store";
import {
  clearDesk,
  command,
  commit,
  type Unlocked,
  untilLocked,
} from "./unlocked";

type EditCommands = Pick<
  OpenVault,
  | "saveRecord"
  | "deleteRecord"
  | "undeleteRecord"
  | "deleteForGood"
  | "importRecords"
  | "undoImport"
  | "saveCategory"
  | "deleteCategory"
>;

type Plan<Reason extends string> = (
  ledger: Ledger,
  now: number,
) => Result<Change, Reason> | Promise<Result<Change, Reason>>;

type Applied<Reason extends string> = Promise<
  Result<void, Reason | "read-only">
>;

export function editCommands(open: Unlocked): EditCommands {
  function edit<Reason extends string>(
    plan: Plan<Reason>,
  ): Applied<Reason | WriteFailure> {
    return command(open, () => apply(open, plan));
  }

  function save<Reason extends string>(
    id: string,
    plan: Plan<Reason>,
  ): Applied<Reason | WriteFailure> {
    return command(open, async () => {
      if (!isDraftOf(open.desk, id)) return apply(open, plan);
      const saved = await apply(open, plan, {
        alongside: endedDraftRow(open.vault),
      });
      if (saved.ok) await clearDesk(open);
      return saved;
    });
  }

  return {
    saveRecord: (record) =>
      save(record.id, (ledger, now) => saveRecord(ledger, record, now)),
    deleteRecord: (id) => edit((ledger, now) => deleteRecord(ledger, id, now)),
    undeleteRecord: (id) =>
      edit((ledger, now) => undeleteRecord(ledger, id, now)),
    deleteForGood: (ids) => edit((ledger) => deleteForGood(ledger, ids)),
    saveCategory: (category) =>
      save(category.id, (ledger) => saveCategory(ledger, category)),
    deleteCategory: (id, moveTo) =>
      edit((ledger, now) => deleteCategory(ledger, { id, moveTo }, now)),
    importRecords: (batch, job) =>
      command(open, () => applyImport(open, batch, untilLocked(open, job))),
    undoImport: (batch) =>
      edit<never>((ledger) => succeed(undoImport(ledger, batch))),
  };
}

export function isReadOnly({ store, vault }: Unlocked): boolean {
  return (
    accessAt(store.get().facts, vault.ports.clock.now()).kind === "read-only"
  );
}

async function apply<Reason extends string>(
  open: Unlocked,
  plan: Plan<Reason>,
  options?: CommitOptions,
): Applied<Reason> {
  if (isReadOnly(open)) return fail("read-only");
  const ledger = open.store.get();
  const now = open.vault.ports.clock.now();
  const change = await plan(ledger, now);
  if (!change.ok) return change;
  await commit(open, counted(change.value, ledger.facts.backup, now), options);
  open.desk = withFilesSaved(open.desk, change.value);
  return DONE;
}

function applyImport(
  open: Unlocked,
  batch: ImportBatch,
  job: Job,
): Applied<"invalid" | "too-large" | "cancelled"> {
  const total = batch.records.length;
  const count = createCounter(job, "writing", total);
  return apply(open, (ledger) => importRecords(ledger, batch, count), {
    onStaged: countByShare(count, total),
  }).catch(asCancelled);
}
