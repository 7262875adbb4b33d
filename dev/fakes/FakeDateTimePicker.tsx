export function FakeDateTimePicker(): null {
  return null;
}
