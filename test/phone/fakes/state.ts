import { beforeEach, describe } from "@jest/globals";
import { Platform } from "react-native";

export const IS_ANDROID = Platform.OS === "android";

/** State that every test finds as `create` made it. */
export function perTest<State extends object>(create: () => State): State {
  const state = create();
  beforeEach(() => {
    Object.assign(state, create());
  });
  return state;
}

/** Declares tests that make sense on one system only. */
export function describeOn(system: "ios" | "android", tests: () => void): void {
  if (Platform.OS === system) describe(`on ${system}`, tests);
}

/** Lets every promise that can settle do so. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
