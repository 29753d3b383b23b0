import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { CHARACTER_COLORS, getToneColors } from "@/src/theme/colors";
import { RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";
import type { RunEntry } from "@/src/types/runs.types";
import { STATUS_LABELS } from "@/src/utils/format/labels";
import { getEntryStatus } from "@/src/utils/runs/dayStatus";
import { isCounted } from "@/src/utils/runs/runQueries";

type Props = { entry: RunEntry; size: "small" | "large" };

/** The character of a run, or the reason that it does not count. */
export function StatusChip({ entry, size }: Props): ReactElement {
    const colors = useColors();
    const { fill, text } = isCounted(entry)
        ? CHARACTER_COLORS[entry.run.character]
        : getToneColors("neutral", colors);
    return (
        <View style={[styles[size], { backgroundColor: fill }]}>
            <AppText variant={size === "small" ? "captionStrong" : "label"} style={{ color: text }}>
                {STATUS_LABELS[getEntryStatus(entry)]}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    small: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: RADII.full },
    large: { paddingHorizontal: 13, paddingVertical: 7, borderRadius: RADII.full },
});
