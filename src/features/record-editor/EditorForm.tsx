import { memo, type ReactNode, useCallback, useRef } from "react";
import { type ScrollView, View } from "react-native";

import { useRouter } from "../../session/useRouter";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Stack } from "../../ui/Stack";
import { CategoryAndForm } from "./CategoryAndForm";
import { useEdited } from "./editor-context";
import { Extras, type ExtrasProps } from "./Extras";
import { Fields } from "./Fields";
import { NotesField, TitleField } from "./RecordText";
import { ScrollToView, Spot } from "./Spot";

export function EditorForm({
  onSave,
  ...parts
}: ExtrasProps & { onSave: () => Promise<void> }): ReactNode {
  const router = useRouter();
  const isNew = useEdited(({ stored }) => stored === null);
  const isAttaching = useEdited((state) => state.isAttaching);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const scrollTo = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_, y) =>
      scroller.current?.scrollTo({ y, animated: false }),
    );
  }, []);

  return (
    <Screen
      title={isNew ? "New record" : "Edit record"}
      onClose={() => router.goBack()}
      actions={
        <Button
          label="Save"
          busyLabel="Saving…"
          variant="filled"
          disabled={isAttaching}
          onPress={onSave}
        />
      }
      scrollRef={scroller}
    >
      <View ref={content} collapsable={false}>
        <ScrollToView value={scrollTo}>
          <Parts {...parts} />
        </ScrollToView>
      </View>
    </Screen>
  );
}

const Parts = memo(function Parts(props: ExtrasProps): ReactNode {
  const notice = useEdited((state) => state.notice);
  return (
    <Stack gap="lg">
      {notice && (
        <Spot place="top">
          <Notice {...notice} />
        </Spot>
      )}
      <TitleField />
      <CategoryAndForm />
      <Fields onScan={props.onScan} />
      <Extras {...props} />
      <NotesField />
    </Stack>
  );
});
