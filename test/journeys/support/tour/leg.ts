import type { Locator } from "@playwright/test";

import type { App } from "../app";

/** Called at each screen or state. It has been reached once `sign` shows. */
type Stop = (name: string, sign: Locator) => Promise<void>;

/** A part of the tour that starts on a fresh phone. */
export type Leg = (app: App, stop: Stop) => Promise<void>;
