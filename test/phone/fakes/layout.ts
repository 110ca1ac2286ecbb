/** Gives a size to the two libraries that draw nothing until they have one. */
import { jest } from "@jest/globals";
import { NativeModules } from "react-native";

const frame = { x: 0, y: 0, width: 390, height: 844 };
const insets = { top: 47, right: 0, bottom: 34, left: 0 };
const LIST_MEASURES =
  "@shopify/flash-list/dist/recyclerview/utils/measureLayout";

export function installLayout(): void {
  Object.assign(NativeModules.RNCSafeAreaContext, {
    getConstants: () => ({ initialWindowMetrics: { frame, insets } }),
  });
  // FlashList's own jestSetup does this too, but names an export that it lacks.
  jest.doMock(LIST_MEASURES, () => ({
    ...jest.requireActual<object>(LIST_MEASURES),
    measureParentSize: () => frame,
    measureFirstChildLayout: () => frame,
    measureItemLayout: () => ({ ...frame, height: 60 }),
  }));
}
