import type { PropsWithChildren, ReactNode } from 'react';

export function FlightComputerProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
