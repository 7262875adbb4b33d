import { type ReactElement, useState } from 'react';

import { PanelButton, PanelSection, type SectionProps } from './PanelControls';
import type { BrowserFileStore } from '../fakes/createBrowserFileStore';
import type { BackupFault } from '../fakes/createFakeBackupDirectory';
import { addDuplicateSample, addSampleFlights } from '../samples/addSampleFlights';

const FAULTS: { fault: BackupFault; label: string }[] = [
  { fault: 'diskFull', label: 'Backup disk full' },
  { fault: 'revoked', label: 'Backup directory revoked' },
];

export function LogbookSection({ preview: { services } }: SectionProps): ReactElement {
  const [activeFault, setActiveFault] = useState<BackupFault | null>(null);

  function toggleFault(fault: BackupFault): void {
    const nextFault = fault === activeFault ? null : fault;
    (services.files as BrowserFileStore).backupDirectory.setFault(nextFault);
    setActiveFault(nextFault);
  }

  return (
    <PanelSection title="Logbook">
      <PanelButton label="Add sample flights" onPress={() => void addSampleFlights(services)} />
      <PanelButton
        label="Add a duplicate recording"
        onPress={() => void addDuplicateSample(services)}
      />
      {FAULTS.map(({ fault, label }) => (
        <PanelButton
          key={fault}
          label={label}
          isSelected={fault === activeFault}
          onPress={() => toggleFault(fault)}
        />
      ))}
    </PanelSection>
  );
}
