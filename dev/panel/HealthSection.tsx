import type { SectionProps } from './PanelControls';

export function HealthSection(_props: SectionProps): null {
  return null;
}
