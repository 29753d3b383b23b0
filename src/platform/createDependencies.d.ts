import type { AppDependencies } from "@/src/types/dependencies.types";

export function createDependencies(): AppDependencies;
