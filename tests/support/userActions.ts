import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { flushUpdates, pressElement } from "@/tests/support/renderApp";

export function selectOption(name) {
    return pressElement(screen.getByRole("radio", { name }));
}

export function toggleSwitch(name) {
    return pressElement(screen.getByRole("switch", { name }));
}

export function openTab(name) {
    return pressElement(screen.getByLabelText(name));
}

export function openPeriodDetail() {
    return pressElement(screen.getByHintText("Lists the runs"));
}

/** Opens the run of the selected period whose row shows `date`, such as "Tue 12 Jan". */
export async function openRunDetail(date) {
    await openPeriodDetail();
    await pressElement(screen.getByText(new RegExp(`^${date} · `)));
}

/** Closes the top screen as the native header button or back gesture does. */
export async function navigateBack() {
    const stackScreens = screen.UNSAFE_root.findAll(
        ({ type, props }) => type === "RNSScreen" && props.onDismissed,
    );
    const { props } = stackScreens.at(-1);
    const handleEvent = props.preventNativeDismiss
        ? props.onNativeDismissCancelled
        : props.onDismissed;
    act(() => handleEvent({ nativeEvent: { dismissCount: 1 } }));
    await flushUpdates();
}

export async function pullToRefresh() {
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], "refresh");
    await flushUpdates();
}

/** Follows React Native's responder negotiation: a view gets the release only if it claims the move. */
export function swipeElement({ props }, { x, y = 0 }) {
    const endEvent = { nativeEvent: { pageX: 200 + x, pageY: 300 + y } };
    props.onStartShouldSetResponderCapture?.({ nativeEvent: { pageX: 200, pageY: 300 } });
    if (props.onMoveShouldSetResponderCapture?.(endEvent))
        act(() => props.onResponderRelease(endEvent));
}

/** Types `text` key by key, then blurs the field. */
export async function typeText(label, text) {
    await userEvent.type(screen.getByLabelText(label), text);
    await flushUpdates();
}

/** Replaces the content of a field without blurring it. */
export function replaceText(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
}
