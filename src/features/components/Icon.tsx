import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import type { ColorPalette } from "@/src/theme/colors";
import { useColors } from "@/src/theme/useColors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; color?: keyof ColorPalette; size?: number };

export function Icon({ name, color = "text", size = 22 }: Props): ReactElement {
    return (
        <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />
    );
}
