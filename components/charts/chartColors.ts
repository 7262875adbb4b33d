import { useTheme } from '@/providers/ThemeContext';

/** Blue and orange stay distinct with every kind of colour blindness, and are legible as text. */
const DAY_COLORS = { altitude: '#1B6FB8', speed: '#C2500F' };
const NIGHT_COLORS = { altitude: '#62B0F5', speed: '#FFA057' };

export function useChartColors(): typeof DAY_COLORS {
  return useTheme().isNight ? NIGHT_COLORS : DAY_COLORS;
}
