import { EventEmitter } from "node:events";

import { beforeEach } from "@jest/globals";
import { AppState, type AppStateStatus } from "react-native";

import { IS_ANDROID, perTest, settle } from "./state";

const events = new EventEmitter().setMaxListeners(0);

export const user = perTest(() => ({
  /** What happens while a picker, sheet or prompt is open. */
  inSheet: async (): Promise<unknown> => undefined,
}));

export function moveApp(state: AppStateStatus): void {
  AppState.currentState = state;
  events.emit("change", state);
}

export const focus = perTest(() => ({ isHeld: true }));

export function setFocus(isHeld: boolean): void {
  focus.isHeld = isHeld;
  if (IS_ANDROID) events.emit(isHeld ? "focus" : "blur");
}

/** Android pauses the app behind a sheet. iOS only takes its focus. */
export async function showSheet(): Promise<void> {
  await settle();
  moveApp(IS_ANDROID ? "background" : "inactive");
  await user.inSheet();
  moveApp("active");
}

export function installAppState(): void {
  Object.assign(AppState, {
    currentState: "active",
    addEventListener(name: string, listener: () => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  });
  beforeEach(() => {
    events.removeAllListeners();
    AppState.currentState = "active";
  });
}
