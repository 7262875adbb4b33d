import type { SectionProps } from './PanelControls';

export function TilesSection(_props: SectionProps): null {
  return null;
}
