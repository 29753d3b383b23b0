import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useAppNavigation } from "@/src/hooks/useAppNavigation";
import { useSystemActions } from "@/src/hooks/useSystem";
import type { Confirmation } from "@/src/types/dependencies.types";

const DISCARD_CONFIRMATION: Confirmation = {
    title: "Discard your changes?",
    message: "What you typed hasn’t been saved.",
    confirmLabel: "Discard",
};

/** Asks before the screen closes while `isDirty`. Returns a function that closes it without asking. */
export function useDiscardConfirmation(isDirty: boolean): () => void {
    const navigation = useAppNavigation();
    const { confirmAction } = useSystemActions();
    const isSavedRef = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        if (isSavedRef.current || (await confirmAction(DISCARD_CONFIRMATION))) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isSavedRef.current = true;
        navigation.goBack();
    };
}
