import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

type Subscribe = (listener: () => void) => () => void;

/**
 * Reads an external value. Inside a screen that is not focused it ignores changes and catches up on
 * focus, because navigators keep hidden screens mounted.
 */
export function useFocusedSubscription<Value>(subscribe: Subscribe, getValue: () => Value): Value {
    const navigation = useContext(NavigationContext);
    const subscribeWhileFocused = useCallback<Subscribe>(
        (listener) => {
            if (!navigation) return subscribe(listener);
            const removeStoreListener = subscribe(() => {
                if (navigation.isFocused()) listener();
            });
            const removeFocusListener = navigation.addListener("focus", listener);
            return () => {
                removeStoreListener();
                removeFocusListener();
            };
        },
        [navigation, subscribe],
    );
    return useSyncExternalStore(subscribeWhileFocused, getValue);
}
