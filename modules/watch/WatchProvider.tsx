import type { PropsWithChildren, ReactNode } from 'react';

export function WatchProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
