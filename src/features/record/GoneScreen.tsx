import type { ReactNode } from "react";

import { editFailureText } from "../../session/failure-text";
import { useRouter } from "../../session/useRouter";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";

/** For a screen whose subject was deleted from another screen above it. */
export function GoneScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen title="Deleted" onBack={router.goBack}>
      <EmptyState text={editFailureText("not-found")} />
    </Screen>
  );
}
