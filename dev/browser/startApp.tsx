import { registerRootComponent } from "expo";

import { App } from "../../src/App";
import { emulateFontScale } from "./fontScale";
import { createSimulatedPhone } from "./simulatedPhone";
import { acquireTabLock } from "./tabLock";

export async function startApp(): Promise<void> {
  await acquireTabLock();
  const phone = await createSimulatedPhone();
  window.simulatedPhone = phone;
  emulateFontScale(phone.getSettings().fontScale);
  registerRootComponent(() => <App ports={phone.ports} />);
}
