import { AppState } from "react-native";

import type {
  NativeSystem,
  TextPiece,
} from "../../../modules/papertin-system/native-system";
import { focus } from "./app-state";
import { IS_ANDROID, perTest } from "./state";

export const system = perTest(() => ({
  elapsedMs: 0,
  clip: { text: "", clearsInSeconds: Infinity },
  pastePrompts: 0,
  deletions: new Map<string, number>(),
  excludedFromBackup: [] as string[],
  textInView: [] as TextPiece[],
  hasWindow: true,
  blocksCapture: false,
  switcherBlur: 0,
  /** Android's date or time dialog, while one is open. */
  dialog: null as { shows: Date; answer: (result: object) => void } | null,
}));

function requireSystem(isRightOne: boolean): void {
  if (!isRightOne) throw new TypeError("undefined is not a function");
}

export const PapertinSystem: NativeSystem = {
  async copySensitive(text, seconds) {
    system.clip = { text, clearsInSeconds: seconds };
  },
  elapsedMs: () => system.elapsedMs,
  readText: async () => system.textInView,
  async deleteLater(uri, seconds) {
    requireSystem(IS_ANDROID);
    system.deletions.set(uri, seconds);
  },
  async excludeFromBackup(uri) {
    requireSystem(!IS_ANDROID);
    return system.excludedFromBackup.push(uri) > 0;
  },
};

export const ExpoClipboard = {
  async getStringAsync() {
    if (!IS_ANDROID) system.pastePrompts += 1;
    return focus.isHeld ? system.clip.text : "";
  },
  async setStringAsync(text: string) {
    system.clip = { text, clearsInSeconds: Infinity };
    return true;
  },
};

async function setCaptureBlock(isOn: boolean): Promise<void> {
  if (!system.hasWindow) throw new Error("The app has no window");
  system.blocksCapture = isOn;
}

async function setBlur(strength: number): Promise<void> {
  requireSystem(!IS_ANDROID);
  system.switcherBlur = strength;
}

export const ExpoScreenCapture = {
  preventScreenCapture: () => setCaptureBlock(true),
  allowScreenCapture: () => setCaptureBlock(false),
  enableAppSwitcherProtection: setBlur,
  disableAppSwitcherProtection: () => setBlur(0),
};

export const AndroidDialogPicker = {
  open: ({ value }: { value: number }) =>
    new Promise((answer) => {
      system.dialog = { shows: new Date(value), answer };
    }),
  async dismiss() {
    if (AppState.currentState !== "active") {
      throw new Error("Can not perform this action after onSaveInstanceState");
    }
    system.dialog = null;
  },
};
