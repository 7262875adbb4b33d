import type { PropsWithChildren, ReactNode } from 'react';

export function LogbookProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
