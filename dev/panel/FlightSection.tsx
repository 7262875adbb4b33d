import type { SectionProps } from './PanelControls';

export function FlightSection(_props: SectionProps): null {
  return null;
}
