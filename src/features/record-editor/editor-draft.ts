import type { Category, VaultRecord } from "../../rules/model";
import { blankRecord } from "../../rules/record";
import type { Routes } from "../../session/route-types";
import type { Draft, OpenVault } from "../../vault/api";
import { type EditorState, openEditor } from "./editor-model";
import { storedField } from "./field-list";

interface Beginning {
  /** Before any change, a draft's included. */
  readonly untouched: EditorState;
  readonly initial: EditorState;
}

interface Surroundings {
  readonly vault: Pick<OpenVault, "findRecord" | "readDraft">;
  readonly categories: readonly Category[];
  /** For a record that names no category, or one that has gone. */
  readonly fallback: Category;
  readonly newId: () => string;
  readonly now: number;
}

export function draftOf({ record, otpKey }: EditorState): Draft {
  return {
    kind: "record",
    record: { ...record, fields: record.fields.map(storedField) },
    typing: otpKey === null ? {} : { otpKey },
  };
}

export function beginEditing(
  { recordId, categoryId }: Routes["RecordEditor"],
  { vault, categories, fallback, newId, now }: Surroundings,
): Beginning {
  const stored = vault.findRecord(recordId ?? "") ?? null;
  const open = (record: VaultRecord, otpKey: string | null): EditorState => {
    const category =
      categories.find(({ id }) => id === record.categoryId) ?? fallback;
    return openEditor({ record, stored, category, otpKey, now });
  };
  const record = stored ?? blankRecord(newId(), categoryId ?? fallback.id, now);
  const untouched = open(record, record.otpSecret);

  const draft = vault.readDraft();
  // A new record's draft is of no stored record, as a new editor is.
  const isOurs =
    draft?.kind === "record" &&
    vault.findRecord(draft.record.id)?.id === stored?.id;
  return {
    untouched,
    initial: isOurs
      ? open(draft.record, draft.typing.otpKey ?? null)
      : untouched,
  };
}
