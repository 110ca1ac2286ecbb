import type { ReactNode } from "react";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

interface Props {
  text: string | null | undefined;
  align?: "left" | "center";
}

/** One announced line of danger text, or nothing. */
export function ErrorText({ text, align }: Props): ReactNode {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Text
      role="alert"
      aria-live="assertive"
      variant="small"
      tone="danger"
      align={align}
    >
      {text}
    </Text>
  );
}
