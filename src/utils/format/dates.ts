import { millisecondsInMinute } from "date-fns/constants";
import { isSameYear } from "date-fns/isSameYear";

import type { Region } from "@/src/types/settings.types";
import type { Granularity, Period } from "@/src/types/time.types";

const DATE_STYLES = {
    weekday: { weekday: "short" },
    dayMonth: { day: "numeric", month: "short" },
    dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
    weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
    fullDate: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
    month: { month: "short" },
    monthYear: { month: "long", year: "numeric" },
    year: { year: "numeric" },
    time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type DateFormatter = (timeMs: number, style: DateStyle) => string;

export function createDateFormatter({ locale, uses24HourClock }: Region): DateFormatter {
    const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
    const hourCycle = uses24HourClock ? "h23" : "h12";

    // A cached format keeps its time zone. Formatting local time as UTC follows a travelling phone.
    return (timeMs, style) => {
        const format = (formats[style] ??= new Intl.DateTimeFormat(locale, {
            ...DATE_STYLES[style],
            ...(uses24HourClock === null ? {} : { hourCycle }),
            calendar: "gregory",
            timeZone: "UTC",
        }));
        return format.format(timeMs - new Date(timeMs).getTimezoneOffset() * millisecondsInMinute);
    };
}

const TITLE_STYLES: Record<Exclude<Granularity, "week">, DateStyle> = {
    day: "fullDate",
    month: "monthYear",
    year: "year",
};

/** "30 Nov – 6 Dec 2026", "December 2026" */
export function formatPeriodTitle(
    { granularity, startMs, endMs }: Period,
    formatDate: DateFormatter,
): string {
    if (granularity !== "week") return formatDate(startMs, TITLE_STYLES[granularity]);
    const lastMs = endMs - 1;
    const startStyle = isSameYear(startMs, lastMs) ? "dayMonth" : "dayMonthYear";
    // Non-breaking spaces let a long title wrap only at the dash.
    return [formatDate(startMs, startStyle), formatDate(lastMs, "dayMonthYear")]
        .map((date) => date.replaceAll(" ", "\u00A0"))
        .join(" – ");
}
