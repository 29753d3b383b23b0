import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CalendarDay } from "@/src/features/calendar/components/CalendarDay";
import { AppText } from "@/src/features/components/AppText";
import { Card } from "@/src/features/components/Card";
import { useDateFormatter } from "@/src/hooks/useSystem";
import type { GridDay } from "@/src/utils/periods/monthGrid";

export function MonthGridSection({ weeks }: { weeks: GridDay[][] }): ReactElement {
    const formatDate = useDateFormatter();
    return (
        <Card style={styles.card}>
            <View aria-hidden style={[styles.week, styles.weekdays]}>
                {weeks[0].map(({ day }) => (
                    <AppText
                        key={day.startMs}
                        variant="captionStrong"
                        color="secondaryText"
                        align="center"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        maxFontSizeMultiplier={1.4}
                        style={styles.column}
                    >
                        {formatDate(day.startMs, "weekday")}
                    </AppText>
                ))}
            </View>
            {weeks.map((week) => (
                <View key={week[0].day.startMs} style={styles.week}>
                    {week.map((gridDay) => (
                        <View key={gridDay.day.startMs} style={styles.column}>
                            {gridDay.isInMonth && <CalendarDay {...gridDay} />}
                        </View>
                    ))}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 6 },
    weekdays: { paddingVertical: 8 },
    week: { flexDirection: "row" },
    column: { flex: 1 },
});
