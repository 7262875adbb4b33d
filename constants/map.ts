export const MIN_MAP_ZOOM = 3;
export const MAX_MAP_ZOOM = 17;

/** The edge of a tile, and of the whole world at zoom 0, in points. */
export const TILE_SIZE = 256;

/** The lengths of a dash and of the gap after it, in points. */
export const DASH_PATTERN = [7, 5];

export const CAMERA_ANIMATION_MS = 300;

/** The OpenStreetMap tile policy asks for at least seven days. */
export const TILE_MAX_AGE_DAYS = 14;
