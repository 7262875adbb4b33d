import type { PropsWithChildren, ReactNode } from 'react';

export function MapLayersProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
