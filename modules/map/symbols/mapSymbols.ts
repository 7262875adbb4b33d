import type { AirportSize, AirportSummary, Navaid, Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';

/** A waypoint with what decluttering needs to know about it. */
export type MapSymbol = {
  id: string;
  waypoint: Waypoint;
  position: LatLon;
  label: string;
  /** Minor labels are drawn in a lighter colour. */
  isMinor: boolean;
  minZoom: number;
};

const AIRPORT_MIN_ZOOM: Record<AirportSize, number> = { large: 5, medium: 7, small: 8.5 };
const NAVAID_MIN_ZOOM: Record<Navaid['type'], number> = { VOR: 7.5, NDB: 8.75 };

export const MIN_SYMBOL_ZOOM = AIRPORT_MIN_ZOOM.large;

/** The database numbers airstrips that have no code, as in `DE-0114`, which tells a pilot nothing. */
const GENERATED_IDENT = /^[A-Z]{2}-\d+$/;
const AIRSTRIP_MIN_ZOOM = 9.5;
const MAX_NAME_LENGTH = 13;

function getAirstripLabel({ municipality, name }: AirportSummary): string {
  // A municipality often ends with its county or district, after a comma or in parentheses.
  const [text] = (municipality ?? name).split(/,| \(/);
  return text.length > MAX_NAME_LENGTH ? `${text.slice(0, MAX_NAME_LENGTH - 1).trim()}…` : text;
}

export function createAirportSymbol(airport: AirportSummary): MapSymbol {
  const isAirstrip = airport.size === 'small' && GENERATED_IDENT.test(airport.ident);
  return {
    id: `airport-${airport.ident}`,
    waypoint: { kind: 'airport', airport },
    position: { lat: airport.lat, lon: airport.lon },
    label: isAirstrip ? getAirstripLabel(airport) : airport.ident,
    isMinor: isAirstrip,
    minZoom: isAirstrip ? AIRSTRIP_MIN_ZOOM : AIRPORT_MIN_ZOOM[airport.size],
  };
}

export function createNavaidSymbol(navaid: Navaid): MapSymbol {
  // Charts print frequencies with a decimal point in every language.
  const frequency = navaid.type === 'VOR' ? navaid.freq.toFixed(2) : String(navaid.freq);
  return {
    id: `navaid-${navaid.id}`,
    waypoint: { kind: 'navaid', navaid },
    position: { lat: navaid.lat, lon: navaid.lon },
    label: `${navaid.ident} ${frequency}`,
    isMinor: false,
    minZoom: NAVAID_MIN_ZOOM[navaid.type],
  };
}
