import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/ListSection';
import { Touchable } from '@/components/ui/Touchable';
import type { Field } from '@/modules/guidance/approach/setup/useField';
import { RunwayRow } from '@/modules/map/waypoints/RunwayRow';
import { RunwayWind } from '@/modules/weather/RunwayWind';

type Props = {
  field: Field;
  declinationDeg: number | null;
  selectedIdent: string | null;
  onSelect(ident: string): void;
};

export function RunwayEndList({
  field,
  declinationDeg,
  selectedIdent,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection title={t('approach.setup.runways')}>
      {field.ends.map(({ runway, source, data }) => {
        const isSelected = runway.endIdent === selectedIdent;
        const currentRunway = {
          ...runway,
          trueHdg: data.courseTrueDeg,
          isHeadingSurveyed: runway.isHeadingSurveyed || source === 'confirmed',
        };
        return (
          <Touchable
            key={runway.endIdent}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(runway.endIdent)}
            style={styles.row}
            testID={`approach-end-${runway.endIdent}`}>
            <View style={styles.runway}>
              <RunwayRow runway={currentRunway} declinationDeg={declinationDeg}>
                <RunwayWind airport={field.airport} runway={currentRunway} />
                {source !== 'surveyed' && (
                  <View style={styles.source}>
                    <Badge
                      label={t(`approach.setup.${source}`)}
                      tone={source === 'estimated' ? 'caution' : 'normal'}
                    />
                  </View>
                )}
              </RunwayRow>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'accent' : 'secondaryText'}
            />
          </Touchable>
        );
      })}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 2 },
  runway: { flex: 1 },
  source: { alignItems: 'flex-start', marginTop: 4 },
});
