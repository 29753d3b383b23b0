import { Capsule, HStack, RoundedRectangle, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
    accessibilityElement,
    accessibilityLabel,
    background,
    containerBackground,
    cornerRadius,
    font,
    foregroundStyle,
    frame,
    opacity,
    padding,
    widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ComponentProps, ReactElement } from "react";

import type { WidgetContent, WidgetView } from "@/src/widgets/widgetContent";

type Modifiers = NonNullable<ComponentProps<typeof Text>["modifiers"]>;

/**
 * The widget extension evaluates the source text of this function. It can use only its parameters,
 * its inner functions and the @expo/ui imports: any other module-level name throws there.
 */
export function IosWidgetLayout(
    content: Partial<WidgetContent>,
    environment: WidgetEnvironment,
): ReactElement {
    "widget";

    // A tinted Home Screen replaces every colour with one, and keeps only opacity.
    const isTinted = (environment.widgetRenderingMode ?? "fullColor") !== "fullColor";

    function styleText(
        size: number,
        weight: "medium" | "bold" | "heavy",
        color: string,
    ): Modifiers {
        return [font({ size, weight }), foregroundStyle(color)];
    }

    function renderMonth(view: Extract<WidgetView, { kind: "month" }>): ReactElement {
        const { colors } = view;
        return (
            <VStack alignment="leading" spacing={5}>
                <Text modifiers={styleText(40, "heavy", colors.text)}>{view.count}</Text>
                <Text modifiers={styleText(14, "bold", colors.text)}>{view.caption}</Text>
                <ZStack alignment="leading">
                    <Capsule
                        modifiers={[
                            frame({ width: view.trackWidth, height: 8 }),
                            foregroundStyle(colors.mutedFill),
                            opacity(isTinted ? 0.3 : 1),
                        ]}
                    />
                    <Capsule
                        modifiers={[
                            frame({ width: view.fillWidth, height: 8 }),
                            foregroundStyle(colors.accentText),
                        ]}
                    />
                </ZStack>
                <Text modifiers={styleText(12, "medium", colors.secondaryText)}>
                    {view.footnote}
                </Text>
            </VStack>
        );
    }

    function renderWeek(view: Extract<WidgetView, { kind: "week" }>): ReactElement {
        const { colors, verdict } = view;
        const chipModifiers = isTinted
            ? []
            : [
                  padding({ horizontal: 10, vertical: 4 }),
                  background(verdict.fill),
                  cornerRadius(12),
              ];
        const labelModifiers = styleText(11, "bold", colors.secondaryText).concat(
            frame({ width: 40, alignment: "leading" }),
        );
        const shareModifiers = styleText(11, "bold", colors.text).concat(
            frame({ width: 40, alignment: "trailing" }),
        );
        return (
            <VStack spacing={0}>
                <HStack modifiers={[padding({ bottom: 6 })]}>
                    <Text modifiers={styleText(15, "heavy", colors.text)}>{view.title}</Text>
                    <Spacer />
                    <HStack modifiers={chipModifiers}>
                        <Text modifiers={styleText(13, "bold", verdict.text)}>{verdict.label}</Text>
                    </HStack>
                </HStack>
                {view.rows.map((row) => (
                    <HStack key={row.label} modifiers={[frame({ height: view.rowHeight })]}>
                        <Text modifiers={labelModifiers}>{row.label}</Text>
                        <Spacer />
                        <RoundedRectangle
                            cornerRadius={3}
                            modifiers={[
                                frame({ width: row.barWidth, height: view.rowHeight - 3 }),
                                foregroundStyle(row.color),
                            ]}
                        />
                        <Spacer />
                        <Text modifiers={shareModifiers}>{row.share}</Text>
                    </HStack>
                ))}
            </VStack>
        );
    }

    function renderBody(view: WidgetView): ReactElement {
        if (view.kind === "month") return renderMonth(view);
        if (view.kind === "week") return renderWeek(view);
        return <Text modifiers={styleText(14, "bold", view.colors.text)}>{view.message}</Text>;
    }

    const view = content[environment.colorScheme ?? "light"];
    // The placeholder entry of WidgetKit has empty props.
    if (!view) {
        return (
            <Text modifiers={[containerBackground("clear", "widget")]}>Open the app to update</Text>
        );
    }
    return (
        <VStack
            modifiers={[
                accessibilityElement("ignore"),
                accessibilityLabel(view.spokenLabel),
                containerBackground(view.colors.card, "widget"),
                widgetURL(view.url),
            ]}
        >
            {renderBody(view)}
        </VStack>
    );
}
