import { registerRootComponent } from "expo";
import { createElement, Suspense } from "react";

import { createDevEnvironment } from "@/dev/createDevEnvironment";
import { DevApp } from "@/dev/DevApp";

const environment = createDevEnvironment(
    process.env.EXPO_PUBLIC_SCENARIO || "training",
    process.env.EXPO_PUBLIC_HEALTH_STORE || "healthkit",
);

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp, { environment })));
