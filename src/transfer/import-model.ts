import type { Failure, Success } from "../ports/result";
import type {
  FieldType,
  FieldValue,
  Link,
  OtpSettings,
  Reminder,
  VaultRecord,
} from "../rules/model";

/** Its ids and times are blank until `planImport` places it in a vault. */
export interface ImportedRecord extends VaultRecord {
  /** The name of the category that it should go in. */
  readonly category: string;
}

/** Something to tell the user about one entry. It never holds a secret. */
export interface Remark {
  readonly title: string;
  /** Where to look in the file: "Row 7". */
  readonly place: string;
  readonly reason: string;
}

export type ColumnRole =
  | FieldType
  | "title"
  | "category"
  | "notes"
  | "link"
  | "code"
  /** Says whether the row is a login, a card, a passport and so on. */
  | "kind"
  /** Several labelled fields packed into one cell. */
  | "fields"
  | "skip";

export type DateOrder = "day-first" | "month-first";

export interface Column {
  readonly index: number;
  readonly label: string;
  readonly role: ColumnRole;
  /** The column's first value, or null where that could be a secret. */
  readonly example: string | null;
}

/** The user's corrections to how a table was understood. */
export interface Choices {
  /** By column index. */
  readonly roles?: Readonly<Record<number, ColumnRole>>;
  readonly dateOrder?: DateOrder | null;
  readonly hasHeadings?: boolean;
}

export interface TableReading {
  readonly columns: readonly Column[];
  readonly hasHeadings: boolean;
  /** A date that could be either way round, with nothing to settle it. */
  readonly unclearDate: string | null;
}

interface FileFacts {
  /** What made the file: "Bitwarden", "Spreadsheet". */
  readonly format: string;
  /** What the user should know about the file as a whole. */
  readonly notices: readonly string[];
  /** Null when the file has no columns that could be corrected. */
  readonly table: TableReading | null;
}

/** Every entry of the file is in `records` or in `skipped`. */
export interface Reading extends FileFacts {
  readonly records: readonly ImportedRecord[];
  readonly skipped: readonly Remark[];
  /** About records that were taken but need a look. */
  readonly warnings: readonly Remark[];
}

/** One item of a file while a reader fills it in. */
export interface Entry {
  readonly place: string;
  title: string;
  category: string;
  /** The source's word for the sort of item, as a key: "creditcard". */
  kind: string;
  notes: string;
  otp: OtpSettings | null;
  readonly fields: FieldValue[];
  links: Link[];
  readonly reminders: Reminder[];
  readonly warnings: string[];
  /** Why it cannot be taken at all. */
  refusal: string | null;
}

/** What every reader gives. Entries are made one by one, as they are asked for. */
export interface Source extends FileFacts {
  readonly count: number;
  readonly entries: Iterable<Entry>;
}

export type ImportFailureReason =
  | "empty"
  | "too-large"
  | "too-many-records"
  | "not-utf8"
  | "workbook"
  | "archive"
  | "encrypted"
  | "backup"
  | "damaged"
  | "unknown-format";

export interface ImportFailure extends Failure<ImportFailureReason> {
  /** The cause and the remedy. */
  readonly message: string;
}

export type ImportResult<Value> = Success<Value> | ImportFailure;
