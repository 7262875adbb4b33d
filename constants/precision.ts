/** A logged altitude is shown to this multiple of its unit. GPS altitude is no more accurate. */
export const LOGGED_ALTITUDE_STEP = 10;
