import type { SectionProps } from './PanelControls';

export function WeatherSection(_props: SectionProps): null {
  return null;
}
