import { millisecondsInHour } from "date-fns/constants";

import {
    type Color,
    type ColorPalette,
    DARK_COLORS,
    getToneColors,
    LIGHT_COLORS,
    ZONE_COLORS,
} from "@/src/theme/colors";
import type { WidgetSnapshot } from "@/src/types/widgets.types";
import { computePyramidGeometry } from "@/src/utils/charts/pyramidGeometry";
import { formatZoneAbbreviation, VERDICT_LABELS } from "@/src/utils/format/labels";
import { formatZoneShare } from "@/src/utils/format/shares";
import { BALANCE_URL } from "@/src/utils/links/deepLinks";
import { IDEAL_ZONE_PCT } from "@/src/utils/zones/idealShapes";
import { getVerdictTone } from "@/src/utils/zones/verdict";
import { DESCENDING_ZONE_INDEXES } from "@/src/utils/zones/zoneValues";

/** Must equal the widget names in app.config.ts. */
export const WIDGET_NAMES = ["DaysRun", "WeekShape"] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

const MAX_SNAPSHOT_AGE_MS = 48 * millisecondsInHour;

// An iOS layout cannot read its size. These widths fit the smallest widgets on both platforms.
const PROGRESS_TRACK_WIDTH = 96;
const PYRAMID_WIDTH = 160;
const PYRAMID_ROW_HEIGHT = 16;

type MessageBody = { kind: "message"; message: string };

type MonthBody = {
    kind: "month";
    count: string;
    caption: string;
    footnote: string;
    trackWidth: number;
    fillWidth: number;
};

type WeekBody = {
    kind: "week";
    title: string;
    verdict: { label: string; fill: Color; text: Color };
    rows: { label: string; share: string; barWidth: number; color: Color }[];
    rowHeight: number;
};

type WidgetBody = (MessageBody | MonthBody | WeekBody) & { spokenLabel: string };

/** Holds no `null`, because iOS stores it as a property list. */
export type WidgetView = WidgetBody & { url: string; colors: ColorPalette };

export type WidgetContent = { light: WidgetView; dark: WidgetView };

function buildMonthBody({ monthDaysRun, monthDays }: WidgetSnapshot): WidgetBody {
    const caption = monthDaysRun === 1 ? "day run" : "days run";
    const footnote = `of ${monthDays} this month`;
    return {
        kind: "month",
        count: String(monthDaysRun),
        caption,
        footnote,
        trackWidth: PROGRESS_TRACK_WIDTH,
        fillWidth: (PROGRESS_TRACK_WIDTH * monthDaysRun) / monthDays,
        spokenLabel: `${monthDaysRun} ${caption} ${footnote}`,
    };
}

function buildWeekBody(
    { weekZonePct, weekVerdict, targetModel }: WidgetSnapshot,
    colors: ColorPalette,
): WidgetBody {
    const { barWidths } = computePyramidGeometry(
        weekZonePct,
        IDEAL_ZONE_PCT[targetModel],
        PYRAMID_WIDTH,
        PYRAMID_ROW_HEIGHT,
    );
    const rows = DESCENDING_ZONE_INDEXES.map((zoneIndex) => ({
        label: formatZoneAbbreviation(zoneIndex),
        share: formatZoneShare(weekZonePct, zoneIndex, 0),
        barWidth: barWidths[zoneIndex],
        color: ZONE_COLORS[zoneIndex],
    }));
    const tone = getVerdictTone(weekVerdict, targetModel);
    const label = VERDICT_LABELS[weekVerdict];
    const title = "This week";
    return {
        kind: "week",
        title,
        verdict: {
            label: tone === "success" ? `✓ ${label}` : label,
            ...getToneColors(tone, colors),
        },
        rows,
        rowHeight: PYRAMID_ROW_HEIGHT,
        spokenLabel: [title, label, ...rows.map((row) => `${row.label} ${row.share}`)].join(", "),
    };
}

function buildMessageBody(message: string): WidgetBody {
    return { kind: "message", message, spokenLabel: message };
}

/** Returns the first time at which the widget no longer shows the figures of `snapshot`. */
export function getExpiryMs(name: WidgetName, snapshot: WidgetSnapshot): number {
    const periodEndMs = name === "DaysRun" ? snapshot.monthEndMs : snapshot.weekEndMs;
    // `listedAtMs` is later than `writtenAtMs` after the clock is set back.
    const listedAtMs = Math.min(snapshot.listedAtMs ?? 0, snapshot.writtenAtMs);
    return Math.min(periodEndMs, listedAtMs + MAX_SNAPSHOT_AGE_MS + 1);
}

export function getWidgetContent(
    name: WidgetName,
    snapshot: WidgetSnapshot | null,
    nowMs: number,
): WidgetContent {
    function buildBody(colors: ColorPalette): WidgetBody {
        if (snapshot?.requiredSetup === "connect") {
            return buildMessageBody("Open the app to connect health data");
        }
        if (!snapshot || nowMs >= getExpiryMs(name, snapshot)) {
            return buildMessageBody("Open the app to update");
        }
        if (name === "DaysRun") return buildMonthBody(snapshot);
        return snapshot.requiredSetup === "zones"
            ? buildMessageBody("Open the app to set your zones")
            : buildWeekBody(snapshot, colors);
    }

    return {
        light: { ...buildBody(LIGHT_COLORS), url: BALANCE_URL, colors: LIGHT_COLORS },
        dark: { ...buildBody(DARK_COLORS), url: BALANCE_URL, colors: DARK_COLORS },
    };
}
