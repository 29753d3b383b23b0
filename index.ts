import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/src/App";
import { createDependencies } from "@/src/platform/createDependencies";

const dependencies = createDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
