import { preventAutoHideAsync } from "expo-splash-screen";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import {
  bufferToString,
  install as installWebCrypto,
} from "react-native-quick-crypto";

import { nativeSystem } from "../../modules/papertin-system/native-system";
import type { Ports } from "../ports/ports";
import { createBytes } from "./bytes";
import { createCamera } from "./camera";
import { createClipboard } from "./clipboard";
import { clock } from "./clock";
import { excludeFromSystemBackup, files } from "./files";
import { haptics } from "./haptics";
import { biometrics, secrets } from "./key-store";
import { lifecycle } from "./lifecycle";
import { createNotifications } from "./notifications";
import { outbox } from "./outbox";
import { pdf } from "./pdf";
import { pickedFileOf } from "./picked-file";
import { createPickers } from "./pickers";
import { printer } from "./printer";
import { readFrame } from "./read-frame";
import { rows } from "./rows";
import { screenGuard } from "./screen-guard";
import { shell } from "./shell";
import { SystemDatePicker } from "./SystemDatePicker";

/** Prepares the phone, once per launch, and gives every port but billing. */
export function startDevice(): Omit<Ports, "billing"> {
  installWebCrypto();
  void preventAutoHideAsync();
  // The files are sealed, so a failure here must not keep their owner out.
  void excludeFromSystemBackup();

  return {
    rows,
    files,
    secrets,
    biometrics,
    bytes: createBytes({
      toBase64: (bytes) => fromByteArray(bytes),
      fromBase64: (text) => toByteArray(text),
      // The copy has a buffer of its own, where a view may share a larger one.
      toText: (bytes) => bufferToString(new Uint8Array(bytes).buffer, "utf8"),
    }),
    clock,
    lifecycle,
    clipboard: createClipboard((text, seconds) =>
      nativeSystem.copySensitive(text, seconds),
    ),
    notifications: createNotifications(),
    shell,
    haptics,
    screenGuard,
    pickers: createPickers(pickedFileOf),
    outbox,
    printer,
    camera: createCamera(readFrame),
    pdf,
    DatePicker: SystemDatePicker,
  };
}
