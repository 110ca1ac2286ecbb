import type {
  Attachment,
  FieldType,
  FieldValue,
  Link,
  OtpSettings,
  Reminder,
  VaultRecord,
} from "../../rules/model";

export interface Entry {
  readonly record: VaultRecord;
  /** How many earlier versions there have ever been. The last ten are kept. */
  readonly versions: number;
  /** Set while the record is in the bin. */
  readonly deletedAt: string | null;
}

type PackedField = readonly [
  label: string,
  type: FieldType,
  value: string,
  isSecret: boolean,
  isPinned?: boolean,
];

/**
 * An entry as a page stores it. Without the property names a vault is half the
 * size, which is half as much to read, decrypt and parse at every unlock.
 */
export type PackedEntry = readonly [
  id: string,
  categoryId: string,
  title: string,
  owner: string,
  formId: string | null,
  fields: readonly PackedField[],
  notes: string,
  otpSecret: string | null,
  otpAlgorithm: OtpSettings["otpAlgorithm"],
  otpDigits: OtpSettings["otpDigits"],
  otpPeriod: OtpSettings["otpPeriod"],
  attachments: readonly Attachment[],
  links: readonly Link[],
  reminders: readonly Reminder[],
  createdAt: string,
  updatedAt: string,
  versions: number,
  deletedAt: string | null,
];

export function packEntry({ record, versions, deletedAt }: Entry): PackedEntry {
  return [
    record.id,
    record.categoryId,
    record.title,
    record.owner,
    record.formId,
    record.fields.map(packField),
    record.notes,
    record.otpSecret,
    record.otpAlgorithm,
    record.otpDigits,
    record.otpPeriod,
    record.attachments,
    record.links,
    record.reminders,
    record.createdAt,
    record.updatedAt,
    versions,
    deletedAt,
  ];
}

/** Reads by position, since Hermes destructures an array through an iterator. */
export function unpackEntry(packed: PackedEntry): Entry {
  return {
    record: {
      id: packed[0],
      categoryId: packed[1],
      title: packed[2],
      owner: packed[3],
      formId: packed[4],
      fields: packed[5].map(unpackField),
      notes: packed[6],
      otpSecret: packed[7],
      otpAlgorithm: packed[8],
      otpDigits: packed[9],
      otpPeriod: packed[10],
      attachments: packed[11],
      links: packed[12],
      reminders: packed[13],
      createdAt: packed[14],
      updatedAt: packed[15],
    },
    versions: packed[16],
    deletedAt: packed[17],
  };
}

function packField(field: FieldValue): PackedField {
  const packed = [
    field.label,
    field.type,
    field.value,
    field.isSecret,
  ] as const;
  return field.isPinned === undefined ? packed : [...packed, field.isPinned];
}

function unpackField(packed: PackedField): FieldValue {
  const field = {
    label: packed[0],
    type: packed[1],
    value: packed[2],
    isSecret: packed[3],
  };
  return packed[4] === undefined ? field : { ...field, isPinned: packed[4] };
}
