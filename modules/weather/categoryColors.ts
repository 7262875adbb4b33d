import type { FlightCategory } from '@/services/weather/flightCategory';

type CategoryColors = { fill: string; tint: string; text: string };

/** LIFR is violet, not the customary magenta, which this app keeps for guidance. */
const DAY_COLORS: Record<FlightCategory | 'unknown', CategoryColors> = {
  VFR: { fill: '#1A7F45', tint: '#E0F3E7', text: '#16693A' },
  MVFR: { fill: '#1F5FBF', tint: '#E1ECFC', text: '#1A52A6' },
  IFR: { fill: '#C9271B', tint: '#FDE9E7', text: '#B42318' },
  LIFR: { fill: '#6B34B8', tint: '#EEE5FB', text: '#5D2AA6' },
  unknown: { fill: '#6B727C', tint: '#E1E3E7', text: '#1B1D21' },
};

const NIGHT_COLORS: typeof DAY_COLORS = {
  VFR: { ...DAY_COLORS.VFR, tint: '#173324', text: '#6BD497' },
  MVFR: { ...DAY_COLORS.MVFR, tint: '#1A2A45', text: '#8DBAFF' },
  IFR: { ...DAY_COLORS.IFR, tint: '#42201D', text: '#FF8F85' },
  LIFR: { ...DAY_COLORS.LIFR, tint: '#2F2347', text: '#C7A8FA' },
  unknown: { ...DAY_COLORS.unknown, tint: '#2E333B', text: '#F2F3F5' },
};

export function getCategoryColors(
  category: FlightCategory | null,
  isNight: boolean
): CategoryColors {
  return (isNight ? NIGHT_COLORS : DAY_COLORS)[category ?? 'unknown'];
}
