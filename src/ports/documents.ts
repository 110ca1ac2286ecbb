import type { Result } from "./result";
import type { ByteSink, ByteSource } from "./storage";

export interface PickedFile {
  readonly name: string;
  /** What the picker claims. Null when it does not know. */
  readonly size: number | null;
  bytes(): Promise<Uint8Array>;
  /** For a file too large to hold whole. */
  open(): Promise<ByteSource>;
  /** Deletes the picker's temporary copy, never the user's original. */
  discard(): Promise<void>;
}

export type PickResult = Result<
  PickedFile,
  "cancelled" | "permission-refused" | "unreadable"
>;

export interface Pickers {
  takePhoto(): Promise<PickResult>;
  pickPhoto(): Promise<PickResult>;
  pickPdf(): Promise<PickResult>;
  pickAnyFile(): Promise<PickResult>;
}

/** A temporary file on its way out. End with `share` or `discard`. */
export interface OutgoingFile {
  readonly sink: ByteSink;
  /** Reads the file back once the sink is closed. */
  open(): Promise<ByteSource>;
  /** Settles alike whether the user sent the file or backed out. */
  share(): Promise<void>;
  discard(): Promise<void>;
}

export interface Outbox {
  create(name: string, mimeType: string): Promise<OutgoingFile>;
  shareText(text: string): Promise<void>;
  /** Deletes all temporary plaintext that no picker or share still needs. */
  sweep(): Promise<void>;
}

/** Lays HTML out on A4. Backing out is not a failure. */
export interface Printer {
  print(html: string): Promise<void>;
  sharePdf(html: string, name: string): Promise<void>;
}
