import type { PropsWithChildren, ReactNode } from 'react';

export function WeatherProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
