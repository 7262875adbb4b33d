import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useAirport } from '@/hooks/useAirport';

import { normalizeIdent } from './applyFormValues';
import { FieldGrid } from './FieldGrid';
import type { FlightFormValues } from './flightForm';
import { FormField } from './FormField';

const MAX_IDENT_LENGTH = 12;

type AirportFieldName = 'fromIdent' | 'toIdent';

/** Accepts any text, since many strips are in no database. */
function AirportField({ name }: { name: AirportFieldName }): ReactElement {
  const { t } = useTranslation();
  const ident = normalizeIdent(useWatch<FlightFormValues, AirportFieldName>({ name }));
  const { data: airport, isPending } = useAirport(ident);
  return (
    <>
      <FormField
        name={name}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_IDENT_LENGTH}
      />
      {ident !== null && (
        <AppText variant="caption" numberOfLines={2} style={styles.airportName}>
          {!isPending && (airport?.name ?? t('logbook.landing.unknownAirport'))}
        </AppText>
      )}
    </>
  );
}

export function RouteFields(): ReactElement {
  return (
    <Card>
      <FieldGrid>
        <AirportField name="fromIdent" />
        <AirportField name="toIdent" />
      </FieldGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  airportName: { minHeight: 19, marginTop: 4 },
});
