import type { ReactNode } from "react";
export function Desk({
  children,
}: {
  children: ReactNode;
  vault: unknown;
  controls: unknown;
}): ReactNode {
  return children;
}
