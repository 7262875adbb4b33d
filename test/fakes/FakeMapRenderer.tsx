export function FakeMapRenderer(): null {
  return null;
}
