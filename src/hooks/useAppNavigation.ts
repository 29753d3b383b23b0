import { type NavigationProp, useNavigation } from "@react-navigation/native";

import type { RootStackParams } from "@/src/types/navigation.types";

export function useAppNavigation(): NavigationProp<RootStackParams> {
    return useNavigation();
}
