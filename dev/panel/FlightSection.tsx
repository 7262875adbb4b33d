import { readText } from '@/services/files/readText';
import { readTrackFile } from '@/services/tracks/readTrackFile';
import type { LocationAccess } from '@/types/position';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection, type SectionProps } from './PanelControls';
import { isScenarioName, SCENARIOS } from '../simulation/scenarios';
import { toFixes } from '../simulation/toFixes';

const RATES = [1, 4, 16, 64];
const ACCESS_LABELS: [LocationAccess, string][] = [
  ['denied', 'Location denied'],
  ['approximate', 'Approximate only'],
  ['disabled', 'Location off'],
];

export function FlightSection({ preview: { player, services } }: SectionProps): ReactElement {
  const { network, location, device, files } = services;
  const scenarioName = useStore(player.store, (state) => state.scenarioName);
  const rate = useStore(player.store, (state) => state.rate);
  const isGpsLost = useStore(player.store, (state) => state.isGpsLost);
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const [access, setAccess] = useState<LocationAccess>('precise');
  const [trackFileLabel, setTrackFileLabel] = useState('Track file…');

  async function playTrackFile(): Promise<void> {
    const [file] = await files.pickFiles({ allowsMultiple: false });
    if (!file) return;
    try {
      player.play(toFixes(await readTrackFile(await readText(file))));
      setTrackFileLabel(`Track file: ${file.name}`);
    } catch (error) {
      setTrackFileLabel(`Track file: ${String(error)}`);
    }
  }

  function toggleAccess(value: LocationAccess): void {
    const nextAccess = access === value ? 'precise' : value;
    setAccess(nextAccess);
    location.setAccess(nextAccess);
    device.enterForeground();
  }

  return (
    <>
      <PanelSection title="Flight">
        {Object.keys(SCENARIOS)
          .filter(isScenarioName)
          .map((name) => (
            <PanelButton
              key={name}
              label={SCENARIOS[name].label}
              isSelected={name === scenarioName}
              onPress={() => player.playScenario(name)}
            />
          ))}
        <PanelButton label={trackFileLabel} onPress={playTrackFile} />
      </PanelSection>
      <PanelSection title="Playback rate">
        {RATES.map((value) => (
          <PanelButton
            key={value}
            label={`×${value}`}
            isSelected={value === rate}
            onPress={() => player.setRate(value)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Phone">
        <PanelButton
          label="Offline"
          isSelected={!isOnline}
          onPress={() => network.setOnline(!isOnline)}
        />
        <PanelButton
          label="GPS lost"
          isSelected={isGpsLost}
          onPress={() => player.setGpsLost(!isGpsLost)}
        />
        {ACCESS_LABELS.map(([value, label]) => (
          <PanelButton
            key={value}
            label={label}
            isSelected={value === access}
            onPress={() => toggleAccess(value)}
          />
        ))}
      </PanelSection>
    </>
  );
}
