import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useFlight } from '@/hooks/useFlight';
import { useFormatter } from '@/providers/FormatterContext';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';
import type { WatchReceipt } from '@/services/watch/WatchReceiver';

import { useReceivedText } from './useReceivedText';
import { useWatch } from './watchStore';

type Props = { onOpenFlight(flightId: string): void };

function ReceiptRow({ receipt, onOpenFlight }: Props & { receipt: WatchReceipt }): ReactElement {
  const { t } = useTranslation();
  const { formatHoursMinutes } = useFormatter();
  const receivedText = useReceivedText(receipt.receivedAt);
  const { data: flight } = useFlight(receipt.recordingId);

  if (!flight) {
    const title = flight === null ? t('watch.lastFlight.deleted') : UNKNOWN_TEXT;
    return <ListRow icon="airplane-outline" title={title} subtitle={receivedText} />;
  }
  const route = `${flight.fromIdent ?? UNKNOWN_TEXT} → ${flight.toIdent ?? UNKNOWN_TEXT}`;
  return (
    <ListRow
      icon="airplane-outline"
      title={flight.takeoffs > 0 ? route : t('watch.lastFlight.noFlight')}
      subtitle={receivedText}
      value={formatHoursMinutes(flight.flightMin)}
      onPress={() => onOpenFlight(flight.id)}
      testID="watch-last-flight"
    />
  );
}

export function LastFlightSection({ onOpenFlight }: Props): ReactElement {
  const { t } = useTranslation();
  const receipt = useWatch((state) => state.lastReceipt);
  return (
    <ListSection title={t('watch.lastFlight.title')}>
      {receipt ? (
        <ReceiptRow receipt={receipt} onOpenFlight={onOpenFlight} />
      ) : (
        <ListRow icon="airplane-outline" title={t('watch.lastFlight.none')} />
      )}
    </ListSection>
  );
}
