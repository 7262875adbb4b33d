import { createQuantity, type Quantity } from '@/services/formatting/quantity';
import type { Frequency, Navaid } from '@/types/airport';
import type { LatLon } from '@/types/geo';

export function joinDetails(details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** A frequency reads as on the radio's display, with a decimal point in every language. */
export function formatComFrequency({ MHz }: Frequency): string {
  return MHz.toFixed(3);
}

export function formatNavaidFrequency({ type, freq }: Navaid): Quantity {
  return type === 'VOR' ? createQuantity(freq.toFixed(2), 'MHz') : createQuantity(`${freq}`, 'kHz');
}

export function formatNavaidType({ type, hasDme }: Navaid): string {
  return hasDme ? `${type}/DME` : type;
}

function formatDegreesMinutes(degrees: number, degreeDigitCount: number): string {
  const tenthsOfMinutes = Math.round(Math.abs(degrees) * 600);
  const wholeDegrees = String(Math.floor(tenthsOfMinutes / 600)).padStart(degreeDigitCount, '0');
  const minutes = ((tenthsOfMinutes % 600) / 10).toFixed(1).padStart(4, '0');
  return `${wholeDegrees}°${minutes}′`;
}

/** `48°41.4′N 009°13.3′E`. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  const latitude = formatDegreesMinutes(lat, 2) + (lat < 0 ? 'S' : 'N');
  const longitude = formatDegreesMinutes(lon, 3) + (lon < 0 ? 'W' : 'E');
  return `${latitude} ${longitude}`;
}
