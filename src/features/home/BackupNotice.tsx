import type { ReactNode } from "react";

import { useSelected } from "../../session/context";
import { useNow } from "../../session/useNow";
import { useRouter } from "../../session/useRouter";
import { Notice } from "../../ui/Notice";
import { backupNudge } from "./home-model";

export function BackupNotice(): ReactNode {
  const router = useRouter();
  const now = useNow("minute");
  const text = useSelected(({ backup }) => backupNudge(backup, now));
  if (text === null) return null;
  return (
    <Notice
      text={text}
      action={{
        label: "Back up now",
        onPress: () => router.navigate("Backup"),
      }}
    />
  );
}
