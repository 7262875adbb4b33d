export const FIX_TIMEOUT_MS = 10_000;
export const GUIDANCE_FIX_TIMEOUT_MS = 3_000;
export const MAX_HORIZONTAL_ACCURACY_M = 100;

/** Below this ground speed the GPS track is noise, and the compass supplies the heading. */
export const MIN_TRACK_SPEED_KT = 5;

export const MAX_IMPORT_FILE_MB = 50;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MB * 1024 * 1024;
