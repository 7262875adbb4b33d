export function SvgMapRenderer(): null {
  return null;
}
