import type { ReactNode } from "react";

import type { VaultRecord } from "../../rules/model";
import { useOpenVault } from "../../session/context";
import { useEditGuard } from "../../session/useAccess";
import { useReport } from "../../session/useReport";
import { useRouter } from "../../session/useRouter";
import { Button } from "../../ui/Button";
import { Stack } from "../../ui/Stack";

/** Asks nothing first: Undo and the bin make the tap safe. */
export function DeleteRecord({ record }: { record: VaultRecord }): ReactNode {
  const vault = useOpenVault();
  const router = useRouter();
  const guard = useEditGuard();
  const report = useReport();

  function remove(): Promise<boolean> {
    router.goBack();
    return report(vault.deleteRecord(record.id), "Record deleted", {
      label: "Undo",
      onPress: () => report(vault.undeleteRecord(record.id), "Record restored"),
    });
  }

  return (
    <Stack grow justify="end">
      <Button
        variant="destructive"
        label="Delete record"
        onPress={() => guard(remove)}
      />
    </Stack>
  );
}
