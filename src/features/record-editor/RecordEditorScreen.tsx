import { type ReactNode, useState } from "react";

import { useDiscardGuard } from "../../parts/useDiscardGuard";
import type { Category } from "../../rules/model";
import {
  useNewId,
  useOpenVault,
  usePorts,
  useSelected,
} from "../../session/context";
import type { Routes, ScreenProps } from "../../session/route-types";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { createEditor, EditorContext, useEdited } from "./editor-context";
import { beginEditing } from "./editor-draft";
import type { EditorState } from "./editor-model";
import { differs } from "./editor-result";
import { EditorForm } from "./EditorForm";
import { EditorScanner, type ScanKind } from "./EditorScanner";
import { useDraft } from "./useDraft";
import { useSave } from "./useSave";

export function RecordEditorScreen({
  route,
  navigation,
}: ScreenProps<"RecordEditor">): ReactNode {
  const firstCategory = useSelected(({ categories }) => categories[0]);
  if (firstCategory)
    return <OpenEditor target={route.params} fallback={firstCategory} />;
  return (
    <Screen title="New record" onClose={() => navigation.goBack()}>
      <EmptyState
        text="A record needs a category, and this vault has none."
        action={{
          label: "Add category",
          onPress: () => navigation.navigate("CategoryEditor", {}),
        }}
      />
    </Screen>
  );
}

function OpenEditor({
  target,
  fallback,
}: {
  target: Routes["RecordEditor"];
  fallback: Category;
}): ReactNode {
  const vault = useOpenVault();
  const { clock } = usePorts();
  const newId = useNewId();
  const [{ untouched, initial }] = useState(() => {
    const { categories } = vault.snapshot.get();
    return beginEditing(target, {
      vault,
      categories,
      fallback,
      newId,
      now: clock.now(),
    });
  });
  const [editor] = useState(() => createEditor(initial));
  return (
    <EditorContext value={editor}>
      <FormOrScanner untouched={untouched} />
    </EditorContext>
  );
}

function FormOrScanner({ untouched }: { untouched: EditorState }): ReactNode {
  const vault = useOpenVault();
  const [scanning, setScanning] = useState<ScanKind | null>(null);
  const isDirty = useEdited((state) => differs(state, untouched));
  const { dialog, leave } = useDiscardGuard(isDirty, () =>
    vault.discardDraft(),
  );
  const keepDraft = useDraft();
  const save = useSave(untouched, leave);
  return (
    <>
      {scanning ? (
        <EditorScanner reads={scanning} onClose={() => setScanning(null)} />
      ) : (
        <EditorForm
          onSave={save}
          onScan={setScanning}
          beforePicking={keepDraft}
        />
      )}
      {dialog}
    </>
  );
}
