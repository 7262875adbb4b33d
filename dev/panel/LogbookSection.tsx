import type { SectionProps } from './PanelControls';

export function LogbookSection(_props: SectionProps): null {
  return null;
}
