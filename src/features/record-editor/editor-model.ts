import { templateOf } from "../../rules/forms";
import type {
  Attachment,
  Category,
  Link,
  Reminder,
  VaultRecord,
} from "../../rules/model";
import { REMINDERS_MAX } from "../../rules/record";
import { movedBy } from "../../rules/reorder";
import {
  type EditorField,
  newField,
  withFilled,
  withMissingFields,
  withTemplate,
} from "./field-list";
import type { Scan } from "./scan-model";

/** A part of the form that can hold an error or be brought into view. */
export type Place =
  | "top"
  | "title"
  | "notes"
  | "otp"
  | `${"field" | "link" | "reminder"}:${string}`;

interface EditedRecord extends VaultRecord {
  readonly fields: readonly EditorField[];
}

export interface EditorState {
  /** Exactly as typed, blanks included. */
  readonly record: EditedRecord;
  /** What the vault holds. Null for a new record. */
  readonly stored: VaultRecord | null;
  readonly category: Category;
  /** A setup key or URI as typed. Null while the record has no code. */
  readonly otpKey: string | null;
  /** The field whose name and type are open for change. */
  readonly namingKey: number | null;
  /** A new object each time that a place should be scrolled to. */
  readonly spotlight: { readonly place: Place } | null;
  readonly notice: {
    readonly text: string;
    readonly tone: "attention" | "danger";
  } | null;
  readonly isAttaching: boolean;
  readonly hasTriedSave: boolean;
  /** When the reminders were last compared with the clock. */
  readonly now: number;
}

type Details = Pick<
  VaultRecord,
  "title" | "owner" | "notes" | "otpDigits" | "otpPeriod"
>;

export type EditorAction =
  | { kind: "set"; details: Partial<Details> }
  | { kind: "choose-form"; category: Category; formId: string | null }
  | { kind: "add-field" }
  | { kind: "name-field"; key: number | null }
  | { kind: "change-field"; key: number; change: Partial<EditorField> }
  | { kind: "move-field"; index: number; by: -1 | 1 }
  | { kind: "remove-field"; key: number }
  | { kind: "attaching"; isAttaching: boolean }
  | { kind: "attach"; attachment: Attachment }
  | { kind: "add-link"; id: string }
  | { kind: "change-link"; id: string; change: Partial<Link> }
  | { kind: "set-reminders"; reminders: readonly Reminder[]; now: number }
  | { kind: "remove"; from: "attachments" | "links" | "reminders"; id: string }
  | { kind: "set-otp-key"; text: string | null }
  | { kind: "scanned"; scan: Scan }
  | { kind: "show"; place: Place }
  | { kind: "try-save"; now: number }
  | { kind: "write-failed"; text: string };

type Opening = Pick<EditorState, "stored" | "category" | "otpKey" | "now"> & {
  readonly record: VaultRecord;
};

export function openEditor({ record, ...opening }: Opening): EditorState {
  const fields = withMissingFields(
    record.fields.map((field, key) => ({ ...field, key })),
    templateOf(opening.category, record.formId),
  );
  return {
    ...opening,
    record: { ...record, categoryId: opening.category.id, fields },
    namingKey: null,
    spotlight: null,
    notice: null,
    isAttaching: false,
    hasTriedSave: false,
  };
}

function edited(
  state: EditorState,
  change: Partial<EditedRecord>,
): EditorState {
  return { ...state, record: { ...state.record, ...change } };
}

function withForm(
  state: EditorState,
  category: Category,
  formId: string | null,
): EditorState {
  const fields = withTemplate(
    state.record.fields,
    templateOf(state.category, state.record.formId),
    templateOf(category, formId),
  );
  return edited(
    { ...state, category, namingKey: null, notice: null },
    { categoryId: category.id, formId, fields },
  );
}

function withScan(before: EditorState, scan: Scan): EditorState {
  const { category } = before;
  const state =
    category.id === scan.categoryId
      ? withForm(before, category, scan.formId)
      : before;
  const { title, owner, fields } = state.record;
  return edited(
    {
      ...state,
      notice: scan.advice ? { text: scan.advice, tone: "attention" } : null,
      spotlight: { place: "top" },
    },
    {
      title: title || scan.title,
      owner: owner || scan.owner,
      fields: scan.values.reduce(
        (all, [def, value]) => withFilled(all, def, value),
        fields,
      ),
    },
  );
}

export function reduceEditor(
  state: EditorState,
  action: EditorAction,
): EditorState {
  const { fields, attachments, links } = state.record;
  switch (action.kind) {
    case "set":
      return edited(state, action.details);
    case "choose-form":
      return withForm(state, action.category, action.formId);
    case "add-field": {
      const field = newField(
        { label: "", type: "text", required: false },
        fields,
      );
      return edited(
        { ...state, namingKey: field.key },
        { fields: [...fields, field] },
      );
    }
    case "name-field":
      return { ...state, namingKey: action.key };
    case "change-field":
      return edited(state, {
        fields: fields.map((field) =>
          field.key === action.key ? { ...field, ...action.change } : field,
        ),
      });
    case "move-field":
      return edited(state, {
        fields: movedBy(fields, action.index, action.by),
      });
    case "remove-field":
      return edited(state, {
        fields: fields.filter(({ key }) => key !== action.key),
      });
    case "attaching":
      return { ...state, isAttaching: action.isAttaching };
    case "attach":
      return edited(state, {
        attachments: [...attachments, action.attachment],
      });
    case "add-link":
      return edited(state, {
        links: [...links, { id: action.id, label: "", url: "" }],
      });
    case "change-link":
      return edited(state, {
        links: links.map((link) =>
          link.id === action.id ? { ...link, ...action.change } : link,
        ),
      });
    case "set-reminders":
      return edited(
        { ...state, now: action.now },
        { reminders: action.reminders.slice(0, REMINDERS_MAX) },
      );
    case "remove":
      return edited(state, {
        [action.from]: state.record[action.from].filter(
          ({ id }) => id !== action.id,
        ),
      });
    case "set-otp-key":
      return { ...state, otpKey: action.text };
    case "scanned":
      return withScan(state, action.scan);
    case "show":
      return { ...state, spotlight: { place: action.place } };
    case "try-save":
      return { ...state, now: action.now, hasTriedSave: true, notice: null };
    case "write-failed":
      return { ...state, notice: { text: action.text, tone: "danger" } };
  }
}
