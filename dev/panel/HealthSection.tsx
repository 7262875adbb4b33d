import { HEALTH_KINDS } from '@/services/health/HealthReading';
import { type ReactElement, useState } from 'react';

import { PanelButton, PanelSection, type SectionProps } from './PanelControls';
import type { FakeHubState } from '../fakes/createFakeHealthSource';

const WORKING_HUB: FakeHubState = {
  access: 'granted',
  accessAfterRequest: 'granted',
  readings: 'allKinds',
  failingKinds: [],
};

const HUB_STATES: Record<string, Partial<FakeHubState>> = {
  'Not asked': { access: 'notGranted' },
  Denied: { access: 'notGranted', accessAfterRequest: 'notGranted' },
  'All readings': {},
  'Temperature change': { readings: 'temperatureChange' },
  'No readings': { readings: 'none' },
  'One kind fails': { failingKinds: ['skinTemp'] },
  'All kinds fail': { failingKinds: [...HEALTH_KINDS] },
  'Needs update': { access: 'updateRequired' },
  'No hub': { access: 'unavailable' },
};

export function HealthSection({ preview }: SectionProps): ReactElement {
  const { health, device } = preview.services;
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);

  function selectState(label: string): void {
    setSelectedLabel(label);
    health.setState({ ...WORKING_HUB, ...HUB_STATES[label] });
    // On a phone the hub changes while the app is in the background.
    device.enterForeground();
  }

  return (
    <PanelSection title="Health (a flight keeps its stored readings)">
      {Object.keys(HUB_STATES).map((label) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={label === selectedLabel}
          onPress={() => selectState(label)}
        />
      ))}
    </PanelSection>
  );
}
