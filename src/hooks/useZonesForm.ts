import { useState } from "react";

import { useRunLog } from "@/src/hooks/useRunLog";
import type { RunLog } from "@/src/types/runs.types";
import type { ZoneThresholds } from "@/src/types/zones.types";
import { findLatestEntry } from "@/src/utils/runs/runQueries";
import { getZoneThresholds } from "@/src/utils/zones/zoneBounds";
import {
    deriveThresholds,
    parseMaxHeartRate,
    parseThresholds,
} from "@/src/utils/zones/zoneThresholdInput";

type Field = { value: string; error: string | null; onChange(text: string): void };

type ZonesForm = {
    maxHeartRateField: Field;
    /** One field for each of Zones 2 to 5. */
    thresholdFields: Field[];
    isPrefilledFromRun: boolean;
    isDirty: boolean;
    /** Reveals field errors. Returns `null` while there is one. */
    submitForm(): ZoneThresholds | null;
};

function findRecordedThresholds(runLog: RunLog): ZoneThresholds | null {
    const entry = findLatestEntry(runLog, ({ run }) => run.zoneBoundsBpm !== null);
    return entry?.run.zoneBoundsBpm ? getZoneThresholds(entry.run.zoneBoundsBpm) : null;
}

/** Starts from `savedThresholds`, or else from the newest run with recorded bounds. */
export function useZonesForm(savedThresholds: ZoneThresholds | null): ZonesForm {
    const runLog = useRunLog();
    const [initialThresholds] = useState(() => savedThresholds ?? findRecordedThresholds(runLog));
    const initialTexts = initialThresholds?.map(String) ?? ["", "", "", ""];

    const [maxText, setMaxText] = useState("");
    const [texts, setTexts] = useState(initialTexts);
    const [isSubmitted, setIsSubmitted] = useState(false);

    // The maximum is optional once a zone is filled in. While it is invalid, only its error shows.
    const isMaxInUse = maxText.trim() !== "" || texts.every((text) => text === "");
    const maxError = isMaxInUse ? parseMaxHeartRate(maxText).error : null;
    const { thresholds, errors } = parseThresholds(texts);

    return {
        maxHeartRateField: {
            value: maxText,
            error: isSubmitted ? maxError : null,
            onChange(text) {
                setMaxText(text);
                const { bpm } = parseMaxHeartRate(text);
                if (bpm !== null) setTexts(deriveThresholds(bpm).map(String));
            },
        },
        thresholdFields: texts.map((value, fieldIndex) => ({
            value,
            error: isSubmitted && !maxError ? errors[fieldIndex] : null,
            onChange: (text) =>
                setTexts(texts.map((current, index) => (index === fieldIndex ? text : current))),
        })),
        isPrefilledFromRun: !savedThresholds && Boolean(initialThresholds),
        isDirty: maxText !== "" || texts.some((text, index) => text !== initialTexts[index]),
        submitForm() {
            setIsSubmitted(true);
            return maxError ? null : thresholds;
        },
    };
}
