import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { StatusTile } from "@/src/features/components/runs/StatusTile";
import { Touchable } from "@/src/features/components/Touchable";
import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useDateFormatter } from "@/src/hooks/useSystem";
import { RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import { STATUS_LABELS } from "@/src/utils/format/labels";
import type { GridDay } from "@/src/utils/periods/monthGrid";

export function CalendarDay({ day, status, isToday, isFuture }: GridDay): ReactElement {
    const colors = useColors();
    const navigation = useAppNavigation();
    const formatDate = useDateFormatter();
    const labelParts = [
        isToday && "Today",
        formatDate(day.startMs, "weekdayDayMonth"),
        !isFuture && STATUS_LABELS[status],
    ];
    return (
        <Touchable
            aria-label={labelParts.filter(Boolean).join(", ")}
            disabled={isFuture}
            onPress={() => navigation.navigate("PeriodDetail", { period: day })}
            style={[styles.day, isToday && { borderColor: colors.accentText }]}
        >
            <StatusTile
                status={status}
                dayOfMonth={new Date(day.startMs).getDate()}
                isMuted={isFuture}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    day: { padding: 1, borderWidth: 2, borderColor: "transparent", borderRadius: RADII.control },
});
