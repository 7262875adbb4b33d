import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeRadial } from '@/aviation/bearings';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { BottomPanel } from '@/components/ui/BottomPanel';
import { Notice } from '@/components/ui/Notice';
import { useDeclination } from '@/hooks/useDeclination';
import { usePosition } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';
import type { Navaid } from '@/types/airport';

import { DirectToButton } from './DirectToButton';
import { LegTiles } from './LegTiles';
import type { PanelProps } from './PanelProps';
import { ReadoutTile, ReadoutTileGrid } from './ReadoutTile';
import { formatNavaidFrequency, formatNavaidType, joinDetails } from './waypointText';

type Props = PanelProps & { navaid: Navaid; onDirectTo(): void };

export function NavaidPanel({ navaid, onDirectTo, ...panelProps }: Props): ReactElement {
  return (
    <BottomPanel
      title={navaid.ident}
      subtitle={joinDetails([navaid.name, formatNavaidFrequency(navaid).text])}
      badge={<Badge label={formatNavaidType(navaid)} />}
      testID="navaid-panel"
      {...panelProps}>
      <DirectToButton onPress={onDirectTo} />
      <RadialReadouts navaid={navaid} />
    </BottomPanel>
  );
}

function RadialReadouts({ navaid }: { navaid: Navaid }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fix = usePosition((state) => state.fix);
  const declinationDeg = useDeclination(navaid);
  const radial = fix && computeRadial(navaid, fix, declinationDeg);
  return (
    <>
      <ReadoutTileGrid>
        <ReadoutTile
          label={t('navigation.navaid.radial')}
          quantity={formatter.formatBearing(radial?.radialMagneticDeg ?? null, 'magnetic')}
          testID="radial"
        />
        <LegTiles destination={navaid} />
      </ReadoutTileGrid>
      {!fix && <AppText variant="caption">{t('navigation.navaid.noPosition')}</AppText>}
      {radial?.receiverRadialDeg != null && (
        <Notice
          tone="info"
          icon="radio-outline"
          title={t('navigation.navaid.receiverRadial', {
            radial: formatter.formatBearing(radial.receiverRadialDeg, 'magnetic').value,
          })}
          message={t('navigation.navaid.receiverReason')}
          testID="receiver-radial"
        />
      )}
    </>
  );
}
