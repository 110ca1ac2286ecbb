import { type ReactNode, useRef } from "react";

import { Scanner } from "../../parts/Scanner";
import type { CameraProps } from "../../ports/views";
import { type CardReading, readCardText } from "../../rules/card";
import { parseOtpSetup } from "../../rules/otp";
import { type PassportReading, readPassportText } from "../../rules/passport";
import { usePorts } from "../../session/context";
import { useEditor } from "./editor-context";
import { agreedCard, agreedPassport, BY_HAND, type Scan } from "./scan-model";

export type ScanKind = CameraProps["reads"];

export const SCAN_WORDS: Record<ScanKind, { title: string; hint: string }> = {
  card: {
    title: "Scan card",
    hint: "Fit the side with the number inside the frame.",
  },
  passport: {
    title: "Scan passport",
    hint: "Fit the photo page in the frame, with both lines at its foot.",
  },
  qr: {
    title: "Scan QR code",
    hint: "Point at the QR code that the service shows you.",
  },
};

export function EditorScanner({
  reads,
  onClose,
}: {
  reads: ScanKind;
  onClose: () => void;
}): ReactNode {
  const { get, dispatch } = useEditor();
  const { clock, haptics } = usePorts();
  const cards = useRef<CardReading[]>([]);
  const passports = useRef<PassportReading[]>([]);

  function finish(): void {
    haptics.tick();
    onClose();
  }

  function offer(scan: Scan | null): void {
    if (!scan) return;
    dispatch({ kind: "scanned", scan });
    finish();
  }

  function enterManually(): void {
    if (reads !== "qr") dispatch({ kind: "scanned", scan: BY_HAND[reads] });
    onClose();
  }

  const readers: Record<ScanKind, CameraProps["onRead"]> = {
    card: (lines) => {
      const reading = readCardText(lines);
      if (reading.number === null) return;
      cards.current.unshift(reading);
      offer(agreedCard(cards.current));
    },
    passport: (lines) => {
      const reading = readPassportText(lines, new Date(clock.now()));
      if (!reading.ok) return;
      passports.current.unshift(reading.value);
      offer(agreedPassport(passports.current));
    },
    // A QR code of another kind is handed over too, so its field can say why not.
    qr: ([text = ""]) => {
      const setup = parseOtpSetup(text);
      if (setup.ok && get().record.title === "") {
        const title = setup.value.issuer || setup.value.account || "";
        dispatch({ kind: "set", details: { title } });
      }
      dispatch({ kind: "set-otp-key", text });
      finish();
    },
  };

  return (
    <Scanner
      {...SCAN_WORDS[reads]}
      reads={reads}
      onRead={readers[reads]}
      onClose={onClose}
      onEnterManually={enterManually}
    />
  );
}
