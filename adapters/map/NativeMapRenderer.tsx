export function NativeMapRenderer(): null {
  return null;
}
