import { act } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Linking } from "react-native";

import { flushUpdates } from "@/tests/support/renderApp";

// The preset's mocks of these modules discard their listeners.
for (const module of [AppState, Linking]) {
    module.addEventListener.mockImplementation((eventName, listener) =>
        DeviceEventEmitter.addListener(eventName, listener),
    );
}

async function emitEvent(eventName, payload) {
    act(() => DeviceEventEmitter.emit(eventName, payload));
    await flushUpdates();
}

export function changeAppState(state) {
    return emitEvent("change", state);
}

export function openUrl(url) {
    return emitEvent("url", { url });
}
