import { prepareZXingModule } from "barcode-detector";
import { setStringAsync } from "expo-clipboard";

import { createBytes } from "../../src/device/bytes";
import { createCamera } from "../../src/device/camera";
import { createClipboard } from "../../src/device/clipboard";
import { haptics } from "../../src/device/haptics";
import { lifecycle } from "../../src/device/lifecycle";
import { createPickers, type PickedAsset } from "../../src/device/pickers";
import { rows } from "../../src/device/rows";
import { shell } from "../../src/device/shell";
import type { BillingService } from "../../src/ports/billing";
import type { PickedFile } from "../../src/ports/documents";
import type { Ports, VaultPorts } from "../../src/ports/ports";
import type { Unsubscribe } from "../../src/ports/system";
import { base64 } from "./stand-ins/base64";
import { withOutages } from "./stand-ins/billing";
import { bytesOf, sourceOf } from "./stand-ins/blobs";
import { clock } from "./stand-ins/clock";
import { needRoom } from "./stand-ins/conditions";
import { DatePicker } from "./stand-ins/DatePicker";
import { files } from "./stand-ins/files";
import { biometrics, secrets } from "./stand-ins/key-store";
import { notifications } from "./stand-ins/notifications";
import { outbox } from "./stand-ins/outbox";
import { pdf } from "./stand-ins/pdf";
import { printer } from "./stand-ins/printer";
import { readFrame } from "./stand-ins/text-reader";
import { vendorUrl } from "./stand-ins/vendor";

export const vaultPorts: VaultPorts = {
  rows: {
    ...rows,
    async setMany(entries) {
      needRoom();
      await rows.setMany(entries);
    },
  },
  files,
  secrets,
  biometrics,
  bytes: createBytes({
    ...base64,
    toText: (bytes) => new TextDecoder().decode(bytes),
  }),
  clock,
};

function fileOf({ name, file }: PickedAsset): PickedFile {
  if (!file) throw new Error("The picker gave no file");
  return {
    name,
    size: file.size,
    bytes: () => bytesOf(file),
    open: async () => sourceOf(file),
    discard: () => Promise.resolve(),
  };
}

/** A page cannot stop a screenshot. */
function noGuard(): Unsubscribe {
  return () => undefined;
}

/** The phone's own adapters where they work in a browser, else stand-ins. */
export function createPorts(billing: BillingService): Ports {
  // Left alone, expo-camera's QR reader would fetch this from a CDN.
  prepareZXingModule({
    overrides: { locateFile: () => vendorUrl("zxing.wasm") },
  });
  return {
    ...vaultPorts,
    lifecycle,
    haptics,
    clipboard: createClipboard(async (text) => {
      await setStringAsync(text);
    }),
    pickers: createPickers(fileOf),
    camera: createCamera(readFrame),
    shell: {
      ...shell,
      openUrl: async (url) => void open(url, "_blank", "noopener,noreferrer"),
      openSettings: async () =>
        alert("A browser keeps this page's permissions in its address bar."),
    },
    screenGuard: { hideFromSwitcher: noGuard, blockCapture: noGuard },
    notifications,
    outbox,
    printer,
    pdf,
    DatePicker,
    billing: withOutages(billing),
  };
}
