import { createActiveNavStore } from '@/modules/guidance/activeNavStore';
import { selectApproach } from '@/modules/guidance/approach/guidanceStore';
import type { ReactElement } from 'react';

import { PanelButton, PanelSection, type SectionProps } from './PanelControls';
import { type FinalPosition, generateFinal, STUTTGART_25 } from '../simulation/approachFixes';

const END_DISTANCE_NM = -0.5;

const SCENARIOS: [label: string, start: FinalPosition][] = [
  ['5 NM on path', { distanceNm: 5 }],
  ['2 NM on path', { distanceNm: 2 }],
  ['0.3 NM on path', { distanceNm: 0.3 }],
  ['3 NM, 150 ft low', { distanceNm: 3, abovePathFt: -150 }],
  ['2 NM, high', { distanceNm: 2, abovePathFt: 200 }],
  ['2 NM, left of course', { distanceNm: 2, rightNm: -0.06 }],
  ['Not on final', { distanceNm: 4, rightNm: 1.5 }],
  ['No altitude', { distanceNm: 2, altMslFt: null }],
  ['Inaccurate altitude', { distanceNm: 2, verticalAccuracyFt: 250 }],
];

/** Flies the final of the approach that is active in the app. */
export function ApproachSection({ preview: { player, services } }: SectionProps): ReactElement {
  async function flyFinal(start: FinalPosition): Promise<void> {
    const { preferences } = await services.openStorage();
    const approach = selectApproach(createActiveNavStore(preferences).getState()) ?? STUTTGART_25;
    player.setGpsLost(false);
    player.play(generateFinal(approach, start, END_DISTANCE_NM));
  }

  return (
    <PanelSection title="Final of the active approach, or else of EDDS 25">
      {SCENARIOS.map(([label, start]) => (
        <PanelButton key={label} label={label} onPress={() => flyFinal(start)} />
      ))}
      <PanelButton label="No GPS" onPress={() => player.setGpsLost(true)} />
    </PanelSection>
  );
}
