import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { DividedList } from '@/components/ui/DividedList';
import { LoadErrorView, LoadingView } from '@/components/ui/StateView';
import type { LatLon } from '@/types/geo';

import { AIRSPACE_QUERY_KEY, useAirspaceRepository } from './AirspaceRepositoryContext';
import { AirspaceStackRow } from './AirspaceStackRow';
import type { PanelProps } from '../waypoints/PanelProps';

type Props = PanelProps & { position: LatLon };

/** Lists every airspace above `position`, lowest first, including kinds that the map hides. */
export function AirspaceStackPanel({ position, ...panelProps }: Props): ReactElement {
  const { t } = useTranslation();
  const repository = useAirspaceRepository();
  const {
    data: airspaces,
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: [AIRSPACE_QUERY_KEY, 'stack', position],
    queryFn: () => repository.findAtPosition(position),
  });
  return (
    <BottomPanel
      title={t('airspace.stack.title')}
      subtitle={t('airspace.stack.subtitle')}
      testID="airspace-stack"
      {...panelProps}>
      {isPending && <LoadingView />}
      {isError && <LoadErrorView onRetry={refetch} />}
      {airspaces?.length === 0 && <AppText>{t('airspace.stack.empty')}</AppText>}
      <DividedList>
        {airspaces?.map((airspace) => (
          <AirspaceStackRow key={airspace.id} airspace={airspace} />
        ))}
      </DividedList>
    </BottomPanel>
  );
}
