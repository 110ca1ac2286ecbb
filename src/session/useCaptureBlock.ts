import { useEffect } from "react";

import { usePorts } from "./context";

/** Blocks screenshots for as long as the calling screen is shown. */
export function useCaptureBlock(): void {
  const { screenGuard } = usePorts();
  useEffect(() => screenGuard.blockCapture(), [screenGuard]);
}
