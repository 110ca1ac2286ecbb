import { type ReactNode, useMemo } from "react";

import { ownersOf } from "../../rules/owners";
import { useSelected } from "../../session/context";
import { Stack } from "../../ui/Stack";
import { TextField } from "../../ui/TextField";
import { useEdited, useEditor } from "./editor-context";
import { Suggestions } from "./Suggestions";

export function OwnerField(): ReactNode {
  const { dispatch } = useEditor();
  const value = useEdited(({ record }) => record.owner);
  const records = useSelected((snapshot) => snapshot.records);
  const names = useMemo(() => ownersOf(records), [records]);
  const setOwner = (owner: string): void =>
    dispatch({ kind: "set", details: { owner } });
  return (
    <Stack gap="sm">
      <TextField
        label="Belongs to"
        placeholder="A name, such as Me or Mum"
        autoFocus={value === ""}
        value={value}
        onChangeText={setOwner}
      />
      <Suggestions
        label="Belongs to"
        typed={value}
        choices={names}
        onChoose={setOwner}
      />
    </Stack>
  );
}
