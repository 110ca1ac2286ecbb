import { DONE, fail, succeed } from "../ports/result";
import type { Credentials, Vault } from "./api";
import { beginErasing, finishErasing } from "./erasing";
import { establish, newKeyed } from "./establish";
import type { Keeper } from "./keeper";
import { untilLocked } from "./open/unlocked";
import { bestEffort } from "./outcome";
import { restore, type RestoreRequest } from "./recovery/restore";
import { findSafetyFile } from "./storage/safety-files";
import { survey } from "./survey";

export function start(keeper: Keeper): Promise<void> {
  return keeper.inTurn(async () => {
    if (keeper.unlocked()) return;
    const found = await survey(keeper.ports);
    if (found.kind === "absent") await bestEffort(finishErasing(keeper.ports));
    await keeper.show(found);
    await keeper.gate()?.checkpointWait();
  });
}

export function create(
  keeper: Keeper,
  credentials: Credentials,
): ReturnType<Vault["create"]> {
  const { ports } = keeper;
  return keeper.admit(async (enter) => {
    const found = await survey(ports);
    if (found.kind !== "absent") return fail("write-failed");
    await finishErasing(ports);
    const { header, key } = await establish(newKeyed(ports), credentials);
    await enter(keeper.adopt(header), key);
    return DONE;
  });
}

export function restoreBackup(
  keeper: Keeper,
  request: RestoreRequest,
): ReturnType<Vault["restoreBackup"]> {
  return keeper.admit(async (enter) => {
    const open = keeper.unlocked();
    const job = open ? untilLocked(open, request.job) : request.job;
    const restored = await restore(keeper.ports, { ...request, job });
    if (!restored.ok) return restored;
    const { header, key, summary } = restored.value;
    await keeper.close();
    await enter(keeper.adopt(header), key);
    return succeed(summary);
  });
}

export async function openSafetyCopy({
  ports: { files },
}: Keeper): ReturnType<Vault["openSafetyCopy"]> {
  const copy = findSafetyFile(await files.list());
  return copy ? succeed(await files.open(copy.name)) : fail("no-safety-copy");
}

export function erase(keeper: Keeper): ReturnType<Vault["erase"]> {
  return keeper.inTurn(async () => {
    await beginErasing(keeper.ports);
    try {
      await keeper.close();
      await finishErasing(keeper.ports);
      return DONE;
    } finally {
      await keeper.show({ kind: "absent" });
    }
  });
}
