import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useFlight } from '@/hooks/useFlight';
import { useFormatter } from '@/providers/FormatterContext';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';
import type { WatchReceipt } from '@/services/watch/WatchReceiver';
import type { Flight } from '@/types/flight';

import { useReceivedText } from './useReceivedText';
import { useWatch } from './watchStore';

type Props = { getTitle(flight: Flight): string; onOpenFlight(flightId: string): void };

type RowProps = Props & { receipt: WatchReceipt };

function ReceiptRow({ receipt, getTitle, onOpenFlight }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { formatHoursMinutes } = useFormatter();
  const receivedText = useReceivedText(receipt.receivedAt);
  const { data: flight } = useFlight(receipt.recordingId);

  if (!flight) {
    const title = flight === null ? t('watch.lastFlight.deleted') : UNKNOWN_TEXT;
    return <ListRow icon="airplane-outline" title={title} subtitle={receivedText} />;
  }
  return (
    <ListRow
      icon="airplane-outline"
      title={getTitle(flight)}
      subtitle={receivedText}
      value={formatHoursMinutes(flight.flightMin)}
      onPress={() => onOpenFlight(flight.id)}
      testID="watch-last-flight"
    />
  );
}

export function LastFlightSection(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const receipt = useWatch((state) => state.lastReceipt);
  const isUnsupported = useWatch((state) => state.pairingStatus === 'unsupported');
  if (isUnsupported && !receipt) return null;
  return (
    <ListSection title={t('watch.lastFlight.title')}>
      {receipt ? (
        <ReceiptRow receipt={receipt} {...props} />
      ) : (
        <ListRow icon="airplane-outline" title={t('watch.lastFlight.none')} />
      )}
    </ListSection>
  );
}
