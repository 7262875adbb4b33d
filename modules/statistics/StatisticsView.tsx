type Props = { onOpenFlight(flightId: string): void };

export function StatisticsView(_props: Props): null {
  return null;
}
