import type { Result } from "../src/ports/result";
import type { Job, OpenVault, Vault } from "../src/vault/api";

export const UNWATCHED: Job = { signal: { aborted: false }, onProgress() {} };

/** For tools, which have no screen on which to word a failure. */
export function valueOf<Value>(result: Result<Value, string>): Value {
  if (!result.ok) throw new Error(`The vault refused: ${result.reason}`);
  return result.value;
}

export function openVaultOf(vault: Pick<Vault, "state">): OpenVault {
  const state = vault.state.get();
  if (state.phase !== "open") throw new Error(`The vault is ${state.phase}`);
  return state.vault;
}
