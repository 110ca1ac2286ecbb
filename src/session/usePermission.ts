import { useCallback, useEffect } from "react";

import type { Permission } from "../ports/system";
import { memoByIdentity } from "../rules/memo";
import { createStore } from "../rules/store";
import { usePorts, useWatched } from "./context";
import { onReturn } from "./on-return";

interface Guarded {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

interface PermissionState {
  /** Null until the system has answered. */
  readonly permission: Permission | null;
  readonly request: () => Promise<void>;
}

/** Shared, so that a banner learns the answer to an editor's request. */
const lastAnswer = memoByIdentity((_port: Guarded) =>
  createStore<Permission | null>(null),
);

async function keep(port: Guarded, answer: Promise<Permission>): Promise<void> {
  lastAnswer(port).set(await answer.catch((): Permission => "refused"));
}

/** Follows a permission, which the user may change in the system's settings. */
export function usePermission(port: Guarded): PermissionState {
  const { lifecycle } = usePorts();

  useEffect(() => {
    void keep(port, port.permission());
    return onReturn(lifecycle, () => keep(port, port.permission()));
  }, [port, lifecycle]);

  return {
    permission: useWatched(lastAnswer(port)),
    request: useCallback(() => keep(port, port.requestPermission()), [port]),
  };
}
