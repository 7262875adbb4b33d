import type { PairingStatus } from '@/services/watch/WatchLink';
import { type ReactElement, useState } from 'react';

import { PanelButton, PanelSection, type SectionProps } from './PanelControls';
import type { FakeTransfer } from '../fakes/createFakeWatchInbox';

const TRANSFERS: { transfer: FakeTransfer; label: string }[] = [
  { transfer: 'whole', label: 'Send flight' },
  { transfer: 'partial', label: 'Send half of it' },
  { transfer: 'noFlight', label: 'Send taxi only' },
  { transfer: 'invalid', label: 'Send invalid file' },
  { transfer: 'oversized', label: 'Send oversized file' },
  { transfer: 'newerVersion', label: 'Send newer version' },
];

const PAIRING_STATUSES: { status: PairingStatus; label: string }[] = [
  { status: 'ready', label: 'Paired' },
  { status: 'appNotInstalled', label: 'No watch app' },
  { status: 'notPaired', label: 'Not paired' },
];

export function WatchSection({ preview }: SectionProps): ReactElement {
  const { watch } = preview.services;
  const [selectedStatus, setSelectedStatus] = useState<PairingStatus>('ready');

  function selectStatus(status: PairingStatus): void {
    setSelectedStatus(status);
    watch.link.setPairingStatus(status);
  }

  return (
    <PanelSection title="Watch">
      {TRANSFERS.map(({ transfer, label }) => (
        <PanelButton key={transfer} label={label} onPress={() => watch.sendFlight(transfer)} />
      ))}
      {PAIRING_STATUSES.map(({ status, label }) => (
        <PanelButton
          key={status}
          label={label}
          isSelected={status === selectedStatus}
          onPress={() => selectStatus(status)}
        />
      ))}
    </PanelSection>
  );
}
