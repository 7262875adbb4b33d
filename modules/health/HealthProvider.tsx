import type { PropsWithChildren, ReactNode } from 'react';

export function HealthProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
