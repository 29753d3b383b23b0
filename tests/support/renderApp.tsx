import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/src/App";
import { createDevice } from "@/tests/support/device";

// The content of a card on a phone that is 390 wide.
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 328, height: 60 } } };

/** Completes pending promises, animations and layout. Advances the clock by 1 s. */
export async function flushUpdates() {
    await act(() => jest.advanceTimersByTimeAsync(500));
    const measuredViews = screen.UNSAFE_root.findAll(
        ({ type, props }) => type === "View" && props.onLayout,
    );
    for (const view of measuredViews) fireEvent(view, "layout", { ...LAYOUT_EVENT, persist() {} });
    await act(() => jest.advanceTimersByTimeAsync(500));
}

export async function renderApp(device) {
    device.restartProcess();
    render(<App dependencies={device} />);
    await flushUpdates();
}

export async function restartApp(device) {
    screen.unmount();
    await renderApp(device);
}

/** Renders the app on a new device and completes onboarding. Returns the device. */
export async function renderOnboardedApp(recordings, healthOverrides = {}) {
    const device = createDevice({ recordings, ...healthOverrides });
    await completeOnboarding(device);
    return device;
}

export async function completeOnboarding(device) {
    await renderApp(device);
    await pressButton("Connect health data");
}

export async function pressElement(element) {
    fireEvent.press(element);
    await flushUpdates();
}

export function pressButton(name) {
    return pressElement(screen.getByRole("button", { name }));
}
