import { registerRootComponent } from "expo";

import { App } from "~/app/App";
import { createDeviceServices } from "~/device";

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
