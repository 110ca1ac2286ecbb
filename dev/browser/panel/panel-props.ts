import type { Vault } from "../../../src/vault/api";
import type { DevControls } from "../controls-api";

export interface PanelProps {
  readonly vault: Vault;
  readonly controls: DevControls;
}
