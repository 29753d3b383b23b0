import type {
    AuthorizationRequestStatus,
    WorkoutActivityType,
    WorkoutEventType,
} from "@kingstinct/react-native-healthkit";

export const WORKOUT_TYPE = "HKWorkoutTypeIdentifier";
export const HEART_RATE_TYPE = "HKQuantityTypeIdentifierHeartRate";
export const DISTANCE_TYPE = "HKQuantityTypeIdentifierDistanceWalkingRunning";
export const BPM_UNIT = "count/min";

// Loading the library creates native objects, so the enum values are restated and type-checked.
export const REQUEST_UNNECESSARY: AuthorizationRequestStatus.unnecessary = 2;
export const RUNNING_ACTIVITY: WorkoutActivityType.running = 37;
export const MULTISPORT_ACTIVITY: WorkoutActivityType.swimBikeRun = 82;
export const PAUSE_EVENT: WorkoutEventType.pause = 1;
export const RESUME_EVENT: WorkoutEventType.resume = 2;
