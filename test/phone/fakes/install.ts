/**
 * Stands in for the native half of each library. Their JavaScript halves, and
 * all of ours, run as they ship.
 */
import { jest } from "@jest/globals";
import { NativeModules } from "react-native";

import { NOTIFICATION_MODULES } from "./alerts";
import { installAppState } from "./app-state";
import { ExpoCrypto, NitroModules, QuickBase64 } from "./crypto";
import { RNAsyncStorage } from "./database";
import { FileSystem } from "./disk";
import { ExpoSecureStore } from "./keychain";
import { installLayout } from "./layout";
import {
  cameraPermission,
  ExpoDocumentPicker,
  ExponentImagePicker,
  ExpoPrint,
  ExpoSharing,
  NativePdfUtil,
} from "./sheets";
import {
  AndroidDialogPicker,
  ExpoClipboard,
  ExpoScreenCapture,
  PapertinSystem,
} from "./system";

const EXPO_MODULES: Record<string, object | null> = {
  ...NOTIFICATION_MODULES,
  ExpoCamera: {
    getCameraPermissionsAsync: cameraPermission,
    requestCameraPermissionsAsync: cameraPermission,
  },
  ExpoClipboard,
  ExpoCrypto,
  ExpoDocumentPicker,
  ExpoGo: null,
  ExponentImagePicker,
  ExpoPrint,
  ExpoScreenCapture,
  ExpoSecureStore,
  ExpoSharing,
  FileSystem,
  PapertinSystem,
};

type Finder = (name: string) => unknown;
const FINDERS = ["requireNativeModule", "requireOptionalNativeModule"] as const;

const core =
  jest.requireMock<Record<(typeof FINDERS)[number], Finder>>(
    "expo-modules-core",
  );
for (const finder of FINDERS) {
  const findPresetMock = core[finder];
  core[finder] = (name) =>
    name in EXPO_MODULES ? EXPO_MODULES[name] : findPresetMock(name);
}

Object.assign(NativeModules, {
  NativePdfUtil,
  QuickBase64,
  RNAsyncStorage,
  RNCDatePicker: AndroidDialogPicker,
  RNCTimePicker: AndroidDialogPicker,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

jest.doMock("react-native-nitro-modules", () => ({ NitroModules }));

installAppState();
installLayout();

// Node has these and Hermes does not.
Reflect.deleteProperty(globalThis, "crypto");
Reflect.deleteProperty(Array.prototype, "toSorted");
Reflect.deleteProperty(Array, "fromAsync");
for (const name of [
  "ListFormat",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "DisplayNames",
]) {
  Reflect.deleteProperty(Intl, name);
}
