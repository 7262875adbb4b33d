import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import type { RecentAircraft } from '@/services/logbook/logbookQueries';
import type { FlightRecord } from '@/types/flight';

import { AircraftFields } from './AircraftFields';
import { FieldGrid } from './FieldGrid';
import { COUNT_FIELDS } from './flightForm';
import { CountInput, FormField } from './FormField';
import { NightFields } from './NightFields';
import { RouteFields } from './RouteFields';
import { TimeFields } from './TimeFields';

const MAX_NOTES_LENGTH = 4000;

type Props = { flight: FlightRecord; recentAircraft: RecentAircraft[] };

export function FlightFields({ flight, recentAircraft }: Props): ReactElement {
  return (
    <>
      <RouteFields />
      <TimeFields flight={flight} />
      <Card>
        <FieldGrid>
          {COUNT_FIELDS.map((name) => (
            <CountInput key={name} name={name} />
          ))}
        </FieldGrid>
      </Card>
      <AircraftFields recentAircraft={recentAircraft} />
      <NightFields flight={flight} />
      <Card>
        <FormField name="notes" multiline maxLength={MAX_NOTES_LENGTH} />
      </Card>
    </>
  );
}
