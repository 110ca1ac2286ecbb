import { randomUUID } from "node:crypto";

import type { VaultRecord } from "../../src/rules/model";
import { runAllSteps } from "../../src/rules/steps";
import type { Choices, Reading } from "../../src/transfer/import-model";
import {
  type Contents,
  type ImportPlan,
  planImport,
} from "../../src/transfer/plan-import";
import { readImport } from "../../src/transfer/read-import";

export function read(text: string, choices?: Choices): Reading {
  const result = readImport(new TextEncoder().encode(text), choices);
  if (!result.ok) throw new Error(result.message);
  return result.value;
}

export function plan({ records }: Reading, vault: Contents): ImportPlan {
  return runAllSteps(planImport(records, vault, { now: 0, newId: randomUUID }));
}

/** A record's values by label, split into those on show and those masked. */
export function valuesOf(
  record: VaultRecord | undefined,
): Record<"shown" | "hidden", Record<string, string>> {
  const where = (isSecret: boolean): Record<string, string> =>
    Object.fromEntries(
      (record?.fields ?? [])
        .filter((field) => field.isSecret === isSecret)
        .map(({ label, value }) => [label, value]),
    );
  return { shown: where(false), hidden: where(true) };
}
