import type { ReactNode } from "react";

import { countOf } from "../../rules/plural";
import { NOTES_MAX } from "../../rules/record";
import { TextField } from "../../ui/TextField";
import { useEdited, useEditor, useProblem } from "./editor-context";
import { Spot } from "./Spot";

// Neither sets `maxLength`, which would cut pasted text without a word.

export function TitleField(): ReactNode {
  const { dispatch } = useEditor();
  const value = useEdited(({ record }) => record.title);
  const error = useProblem("title");
  return (
    <Spot place="title">
      <TextField
        label="Title"
        value={value}
        error={error}
        autoFocus={value === ""}
        onChangeText={(title) => dispatch({ kind: "set", details: { title } })}
      />
    </Spot>
  );
}

export function NotesField(): ReactNode {
  const { dispatch } = useEditor();
  const value = useEdited(({ record }) => record.notes);
  const error = useProblem("notes");
  return (
    <Spot place="notes">
      <TextField
        label="Notes"
        multiline
        value={value}
        error={error}
        hint={`Up to ${countOf(NOTES_MAX, "character")}`}
        onChangeText={(notes) => dispatch({ kind: "set", details: { notes } })}
      />
    </Spot>
  );
}
