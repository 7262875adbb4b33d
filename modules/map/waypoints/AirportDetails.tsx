import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Airport, Runway } from '@/types/airport';

import { isTooShort } from './runwayMinimum';
import { useRunwayText } from './useRunwayText';
import { KeyFact } from './WaypointSummary';
import { formatComFrequency, joinDetails } from './waypointText';
import { useMapLayers } from '../mapLayersStore';

type Props = { airport: Airport };

/** The longest runway and the frequency to call, which the repository lists first. */
export function AirportDetails({ airport }: Props): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const isShorter = useMapLayers((state) => isTooShort(airport, state.minRunwayM));
  const runway = airport.runways.at(0);
  const frequency = airport.freqs.at(0);
  const frequencyText = frequency && `${frequency.type}\u00A0${formatComFrequency(frequency)}`;
  const designator = [runway?.endIdent, runway?.oppositeEndIdent].filter(Boolean).join('/');
  const fitsDesignator = !isShorter && !(isNarrow && frequency);
  const details = joinDetails([
    isShorter ? t('navigation.nearest.tooShort') : null,
    fitsDesignator ? designator : null,
    frequencyText ?? null,
  ]);
  return (
    <>
      <RunwayLine runway={runway} isShorter={isShorter} />
      {details !== '' && <AppText variant="caption">{details}</AppText>}
    </>
  );
}

type RunwayLineProps = { runway: Runway | undefined; isShorter: boolean };

function RunwayLine({ runway, isShorter }: RunwayLineProps): ReactElement {
  const { t } = useTranslation();
  const formatRunway = useRunwayText();
  if (!runway || runway.lengthM === null) {
    return <CautionLine icon="help-circle" text={t('navigation.nearest.unknownLength')} />;
  }
  const isSurfaceKnown = runway.surface !== null && runway.surface !== 'other';
  const text = joinDetails([
    formatRunway(runway),
    isSurfaceKnown ? null : t('navigation.nearest.unknownSurface'),
  ]);
  return isShorter ? <CautionLine icon="warning" text={text} /> : <KeyFact>{text}</KeyFact>;
}

function CautionLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.caution}>
      <Icon name={icon} size={16} color="cautionText" />
      <KeyFact color="cautionText" style={styles.cautionText}>
        {text}
      </KeyFact>
    </View>
  );
}

const styles = StyleSheet.create({
  caution: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  cautionText: { flex: 1 },
});
