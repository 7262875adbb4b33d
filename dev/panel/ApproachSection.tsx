import type { SectionProps } from './PanelControls';

export function ApproachSection(_props: SectionProps): null {
  return null;
}
