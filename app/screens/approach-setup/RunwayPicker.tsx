import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { DEFAULT_THRESHOLD_CROSSING_HEIGHT_FT } from '@/aviation/approach/glidepath';
import { createApproach, createNewRunwayEnd, type RunwayEnd } from '@/aviation/approach/runwayEnds';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/NumberField';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateView } from '@/components/ui/StateView';
import { useDeclination } from '@/hooks/useDeclination';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { FieldDiagram } from '@/modules/guidance/approach/setup/FieldDiagram';
import { RunwayValues } from '@/modules/guidance/approach/setup/RunwayValues';
import {
  createCrossingHeightSchema,
  formatTypedHeight,
} from '@/modules/guidance/approach/setup/setupSchemas';
import type { Field } from '@/modules/guidance/approach/setup/useField';
import { useFormatter } from '@/providers/FormatterContext';
import { UNIT_SYMBOLS } from '@/services/formatting/quantity';
import type { Approach } from '@/types/navigation';

import { RunwayEndList } from './RunwayEndList';
import { ThresholdConfirmation } from './ThresholdConfirmation';

type Props = {
  field: Field;
  onChangeAirport(): void;
  onStart(approach: Approach): void;
  onBack(): void;
};

/** No end is preselected: which runway is in use is for the pilot to say. */
export function RunwayPicker({ field, onChangeAirport, onStart, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isWide, isShort, isNarrow } = useWindowLayout();
  const isSideBySide = isWide && isShort;
  const { airport, ends } = field;
  const declinationDeg = useDeclination(airport);
  const [selectedIdent, setSelectedIdent] = useState<string | null>(null);
  const [endToConfirm, setEndToConfirm] = useState<RunwayEnd | null>(null);
  const selectedEnd = ends.find(({ runway }) => runway.endIdent === selectedIdent) ?? null;
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ crossingHeightFt: createCrossingHeightSchema(t, formatter) })),
    defaultValues: {
      crossingHeightFt: formatTypedHeight(DEFAULT_THRESHOLD_CROSSING_HEIGHT_FT, formatter),
    },
  });
  const crossingHeight = useController({ control, name: 'crossingHeightFt' });

  if (endToConfirm) {
    return (
      <ThresholdConfirmation
        airport={airport}
        end={endToConfirm}
        onConfirmed={setSelectedIdent}
        onClose={() => setEndToConfirm(null)}
      />
    );
  }

  const addButton = (
    <Button
      label={t('approach.setup.addRunway')}
      variant={ends.length === 0 ? 'primary' : 'tinted'}
      icon="add"
      onPress={() => setEndToConfirm(createNewRunwayEnd(airport))}
      testID="add-runway-end"
    />
  );

  function renderMainButton(): ReactElement {
    if (ends.length === 0) return addButton;
    if (selectedEnd === null) {
      return (
        <Button label={t('approach.setup.chooseRunway')} isDisabled onPress={() => undefined} />
      );
    }
    const runway = selectedEnd.runway.endIdent;
    if (selectedEnd.source === 'estimated') {
      return (
        <Button
          label={t('approach.setup.confirmOnMap', { runway })}
          icon="map"
          onPress={() => setEndToConfirm(selectedEnd)}
          testID="confirm-on-map"
        />
      );
    }
    return (
      <Button
        label={t('approach.setup.start', { runway })}
        icon="trending-down"
        isDisabled={crossingHeight.fieldState.invalid}
        onPress={handleSubmit((values) =>
          onStart(createApproach(selectedEnd, values.crossingHeightFt))
        )}
        testID="start-approach"
      />
    );
  }

  const header = (
    <ScreenHeader
      title={
        isNarrow ? airport.ident : t('approach.setup.airportTitle', { airport: airport.ident })
      }
      subtitle={airport.name}
      onBack={onBack}
      action={
        <RoundButton
          icon="search"
          label={t('approach.setup.changeAirport')}
          onPress={onChangeAirport}
          testID="change-airport"
        />
      }
    />
  );
  const footer = (
    <>
      {renderMainButton()}
      <AppText variant="caption" style={styles.advisory}>
        {t('approach.advisory')}
      </AppText>
    </>
  );
  const selection = { selectedIdent, onSelect: setSelectedIdent };

  return (
    <Screen header={header} footer={footer} testID="approach-runway-picker">
      {ends.length === 0 ? (
        <ScrollContent>
          <StateView
            icon="map-outline"
            title={t('approach.setup.noRunwaysTitle')}
            message={t('approach.setup.noRunwaysMessage')}
          />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <View style={[styles.sections, isSideBySide && styles.row]}>
            <Card style={[styles.card, isSideBySide && styles.diagramColumn]}>
              <FieldDiagram ends={ends} {...selection} />
              <RunwayValues end={selectedEnd} declinationDeg={declinationDeg} />
              {selectedEnd?.source === 'confirmed' && (
                <Button
                  label={t('approach.setup.adjust')}
                  variant="tinted"
                  icon="map-outline"
                  onPress={() => setEndToConfirm(selectedEnd)}
                  testID="adjust-threshold"
                />
              )}
            </Card>
            <View style={[styles.sections, isSideBySide && styles.listColumn]}>
              <RunwayEndList field={field} declinationDeg={declinationDeg} {...selection} />
              {airport.runways.length === 0 && addButton}
              <Card style={styles.card}>
                <NumberField
                  label={t('approach.setup.tch')}
                  unit={UNIT_SYMBOLS[formatter.units.altitude]}
                  value={crossingHeight.field.value}
                  onChangeText={crossingHeight.field.onChange}
                  error={crossingHeight.fieldState.error?.message}
                  testID="crossing-height"
                />
              </Card>
            </View>
          </View>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 12 },
  card: { padding: 12 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  diagramColumn: { flex: 2 },
  listColumn: { flex: 3 },
  advisory: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
});
