// Thresholds that several steps of the analysis share. All speeds are ground speeds.

export const TAKEOFF_SPEED_KT = 40;
export const TAKEOFF_SPEED_DURATION_MS = 5_000;

export const LANDING_SPEED_KT = 30;
export const LANDING_SPEED_DURATION_MS = 10_000;

/** A touch-and-go into a strong wind can stay under `LANDING_SPEED_KT`, but not under this. */
export const FULL_STOP_SPEED_KT = 15;

export const MOVEMENT_SPEED_KT = 3;

/** More than GPS altitude wanders on the ground within a few minutes. */
export const MIN_CLIMB_FT = 200;

/** The largest altitude error on the ground: ellipsoid height, pressure altitude or filter lag. */
export const MAX_ALTITUDE_ERROR_FT = 600;

/** A longer step between two points is a gap: the path and the speed within it are unknown. */
export const MAX_STEP_MS = 30_000;

/** Up to this many points next to a jump in position or altitude are outliers; more are real. */
export const MAX_OUTLIER_COUNT = 5;

export const MIN_PARKED_DURATION_MS = 600_000;
