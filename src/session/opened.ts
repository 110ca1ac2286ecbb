import type { OpenVault, Vault } from "../vault/api";

/** The vault's contents, or null unless it is unlocked right now. */
export function opened(vault: Vault): OpenVault | null {
  const state = vault.state.get();
  return state.phase === "open" ? state.vault : null;
}
