export type TileSource = Record<string, never>;
