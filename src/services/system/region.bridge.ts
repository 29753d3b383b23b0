import { getCalendars, getLocales, Weekday } from "expo-localization";

import type { Region } from "@/src/types/settings.types";

export function readRegion(): Region {
    const [{ languageTag, measurementSystem }] = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
        locale: languageTag,
        uses24HourClock: uses24hourClock,
        weekStart: firstWeekday === Weekday.SUNDAY ? "sun" : "mon",
        distanceUnit: measurementSystem === "us" || measurementSystem === "uk" ? "mi" : "km",
    };
}
