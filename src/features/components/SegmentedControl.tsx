import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/src/features/components/AppText";
import { Touchable } from "@/src/features/components/Touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/src/theme/tokens";
import { useColors } from "@/src/theme/useColors";

type Props<Value extends string> = {
    name: string;
    options: readonly Value[];
    labels: Record<Value, string>;
    value: Value;
    onChange(value: Value): void;
};

export function SegmentedControl<Value extends string>({
    name,
    options,
    labels,
    value,
    onChange,
}: Props<Value>): ReactElement {
    const colors = useColors();
    return (
        <View
            role="radiogroup"
            aria-label={name}
            style={[styles.track, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
            {options.map((option) => (
                <Touchable
                    key={option}
                    role="radio"
                    aria-checked={option === value}
                    onPress={() => onChange(option)}
                    style={[
                        styles.segment,
                        option === value && { backgroundColor: colors.accentFill },
                    ]}
                >
                    <AppText
                        variant="label"
                        color={option === value ? "inverseText" : "text"}
                        align="center"
                    >
                        {labels[option]}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: "row",
        flexWrap: "wrap",
        padding: 2,
        borderWidth: 1,
        borderRadius: RADII.track,
    },
    segment: {
        flexGrow: 1,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: "center",
        paddingHorizontal: 4,
        borderRadius: RADII.control,
    },
});
