import type { HealthAccessStatus } from "@/src/types/health.types";
import type { SyncFailure } from "@/src/types/sync.types";

type StatusMessage = { title: string; message: string };

/** iOS lets an app open only its own page in Settings, which has no Health switches. */
export const IOS_PERMISSION_STEPS =
    "“Open settings” shows this app’s page. Go back from there to Settings, open Privacy & Security › Health › Mostly Easy";

export const MISSING_HEART_RATE_HINT =
    "If your watch recorded heart rate, let its app share it, then use “Re-import all runs” in Settings.";

export const ACCESS_MESSAGES: Record<Exclude<HealthAccessStatus, "granted">, StatusMessage> = {
    denied: {
        title: "No access to your health data",
        message:
            "To bring in your runs, allow Mostly Easy to read Exercise and Heart rate in Health Connect.",
    },
    unknown: {
        title: "Can’t see your health data",
        message: `Either access is off, or Health has no workouts with heart rate yet. ${IOS_PERMISSION_STEPS} and turn on Workouts and Heart Rate.`,
    },
    unavailable: {
        title: "Health data isn’t available",
        message:
            "This phone has no health store, or it needs an update before your runs can be read.",
    },
};

export const FAILURE_MESSAGES: Record<Exclude<SyncFailure, "runReadFailed">, StatusMessage> = {
    readFailed: {
        title: "Couldn’t finish syncing",
        message: "Some of your health data couldn’t be read. Nothing was lost.",
    },
    quotaExceeded: {
        title: "Import paused",
        message:
            "Health Connect limits how much an app can read at once. Retry later to continue where it stopped.",
    },
    deviceLocked: {
        title: "Import paused",
        message:
            "Health data can’t be read while your phone is locked. Retry to continue where it stopped.",
    },
    storageFailed: {
        title: "Couldn’t save your runs",
        message: "Your phone may be out of space. Free some up, then retry.",
    },
};
