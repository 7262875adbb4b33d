import type { Theme } from '@/constants/theme';

const DAY_PALETTE = {
  pavedRunway: '#4B525D',
  unpavedRunway: '#6E9B62',
  runwayMarking: '#FFFFFF',
  /** The ground colour, translucent, so that aviation content stands out from the streets. */
  streetTint: 'rgba(232, 234, 230, 0.4)',
  chartTint: 'rgba(232, 234, 230, 0.1)',
};

type MapPalette = typeof DAY_PALETTE;

const NIGHT_PALETTE: MapPalette = {
  pavedRunway: '#6B7380',
  unpavedRunway: '#4C7048',
  runwayMarking: '#E6E8EC',
  streetTint: 'rgba(24, 27, 31, 0.86)',
  chartTint: 'rgba(24, 27, 31, 0.68)',
};

export function getMapPalette({ isNight }: Theme): MapPalette {
  return isNight ? NIGHT_PALETTE : DAY_PALETTE;
}
