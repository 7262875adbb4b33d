import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import { UNKNOWN_TEXT } from '@/services/formatting/quantity';
import type { Flight, FlightSource, FuelType } from '@/types/flight';

export const SOURCE_ICONS: Record<FlightSource, IconName> = {
  watch: 'watch-outline',
  phone: 'phone-portrait-outline',
  import: 'document-outline',
  manual: 'pencil-outline',
};

export type TitledFlight = Pick<
  Flight,
  'fromIdent' | 'toIdent' | 'flightMin' | 'landings' | 'patternCount'
>;

export function getFlightTitle(flight: TitledFlight, t: TFunction): string {
  const { fromIdent, toIdent, flightMin, landings, patternCount } = flight;
  if (fromIdent === null && toIdent === null) {
    return flightMin === null ? t('logbook.title.noFlight') : t('logbook.title.unknownRoute');
  }
  if (fromIdent !== toIdent) return `${fromIdent ?? UNKNOWN_TEXT} → ${toIdent ?? UNKNOWN_TEXT}`;
  return patternCount > landings / 2
    ? t('logbook.title.circuits', { airport: fromIdent })
    : t('logbook.title.local', { airport: fromIdent });
}

/** Fuel grades have the same name in every language. */
export function getFuelTypeLabel(type: FuelType, t: TFunction): string {
  return type === 'other' ? t('logbook.fuel.otherType') : type;
}

export function joinDetails(...details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
