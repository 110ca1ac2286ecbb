import type { BillingService } from "./billing";
import type { Outbox, Pickers, Printer } from "./documents";
import type {
  BiometricStore,
  FileStore,
  RowStore,
  SecretStore,
} from "./storage";
import type {
  Clipboard,
  Clock,
  Haptics,
  Lifecycle,
  NativeBytes,
  Notifications,
  ScreenGuard,
  Shell,
} from "./system";
import type { Camera, DatePicker, PdfReader } from "./views";

/** What the vault needs of a device. */
export interface VaultPorts {
  readonly rows: RowStore;
  readonly files: FileStore;
  readonly secrets: SecretStore;
  readonly biometrics: BiometricStore;
  readonly bytes: NativeBytes;
  readonly clock: Clock;
}

/** Everything that an entry point hands to the app. */
export interface Ports extends VaultPorts {
  readonly lifecycle: Lifecycle;
  readonly clipboard: Clipboard;
  readonly notifications: Notifications;
  readonly shell: Shell;
  readonly haptics: Haptics;
  readonly screenGuard: ScreenGuard;
  readonly pickers: Pickers;
  readonly outbox: Outbox;
  readonly printer: Printer;
  readonly camera: Camera;
  readonly pdf: PdfReader;
  readonly DatePicker: DatePicker;
  /** Null counts as a store that cannot be reached. */
  readonly billing: BillingService | null;
}
