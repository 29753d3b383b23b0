import { createDateFormatter, formatPeriodTitle } from "@/src/utils/format/dates";
import { getPeriod } from "@/src/utils/periods/periods";
import { parseTime } from "@/tests/support/builders";

function normalizeSpaces(text) {
    return text.replace(/\s/g, " ");
}

test.each([
    ["2026-12-02", "week", "en-GB", "30 Nov – 6 Dec 2026"],
    ["2026-12-30", "week", "en-GB", "28 Dec 2026 – 3 Jan 2027"],
    ["2026-12-02", "week", "en-US", "Nov 30 – Dec 6, 2026"],
    ["2026-12-16", "week", "en-GB", "14 – 20 Dec 2026"],
    ["2026-12-16", "week", "en-US", "Dec 14 – Dec 20, 2026"],
    ["2026-12-02", "month", "de-DE", "Dezember 2026"],
    ["2027-01-01", "year", "en-GB", "2027"],
])("the title of %s by %s in %s is %s", (date, granularity, locale, expected) => {
    const formatDate = createDateFormatter({ locale, uses24HourClock: null });
    const period = getPeriod(parseTime(date), granularity, "mon");
    expect(normalizeSpaces(formatPeriodTitle(period, formatDate))).toBe(expected);
});

test.each([
    ["2026-07-01T00:30", true, "00:30"],
    ["2026-12-01T18:05", true, "18:05"],
    ["2026-12-01T12:05", false, "12:05 PM"],
])("the local time %s with uses24HourClock %s is %s", (time, uses24HourClock, expected) => {
    const formatDate = createDateFormatter({ locale: "en-US", uses24HourClock });
    expect(normalizeSpaces(formatDate(parseTime(time), "time"))).toBe(expected);
});
