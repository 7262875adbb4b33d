import type { SectionProps } from './PanelControls';

export function WatchSection(_props: SectionProps): null {
  return null;
}
