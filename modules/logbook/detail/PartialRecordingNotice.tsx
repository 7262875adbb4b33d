import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { InfoCard } from '@/components/ui/InfoCard';
import type { Flight } from '@/types/flight';

/** A track that ends in the air after a touch-and-go has a landing time, but no on-block time. */
function isPartial({ flightMin, takeoffAt, landingAt, blockOn, events }: Flight): boolean {
  if (flightMin === null) return false;
  const lastEvent = events.at(-1);
  const endsInClimb = lastEvent?.kind !== 'fullStop' && lastEvent?.t === landingAt;
  return takeoffAt === null || landingAt === null || (endsInClimb && blockOn === null);
}

type Props = { flight: Flight; onEdit(): void };

/** Says that the flight time is a lower bound, until the pilot enters the missing times. */
export function PartialRecordingNotice({ flight, onEdit }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!isPartial(flight)) return null;
  return (
    <InfoCard
      icon="time-outline"
      title={t('logbook.detail.partialTitle')}
      message={t('logbook.detail.partialMessage')}
      testID="partial-recording">
      <Button variant="tinted" label={t('logbook.detail.addTimes')} onPress={onEdit} />
    </InfoCard>
  );
}
