import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { requireNativeModule } from "expo";
import { createWidget } from "expo-widgets";
import { runInNewContext } from "node:vm";

import { createIosWidgetBridge } from "@/src/widgets/iosWidgets.bridge";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("expo", () => ({
    ...jest.requireActual("expo"),
    requireNativeModule: jest.fn(),
}));

const VIEW_NAMES = ["Capsule", "HStack", "RoundedRectangle", "Spacer", "Text", "VStack", "ZStack"];

function createNode(type, props) {
    return { type, modifiers: [], ...props };
}

/** The global scope in which the widget extension evaluates a layout. */
const EXTENSION_GLOBALS = {
    ...modifiers,
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
};

function listNodes(node) {
    const childNodes = node.type === "Text" ? [] : [node.children ?? []].flat(2);
    return [node, ...childNodes.flatMap(listNodes)];
}

function findModifier(node, type) {
    return node.modifiers.find((modifier) => modifier.$type === type);
}

/** Stands in for WidgetKit behind the real bridge. widgetHost.android.ts has the same interface. */
export function createWidgetHost() {
    const widgets = {};
    const widgetBackup = { excludePreferencesFromBackup: jest.fn(async () => {}) };
    requireNativeModule.mockReturnValue(widgetBackup);
    createWidget.mockImplementation((name, layoutSource) => {
        widgets[name] = { layoutSource, timeline: [] };
        return { updateTimeline: (timeline) => (widgets[name].timeline = timeline) };
    });

    return {
        widgetBackup,
        widgetBridge: createIosWidgetBridge(),
        // WidgetKit selects the timeline entry at render time and needs no update from the app.
        async runPeriodicUpdate() {},
        renderWidget(name, { colorScheme = "light", widgetRenderingMode = "fullColor" } = {}) {
            const { layoutSource, timeline } = widgets[name];
            const entry = timeline.findLast(({ date }) => date.getTime() <= Date.now());
            const layout = runInNewContext(`(${layoutSource})`, EXTENSION_GLOBALS);
            const nodes = listNodes(
                layout(entry?.props ?? {}, { colorScheme, widgetRenderingMode }),
            );
            return {
                texts: nodes.filter(({ type }) => type === "Text").map((node) => node.children),
                barWidths: nodes
                    .filter(({ type }) => type === "Capsule" || type === "RoundedRectangle")
                    .map((node) => findModifier(node, "frame").width),
                opacities: nodes.flatMap((node) => findModifier(node, "opacity")?.value ?? []),
                hasFilledChip: nodes.some((node) => findModifier(node, "background")),
                backgroundColor: findModifier(nodes[0], "containerBackground").style.color,
                url: findModifier(nodes[0], "widgetURL")?.url,
            };
        },
    };
}
