export function PendingTransfers(): null {
  return null;
}
