import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LatLon } from '@/types/geo';

import { ReadoutTile } from './ReadoutTile';
import { useLeg } from './useLeg';

type Props = { destination: LatLon };

export function LegTiles({ destination }: Props): ReactElement {
  const { t } = useTranslation();
  const { bearing, distance } = useLeg(destination);
  return (
    <>
      <ReadoutTile label={t('navigation.navaid.bearingTo')} quantity={bearing} testID="bearing" />
      <ReadoutTile label={t('navigation.navaid.distance')} quantity={distance} testID="distance" />
    </>
  );
}
