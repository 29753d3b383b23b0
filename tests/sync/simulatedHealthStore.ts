import {
    buildRecording,
    DAY_MS,
    MINUTE_MS,
    NOW_MS,
    ZONE_BOUNDS_BPM,
} from "@/tests/support/builders";

/** The commands of the model test that change the health store. An index selects a recording. */
export function createHealthStoreCommands(healthData) {
    const { recordings } = healthData;
    let nextId = 0;

    function addRecording(startMs, { deliveredPct, ...options }) {
        const { workout, listSamples } = buildRecording(startMs, {
            id: `id-${nextId++}`,
            intervalSec: 10,
            ...options,
        });
        const recording = {
            workout,
            deliveredPct,
            listSamples: () =>
                listSamples().slice(0, (listSamples().length * recording.deliveredPct) / 100),
        };
        recordings.push(recording);
    }

    return {
        addRun(ageDays, zoneMinutes, hasBounds, deliveredPct) {
            const zoneBoundsBpm = hasBounds ? ZONE_BOUNDS_BPM : null;
            addRecording(NOW_MS - ageDays * DAY_MS, { zoneMinutes, zoneBoundsBpm, deliveredPct });
        },
        addOverlappingRun(index, offsetMinutes, zoneMinutes) {
            const original = recordings[index % recordings.length];
            if (!original) return;
            const startMs = original.workout.startMs + offsetMinutes * MINUTE_MS;
            addRecording(startMs, {
                zoneMinutes,
                sourceId: "com.example.phone",
                deliveredPct: 100,
            });
        },
        setDeliveredHeartRate(index, deliveredPct) {
            const recording = recordings[index % recordings.length];
            if (recording) recording.deliveredPct = deliveredPct;
        },
        deleteRun(index) {
            recordings.splice(index % recordings.length, 1);
        },
        setAccess(status, isHistoryLimited) {
            const limitMs = NOW_MS - 75 * DAY_MS;
            healthData.status = status;
            healthData.historyLimitsMs = isHistoryLimited
                ? { workout: limitMs, heartRate: limitMs }
                : {};
        },
    };
}
