import { createContext, use, useCallback, useSyncExternalStore } from "react";

import type { Ports } from "../ports/ports";
import { newId } from "../rules/id";
import type { Category, VaultRecord } from "../rules/model";
import type { Watchable } from "../rules/store";
import type { OpenVault, Snapshot, Vault, VaultState } from "../vault/api";
import type { Session } from "./session";

export const SessionContext = createContext<Session | null>(null);
export const OpenVaultContext = createContext<OpenVault | null>(null);

export function useWatched<Value>(watchable: Watchable<Value>): Value {
  return useSyncExternalStore(watchable.subscribe, watchable.get);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error("This screen is outside the app.");
  return session;
}

export function usePorts(): Ports {
  return useSession().ports;
}

export function useVault(): Vault {
  return useSession().vault;
}

export function useVaultState(): VaultState {
  return useWatched(useVault().state);
}

export function useOpenVault(): OpenVault {
  const vault = use(OpenVaultContext);
  if (!vault) throw new Error("This screen needs an unlocked vault.");
  return vault;
}

export function useSnapshot(): Snapshot {
  return useWatched(useOpenVault().snapshot);
}

/** Renders again only when the selected part of the vault changes. */
export function useSelected<Part>(select: (snapshot: Snapshot) => Part): Part {
  const { snapshot } = useOpenVault();
  return useSyncExternalStore(snapshot.subscribe, () => select(snapshot.get()));
}

export function useRecord(id: string | undefined): VaultRecord | undefined {
  const vault = useOpenVault();
  return useSelected(() => (id ? vault.findRecord(id) : undefined));
}

export function useCategory(id: string | undefined): Category | undefined {
  return useSelected(({ categories }) =>
    categories.find((category) => category.id === id),
  );
}

export function useNewId(): () => string {
  const { bytes } = usePorts();
  return useCallback(() => newId((length) => bytes.random(length)), [bytes]);
}
