import type { StoreEntitlement } from "../ports/billing";

export const FIELD_TYPES = [
  "text",
  "number",
  "secret",
  "date",
  "phone",
  "url",
  "cardNumber",
  "cvv",
] as const;

export type FieldType = (typeof FIELD_TYPES)[number];

export interface FieldDef {
  readonly label: string;
  readonly type: FieldType;
  readonly required: boolean;
  /** Masks a field whose type would not, such as a BVN on a number pad. */
  readonly isSecret?: boolean;
}

export interface FieldValue {
  readonly label: string;
  readonly type: FieldType;
  /** Always text, so leading zeros stay. A date is `YYYY-MM-DD`. */
  readonly value: string;
  readonly isSecret: boolean;
  /** Shown on Home. */
  readonly isPinned?: boolean;
}

export interface Category {
  readonly id: string;
  readonly name: string;
  readonly icon: string;
  readonly isDefault: boolean;
  readonly fieldTemplate: readonly FieldDef[];
  readonly sortOrder: number;
  readonly createdAt: string;
}

export interface Attachment {
  readonly id: string;
  readonly kind: "pdf" | "image";
  readonly fileName: string;
  readonly sizeBytes: number;
  /** The sealed file's bare name, since iOS moves the app's folder. */
  readonly encPath: string;
  readonly createdAt: string;
}

export interface Link {
  readonly id: string;
  readonly label: string;
  readonly url: string;
}

export type Repeat = "none" | "monthly" | "yearly";

/** Its state and its notifications are derived from the clock, not stored. */
export interface Reminder {
  readonly id: string;
  readonly title: string;
  /** `YYYY-MM-DDTHH:mm` with no zone: the same time of day anywhere. */
  readonly fireAt: string;
  readonly repeat: Repeat;
}

export type OtpAlgorithm = "SHA1" | "SHA256" | "SHA512";

export interface OtpSettings {
  /** Base32 in capitals, without spaces or padding. */
  readonly otpSecret: string | null;
  readonly otpAlgorithm: OtpAlgorithm;
  readonly otpDigits: 6 | 8;
  readonly otpPeriod: 30 | 60;
}

/** The part of a record that its history keeps. */
export interface RecordVersion extends OtpSettings {
  readonly fields: readonly FieldValue[];
  readonly notes: string;
  readonly updatedAt: string;
}

export interface VaultRecord extends RecordVersion {
  readonly id: string;
  readonly categoryId: string;
  readonly title: string;
  /** Whose paper this is. Empty when nobody is named. */
  readonly owner: string;
  /** The ready-made form in use. Null for the category's own template. */
  readonly formId: string | null;
  readonly attachments: readonly Attachment[];
  readonly links: readonly Link[];
  readonly reminders: readonly Reminder[];
  readonly createdAt: string;
}

export interface Entitlement extends StoreEntitlement {
  readonly lastCheckedAt: string;
}

export type AutoLockSec = 0 | 60 | 300;

/** The 12 recovery words, in order. */
export type Phrase = readonly string[];
