import type { ColorToken } from '@/constants/theme';
import type { AirspaceKind } from '@/types/airspace';

export type AirspaceStyle = {
  edgeColor: ColorToken;
  edgeWidth: number;
  isDashed: boolean;
  fillColor: ColorToken;
  fillOpacity: number;
  /** A band inside the edge shows which side is the airspace without tinting stacked sectors. */
  hasBand: boolean;
};

const CONTROLLED: AirspaceStyle = {
  edgeColor: 'airspace',
  edgeWidth: 1.25,
  isDashed: false,
  fillColor: 'airspace',
  fillOpacity: 0,
  hasBand: true,
};
const RESTRICTED: AirspaceStyle = { ...CONTROLLED, edgeColor: 'warningText', fillColor: 'warning' };
const DASHED = { isDashed: true, hasBand: false };
const GREY = { edgeColor: 'secondaryText', fillColor: 'secondaryText' } as const;

export const AIRSPACE_STYLES: Record<AirspaceKind, AirspaceStyle> = {
  CTR: { ...CONTROLLED, ...DASHED, edgeWidth: 2, fillColor: 'warning', fillOpacity: 0.13 },
  TMA: CONTROLLED,
  prohibited: { ...RESTRICTED, edgeWidth: 2, fillOpacity: 0.13 },
  restricted: RESTRICTED,
  danger: { ...RESTRICTED, ...DASHED },
  reserved: { ...RESTRICTED, isDashed: true },
  RMZ: { ...CONTROLLED, ...DASHED, fillOpacity: 0.08 },
  TMZ: { ...CONTROLLED, ...DASHED, ...GREY, edgeWidth: 1.5 },
  other: { ...CONTROLLED, ...GREY, edgeWidth: 1, hasBand: false },
};

export const BAND_OPACITY = 0.17;

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
