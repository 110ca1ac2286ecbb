import {
  type BarcodeSettings,
  Camera as CameraAccess,
  CameraView,
} from "expo-camera";
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { StyleSheet } from "react-native";

import type { Unsubscribe } from "../ports/system";
import type { Camera, CameraProps } from "../ports/views";
import { runErrand } from "./lifecycle";
import { permissionOf } from "./permission";

/** Takes one picture, in memory, and gives its lines from top to bottom. */
export type FrameReader = (
  view: CameraView,
  reads: "card" | "passport",
) => Promise<readonly string[]>;

const FRAME_GAP_MS = 150;
const RETRY_GAP_MS = 700;
const FAILURES_ALLOWED = 8;
const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };

/** Reads one frame at a time, because iOS refuses overlapping shots. */
function keepReading(
  read: () => Promise<readonly string[]>,
  { onRead, onFailure }: Omit<CameraProps, "reads">,
): Unsubscribe {
  let isStopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function readNext(): Promise<void> {
    const lines = await read().catch(() => null);
    if (isStopped) return;
    failures = lines ? 0 : failures + 1;
    if (failures > FAILURES_ALLOWED) return onFailure();
    const gap = lines ? FRAME_GAP_MS : RETRY_GAP_MS;
    timer = setTimeout(() => void readNext(), gap);
    if (lines) onRead(lines);
  }

  void readNext();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

export function createCamera(readFrame: FrameReader): Camera {
  function Preview({ reads, onRead, onFailure }: CameraProps): ReactNode {
    const viewRef = useRef<CameraView>(null);
    const [isReady, setIsReady] = useState(false);
    const reportLines = useEffectEvent(onRead);
    const reportFailure = useEffectEvent(onFailure);

    useEffect(() => {
      const view = viewRef.current;
      if (!view || !isReady || reads === "qr") return undefined;
      return keepReading(() => readFrame(view, reads), {
        onRead: (lines) => reportLines(lines),
        onFailure: () => reportFailure(),
      });
    }, [isReady, reads]);

    return (
      <CameraView
        ref={viewRef}
        style={StyleSheet.absoluteFill}
        pictureSize="1920x1080"
        animateShutter={false}
        barcodeScannerSettings={reads === "qr" ? QR_ONLY : undefined}
        onBarcodeScanned={
          reads === "qr" ? ({ data }) => onRead([data]) : undefined
        }
        onCameraReady={() => setIsReady(true)}
        onMountError={onFailure}
      />
    );
  }

  return {
    permission: () =>
      CameraAccess.getCameraPermissionsAsync().then(permissionOf),
    requestPermission: () =>
      runErrand(CameraAccess.requestCameraPermissionsAsync).then(permissionOf),
    Preview,
  };
}
