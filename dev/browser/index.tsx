import { registerRootComponent } from "expo";

import { App } from "../../App";
import { startSession } from "../../src/session/session";
import { createVault } from "../../src/vault/vault";
import { createLocalBilling } from "../local-billing";
import { createControls } from "./controls";
import { pressButtonForKey } from "./keyboard";
import { Desk } from "./panel/Desk";
import { createPorts, vaultPorts } from "./ports";
import { prefetchVendor } from "./stand-ins/vendor";

const vault = createVault(vaultPorts);
const ports = createPorts(createLocalBilling(vault, vaultPorts.clock));
const session = startSession(vault, ports);
const controls = createControls(vault);

window.papertinDev = controls;
addEventListener("keydown", pressButtonForKey);
addEventListener("load", prefetchVendor);

registerRootComponent(() => (
  <Desk vault={vault} controls={controls}>
    <App session={session} />
  </Desk>
));
