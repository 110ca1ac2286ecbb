import { registerRootComponent } from "expo";

import { App } from "../../App";
import { startDevice } from "../../src/device/start-device";
import { startSession } from "../../src/session/session";
import { createVault } from "../../src/vault/vault";
import { createLocalBilling } from "../local-billing";

const device = startDevice();
const vault = createVault(device);
const billing = createLocalBilling(vault, device.clock);
const session = startSession(vault, { ...device, billing });

registerRootComponent(() => <App session={session} />);
