import type { PropsWithChildren, ReactNode } from 'react';

export function ApproachProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
