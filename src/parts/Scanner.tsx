import { type ReactNode, useEffect, useState } from "react";

import type { CameraProps } from "../ports/views";
import { usePorts } from "../session/context";
import { usePermission } from "../session/usePermission";
import { Button } from "../ui/Button";
import { Intro } from "../ui/Intro";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { Viewfinder } from "../ui/Viewfinder";

/** A bank card and a passport's photo page, in millimetres. */
const GUIDE_RATIOS = { card: 85.6 / 54, passport: 125 / 88, qr: 1 };

interface Props extends Pick<CameraProps, "reads" | "onRead"> {
  title: string;
  hint: string;
  onClose: () => void;
  /** Left out where nothing can be typed in place of the scan. */
  onEnterManually?: () => void;
}

export function Scanner({
  title,
  hint,
  onClose,
  onEnterManually,
  ...reading
}: Props): ReactNode {
  const { camera, shell } = usePorts();
  const { permission, request } = usePermission(camera);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (permission === "unasked") void request();
  }, [permission, request]);

  const frame = { scheme: "viewer", title, onClose } as const;
  const leave = onEnterManually && (
    <Button label="Enter manually" onPress={onEnterManually} />
  );

  if (permission === "refused" || hasFailed) {
    const { remedy, ...problem } = hasFailed
      ? {
          title: "The camera did not start",
          text: "Another app may be using it. Close that app, then try again.",
          remedy: { label: "Try again", onPress: () => setHasFailed(false) },
        }
      : {
          title: "Camera access is off",
          text: "Scanning needs permission to use the camera. Pictures are read on this phone and never stored.",
          remedy: {
            label: "Open settings",
            onPress: () => shell.openSettings(),
          },
        };
    const footer = (
      <>
        {leave}
        <Button variant="filled" {...remedy} />
      </>
    );
    return (
      <Screen {...frame} footer={footer}>
        <Intro {...problem} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Text align="center" tone="second" aria-live="polite">
        {hint}
      </Text>
      {leave}
    </>
  );
  return (
    <Screen {...frame} body="bare" footer={footer}>
      <Viewfinder ratio={GUIDE_RATIOS[reading.reads]}>
        {permission === "granted" && (
          <camera.Preview {...reading} onFailure={() => setHasFailed(true)} />
        )}
      </Viewfinder>
    </Screen>
  );
}
