export interface Clock {
  /** The wall clock, in Unix milliseconds. The user can change it. */
  now(): number;
  /** Counts sleep and ignores date changes, but starts again at a reboot. */
  elapsedMs(): number;
}

/** Work on bytes that JavaScript does too slowly, or cannot do safely. */
export interface NativeBytes {
  random(length: number): Uint8Array;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  toBase64(bytes: Uint8Array): string;
  fromBase64(text: string): Uint8Array;
  /** For valid UTF-8 only. A phone's TextDecoder is slow JavaScript. */
  toText(bytes: Uint8Array): string;
}

/**
 * Where the app stands. `inactive` is visible but not in use, as in the app
 * switcher. `errand` is behind a picker, sheet or prompt that the app opened.
 */
export type Presence = "active" | "inactive" | "errand" | "background";

export type Unsubscribe = () => void;

export interface Lifecycle {
  subscribe(listener: (presence: Presence) => void): Unsubscribe;
}

export interface Clipboard {
  copy(text: string): Promise<void>;
  /** Marks the text sensitive and has the system drop it while we are away. */
  copySensitive(text: string, seconds: number): Promise<void>;
  /**
   * Clears the last sensitive copy, unless the clipboard is known to hold
   * something else. `copied` is null when a restart has forgotten the text.
   */
  clearSensitive(copied: string | null): Promise<void>;
}

export type Permission = "granted" | "refused" | "unasked";

export interface Alert {
  readonly id: string;
  readonly title: string;
  readonly recordId: string;
  /** Unix milliseconds. */
  readonly at: number;
}

export interface Notifications {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Cancels everything pending, then schedules these. At most 64. */
  replaceAll(alerts: readonly Alert[]): Promise<void>;
  /** Takes delivered alerts out of the system's tray. */
  dismissAll(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onTap(listener: (recordId: string) => void): Unsubscribe;
}

export interface Shell {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
  hideSplash(): void;
}

export interface Haptics {
  tick(): void;
  pulse(): void;
}

export interface ScreenGuard {
  /** Keeps the vault out of the app switcher until released. */
  hideFromSwitcher(): Unsubscribe;
  /** Blocks screenshots until released. */
  blockCapture(): Unsubscribe;
}
