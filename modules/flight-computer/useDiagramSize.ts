import { useWindowLayout } from '@/hooks/useWindowLayout';

export function useDiagramSize(): number {
  const { isWide, isNarrow, isShort } = useWindowLayout();
  if (isNarrow || isShort) return 112;
  return isWide ? 240 : 150;
}
