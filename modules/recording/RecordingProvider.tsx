import type { PropsWithChildren, ReactNode } from 'react';

export function RecordingProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
