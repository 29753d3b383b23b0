import { millisecondsInMinute } from "date-fns/constants";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";

import type { Region } from "@/src/types/settings.types";
import type { Granularity, Period } from "@/src/types/time.types";

const DATE_STYLES = {
    weekday: { weekday: "short" },
    weekdayInitial: { weekday: "narrow" },
    day: { day: "numeric" },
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

/** Non-breaking spaces let a long range wrap only at the dash. */
function joinRange(firstText: string, lastText: string): string {
    return [...new Set([firstText, lastText])]
        .map((text) => text.replaceAll(" ", "\u00A0"))
        .join(" – ");
}

/** Leaves out of the first date what the last one repeats. */
function getRangeStartStyle(firstMs: number, lastMs: number, formatDate: DateFormatter): DateStyle {
    if (!isSameYear(firstMs, lastMs)) return "dayMonthYear";
    const isDayFirst = formatDate(lastMs, "dayMonthYear").startsWith(
        `${formatDate(lastMs, "day")} `,
    );
    return isDayFirst && isSameMonth(firstMs, lastMs) ? "day" : "dayMonth";
}

/** Names one or more consecutive periods: "14 – 20 Dec 2026", "2024 – 2026". */
export function formatPeriodRange(
    { granularity, startMs }: Period,
    { endMs }: Period,
    formatDate: DateFormatter,
): string {
    const lastMs = endMs - 1;
    if (granularity === "month" || granularity === "year") {
        const style = TITLE_STYLES[granularity];
        return joinRange(formatDate(startMs, style), formatDate(lastMs, style));
    }
    return joinRange(
        formatDate(startMs, getRangeStartStyle(startMs, lastMs, formatDate)),
        formatDate(lastMs, "dayMonthYear"),
    );
}

/** "30 Nov – 6 Dec 2026", "December 2026" */
export function formatPeriodTitle(period: Period, formatDate: DateFormatter): string {
    return period.granularity === "week"
        ? formatPeriodRange(period, period, formatDate)
        : formatDate(period.startMs, TITLE_STYLES[period.granularity]);
}
