import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { startDevice } from "./src/device/start-device";
import { startSession } from "./src/session/session";
import { createVault } from "./src/vault/vault";

const device = startDevice();
// A store-backed BillingService belongs here. Null is an unreachable store.
const session = startSession(createVault(device), { ...device, billing: null });

registerRootComponent(() => createElement(App, { session }));
