import type { ReactNode } from "react";

import { Button } from "../../ui/Button";
import { Grid } from "../../ui/Grid";
import { useEdited, useEditor } from "./editor-context";
import { SCAN_WORDS, type ScanKind } from "./EditorScanner";
import { FieldEditor } from "./FieldEditor";
import { likeliestScan } from "./scan-model";

export function Fields({
  onScan,
}: {
  onScan: (kind: ScanKind) => void;
}): ReactNode {
  const { dispatch } = useEditor();
  const scan = useEdited(({ category }) => likeliestScan(category.id));
  return (
    <>
      <EachField />
      <Grid>
        <Button
          icon="add"
          label="Add field"
          onPress={() => dispatch({ kind: "add-field" })}
        />
        <Button
          icon="scan"
          label={SCAN_WORDS[scan].title}
          onPress={() => onScan(scan)}
        />
      </Grid>
    </>
  );
}

function EachField(): ReactNode {
  const fields = useEdited(({ record }) => record.fields);
  return fields.map((field) => <FieldEditor key={field.key} field={field} />);
}
