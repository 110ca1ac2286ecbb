import type { Result } from "./result";

/** Thrown by any storage or file port when the phone has no room left. */
export class NoSpaceError extends Error {}

/** Text rows in one database. A call takes at most 900 keys, 1 MB each. */
export interface RowStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: every row is written, or none is. */
  setMany(rows: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Small values that the system's key store binds to this phone. */
export interface SecretStore {
  /** Null means gone for good. A throw means try again. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** Small values that the key store releases only to a finger or a face. */
export interface BiometricStore {
  isAvailable(): boolean;
  get(name: string): Promise<Result<string, "refused" | "gone">>;
  set(name: string, value: string): Promise<Result<void, "refused">>;
  remove(name: string): Promise<void>;
}

/** A file being written from start to end. */
export interface ByteSink {
  /** The caller may reuse `bytes` once this settles. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** A file being read in pieces. */
export interface ByteSource {
  readonly size: number;
  /** Gives fewer bytes than asked only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** The vault's own folder of sealed files. A name is written only once. */
export interface FileStore {
  list(): Promise<string[]>;
  /** Throws if the name is taken. */
  create(name: string): Promise<ByteSink>;
  /** Throws if there is no such file. */
  open(name: string): Promise<ByteSource>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
}
