export const HALO_WIDTH = 3;

const NARROW_CHARACTERS = /[ .,:I1il-]/g;
const WIDE_CHARACTERS = /[MW]/g;

/** Returns the width of a `HaloText` in points. SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(NARROW_CHARACTERS)?.length ?? 0;
  const wideCount = text.match(WIDE_CHARACTERS)?.length ?? 0;
  const widthEm = text.length * 0.72 - narrowCount * 0.27 + wideCount * 0.32;
  return Math.ceil(widthEm * fontSize + HALO_WIDTH);
}
