import { z } from "zod/v3";

import { ATTACHMENT_MAX_BYTES } from "../../rules/attachment";
import { FIELD_TYPES } from "../../rules/model";
import type { ArchiveContents, ArchiveFacts } from "./contents";

export interface FactsPiece extends ArchiveFacts {
  /** Records and attachment bodies together, to count progress against. */
  readonly total: number;
}

export type Lists = Omit<ArchiveContents, keyof ArchiveFacts>;

const text = z.string();
const flag = z.optional(z.boolean());
const count = z.number().int().min(0);
const fieldType = z.enum(FIELD_TYPES);

const category = z.object({
  id: text,
  name: text,
  icon: text,
  isDefault: z.boolean(),
  fieldTemplate: z.array(
    z.object({
      label: text,
      type: fieldType,
      required: z.boolean(),
      isSecret: flag,
    }),
  ),
  sortOrder: z.number(),
  createdAt: text,
});

const version = z.object({
  fields: z.array(
    z.object({
      label: text,
      type: fieldType,
      value: text,
      isSecret: z.boolean(),
      isPinned: flag,
    }),
  ),
  notes: text,
  otpSecret: z.nullable(text),
  otpAlgorithm: z.enum(["SHA1", "SHA256", "SHA512"]),
  otpDigits: z.union([z.literal(6), z.literal(8)]),
  otpPeriod: z.union([z.literal(30), z.literal(60)]),
  updatedAt: text,
});

const record = version.extend({
  id: text,
  categoryId: text,
  title: text,
  owner: text,
  formId: z.nullable(text),
  attachments: z.array(
    z.object({
      id: text,
      kind: z.enum(["pdf", "image"]),
      fileName: text,
      sizeBytes: z.number().int().min(1).max(ATTACHMENT_MAX_BYTES),
      encPath: text,
      createdAt: text,
    }),
  ),
  links: z.array(z.object({ id: text, label: text, url: text })),
  reminders: z.array(
    z.object({
      id: text,
      title: text,
      fireAt: text,
      repeat: z.enum(["none", "monthly", "yearly"]),
    }),
  ),
  createdAt: text,
});

const factsPiece: z.ZodType<FactsPiece> = z.object({
  madeAt: text,
  trialStart: text,
  entitlement: z.nullable(
    z.object({
      status: z.enum(["trial", "active", "expired"]),
      plan: z.nullable(z.enum(["monthly", "annual"])),
      expiresAt: z.nullable(text),
      lastCheckedAt: text,
    }),
  ),
  autoLockSec: z.union([z.literal(0), z.literal(60), z.literal(300)]),
  damagedPages: count,
  damagedVersions: count,
  dataKey: z.nullable(text),
  total: count,
});

const listPiece: z.ZodType<Partial<Lists>> = z
  .object({
    categories: z.array(category),
    records: z.array(record),
    bin: z.array(
      z.object({ record, deletedAt: text, category: z.nullable(category) }),
    ),
    histories: z.array(
      z.object({ recordId: text, versions: z.array(version) }),
    ),
  })
  .partial()
  .strict();

export function parseFacts(plain: Uint8Array): FactsPiece | null {
  return parse(factsPiece, plain);
}

export function parseList(plain: Uint8Array): Partial<Lists> | null {
  return parse(listPiece, plain);
}

/** A seal proves who wrote a piece, not that their program wrote it well. */
function parse<Value>(
  shape: z.ZodType<Value>,
  plain: Uint8Array,
): Value | null {
  // The value goes on as it was written, since zod's copy would silently drop
  // any property that these shapes had yet to learn of.
  const fits = (value: unknown): value is Value =>
    shape.safeParse(value).success;
  try {
    const value: unknown = JSON.parse(new TextDecoder().decode(plain));
    return fits(value) ? value : null;
  } catch {
    return null;
  }
}
