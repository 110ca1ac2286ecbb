import { type ReactNode, useRef, useState } from "react";

import { Scanner } from "../../parts/Scanner";
import { usePorts } from "../../session/context";
import { NO_SCAN, scanHint, withCode } from "./scan-model";

interface Props {
  onScanned: (links: readonly string[]) => void;
  onClose: () => void;
}

export function ScanStep({ onScanned, onClose }: Props): ReactNode {
  const { haptics } = usePorts();
  // Frames can arrive faster than renders.
  const scan = useRef(NO_SCAN);
  const [hint, setHint] = useState(scanHint(NO_SCAN));

  /** Closing part-way keeps what was scanned, and the preview says what is missing. */
  function finish(): void {
    const links = [...scan.current.links.values()];
    if (links.length > 0) onScanned(links);
    else onClose();
  }

  function take([link = ""]: readonly string[]): void {
    const next = withCode(scan.current, link);
    if (next === scan.current) return;
    scan.current = next;
    setHint(scanHint(next));
    if (next.sawOtherCode) return;
    haptics.tick();
    if (next.links.size === next.size) finish();
  }

  return (
    <Scanner
      reads="qr"
      title="Scan transfer codes"
      hint={hint}
      onRead={take}
      onClose={finish}
    />
  );
}
