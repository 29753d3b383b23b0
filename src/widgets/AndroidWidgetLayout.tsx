import type { ReactElement } from "react";
import { FlexWidget, TextWidget, type TextWidgetStyle } from "react-native-android-widget";

import type { Color } from "@/src/theme/colors";
import type { WidgetView } from "@/src/widgets/widgetContent";

// The library calls these functions outside React, so they cannot use hooks or fragments.

// Rows have fixed heights, so text does not follow the system font scale.
function renderText(
    text: string,
    fontSize: number,
    color: Color,
    style?: TextWidgetStyle,
): ReactElement {
    return (
        <TextWidget
            text={text}
            allowFontScaling={false}
            style={{ fontSize, color, fontWeight: "700", ...style }}
        />
    );
}

function renderMonth(view: Extract<WidgetView, { kind: "month" }>): ReactElement {
    const { colors } = view;
    const barStyle = { height: 8, borderRadius: 4 };
    return (
        <FlexWidget style={{ flexGap: 4 }}>
            {renderText(view.count, 32, colors.text, { fontWeight: "800" })}
            {renderText(view.caption, 14, colors.text)}
            <FlexWidget
                style={{ ...barStyle, width: view.trackWidth, backgroundColor: colors.mutedFill }}
            >
                <FlexWidget
                    style={{
                        ...barStyle,
                        width: view.fillWidth,
                        backgroundColor: colors.accentText,
                    }}
                />
            </FlexWidget>
            {renderText(view.footnote, 12, colors.secondaryText, { fontWeight: "500" })}
        </FlexWidget>
    );
}

function renderWeek(view: Extract<WidgetView, { kind: "week" }>): ReactElement {
    const { colors, verdict } = view;
    const rowStyle = {
        width: "match_parent",
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
    } as const;
    return (
        <FlexWidget style={{ width: "match_parent" }}>
            <FlexWidget style={{ ...rowStyle, marginBottom: 6 }}>
                {renderText(view.title, 15, colors.text, { fontWeight: "800" })}
                {renderText(verdict.label, 13, verdict.text, {
                    backgroundColor: verdict.fill,
                    borderRadius: 12,
                    paddingHorizontal: 10,
                    paddingVertical: 3,
                })}
            </FlexWidget>
            {view.rows.map((row) => (
                <FlexWidget key={row.label} style={{ ...rowStyle, height: view.rowHeight }}>
                    {renderText(row.label, 11, colors.secondaryText, { width: 33 })}
                    <FlexWidget
                        style={{
                            width: row.barWidth,
                            height: view.rowHeight - 3,
                            borderRadius: 3,
                            backgroundColor: row.color,
                        }}
                    />
                    {renderText(row.share, 11, colors.text, { width: 33, textAlign: "right" })}
                </FlexWidget>
            ))}
        </FlexWidget>
    );
}

function renderBody(view: WidgetView): ReactElement {
    if (view.kind === "month") return renderMonth(view);
    if (view.kind === "week") return renderWeek(view);
    return renderText(view.message, 14, view.colors.text, { textAlign: "center" });
}

export function AndroidWidgetLayout({ view }: { view: WidgetView }): ReactElement {
    return (
        <FlexWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: view.url }}
            accessibilityLabel={view.spokenLabel}
            style={{
                width: "match_parent",
                height: "match_parent",
                alignItems: "center",
                justifyContent: "center",
                paddingHorizontal: 12,
                borderRadius: 18,
                backgroundColor: view.colors.card,
            }}
        >
            {renderBody(view)}
        </FlexWidget>
    );
}
