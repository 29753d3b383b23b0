import type { ExtractState, StoreApi } from "zustand";

import { useFocusedSubscription } from "@/src/hooks/useFocusedSubscription";
import { useAppContext } from "@/src/providers/AppProvider";
import type { AppStores } from "@/src/store/appStores";
import type { Settings } from "@/src/types/settings.types";

type Selector<Name extends keyof AppStores, Value> = (
    state: ExtractState<AppStores[Name]>,
) => Value;

function useStore<State, Value>(store: StoreApi<State>, selector: (state: State) => Value): Value {
    return useFocusedSubscription(store.subscribe, () => selector(store.getState()));
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
    return useStore(useAppContext().settingsStore, (state) => state.settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
    return useStore(useAppContext().settingsStore, (state) => state.updateSettings);
}

export function useAnnotationsStore<Value>(selector: Selector<"annotationsStore", Value>): Value {
    return useStore(useAppContext().annotationsStore, selector);
}

export function useSelectionStore<Value>(selector: Selector<"selectionStore", Value>): Value {
    return useStore(useAppContext().selectionStore, selector);
}

export function useSyncStore<Value>(selector: Selector<"syncStore", Value>): Value {
    return useStore(useAppContext().syncStore, selector);
}

export function useWritesStore<Value>(selector: Selector<"writesStore", Value>): Value {
    return useStore(useAppContext().writesStore, selector);
}

export function useLifecycleStore<Value>(selector: Selector<"lifecycleStore", Value>): Value {
    return useStore(useAppContext().lifecycleStore, selector);
}
