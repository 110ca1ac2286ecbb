import { useCallback, useState } from "react";

import { blankCategory } from "../../rules/category";
import type { Category } from "../../rules/model";
import {
  useNewId,
  useOpenVault,
  usePorts,
  useSelected,
} from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import type { OpenVault } from "../../vault/api";
import {
  type CategoryForm,
  errorsOf,
  type FormErrors,
  formOf,
  tidyCategory,
  withForm,
} from "./category-editor-model";

interface CategoryEditor {
  /** As stored, or blank if it is new. */
  readonly original: Category;
  readonly form: CategoryForm;
  /** Null until a save has been tried. */
  readonly errors: FormErrors | null;
  readonly failure: string | null;
  readonly isDirty: boolean;
  readonly change: (change: Partial<CategoryForm>) => void;
  readonly save: () => Promise<boolean>;
  readonly discard: () => unknown;
}

function draftedCategory(vault: OpenVault): Category | null {
  const draft = vault.readDraft();
  return draft?.kind === "category" ? draft.category : null;
}

export function useCategoryEditor(categoryId?: string): CategoryEditor {
  const vault = useOpenVault();
  const { clock } = usePorts();
  const newId = useNewId();
  const categories = useSelected((snapshot) => snapshot.categories);

  const [{ original, resumed }] = useState(() => {
    const stored = categories.find(({ id }) => id === categoryId);
    const drafted = draftedCategory(vault);
    const isOurs = categories.find(({ id }) => id === drafted?.id) === stored;
    const draft = isOurs ? drafted : null;
    return {
      original:
        stored ?? blankCategory(draft?.id ?? newId(), categories, clock.now()),
      resumed: draft,
    };
  });
  const [form, setForm] = useState(() => formOf(resumed ?? original));
  const [hasTried, setHasTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const typed = withForm(original, form);
  const others = categories.filter(({ id }) => id !== original.id);
  const errors = errorsOf(form, others);

  async function keep(next: CategoryForm): Promise<void> {
    setForm(next);
    const category = withForm(original, next);
    const kept = await vault.keepDraft({ kind: "category", category });
    if (!kept.ok) setFailure(editFailureText(kept.reason));
  }

  async function save(): Promise<boolean> {
    setHasTried(true);
    if (errors) return false;
    const saved = await vault.saveCategory(tidyCategory(typed));
    setFailure(saved.ok ? null : editFailureText(saved.reason));
    return saved.ok;
  }

  return {
    original,
    form,
    errors: hasTried ? errors : null,
    failure,
    isDirty: JSON.stringify(typed) !== JSON.stringify(original),
    change: (change) => void keep({ ...form, ...change }),
    save,
    discard: useCallback(
      () => draftedCategory(vault) && vault.discardDraft(),
      [vault],
    ),
  };
}
