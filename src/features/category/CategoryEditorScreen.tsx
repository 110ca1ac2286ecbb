import { type ReactNode, useRef } from "react";
import type { ScrollView } from "react-native";

import { useDiscardGuard } from "../../parts/useDiscardGuard";
import type { ScreenProps } from "../../session/route-types";
import { useEditGuard } from "../../session/useAccess";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { TextField } from "../../ui/TextField";
import { useToast } from "../../ui/useToast";
import { IconChoice } from "./IconChoice";
import { TemplateFields } from "./TemplateFields";
import { useCategoryEditor } from "./useCategoryEditor";

export function CategoryEditorScreen({
  navigation,
  route,
}: ScreenProps<"CategoryEditor">): ReactNode {
  const { categoryId } = route.params;
  const editor = useCategoryEditor(categoryId);
  const { form, errors, change } = editor;
  const { dialog, leave } = useDiscardGuard(editor.isDirty, editor.discard);
  const toast = useToast();
  const guard = useEditGuard();
  const scroller = useRef<ScrollView>(null);
  const goBack = (): void => navigation.goBack();
  const trouble = errors?.labels.some(Boolean)
    ? "Two fields have the same label. Change or remove one."
    : editor.failure;

  async function save(): Promise<void> {
    if (await editor.save()) {
      toast("Category saved");
      leave(goBack);
    } else {
      scroller.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <Screen
      title={categoryId ? "Edit category" : "New category"}
      onClose={goBack}
      scrollRef={scroller}
      actions={
        <Button
          variant="filled"
          label="Save"
          busyLabel="Saving…"
          onPress={() => guard(save)}
        />
      }
    >
      {trouble !== null && <Notice tone="danger" text={trouble} />}
      <TextField
        label="Name"
        autoFocus={!categoryId}
        value={form.name}
        error={errors?.name}
        onChangeText={(name) => change({ name })}
      />
      <IconChoice
        category={editor.original}
        chosen={form.icon}
        onChoose={(icon) => change({ icon })}
      />
      <TemplateFields
        rows={form.rows}
        errors={errors?.labels}
        onChange={(rows) => change({ rows })}
      />
      {dialog}
    </Screen>
  );
}
