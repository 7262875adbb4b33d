import { useTheme } from '@/providers/ThemeContext';

const DAY_PALETTE = {
  zenith: '#123F7C',
  sky: '#3772B6',
  skyHaze: '#7FB2E4',
  groundHaze: '#8CA177',
  ground: '#4F6C3E',
  nadir: '#35502B',
  line: '#FFFFFF',
  outline: '#0B1420',
  pavement: '#2A2D33',
  turf: '#7FA356',
  flightPathMarker: '#5DF59B',
};

export type ScenePalette = typeof DAY_PALETTE;

const NIGHT_PALETTE: ScenePalette = {
  zenith: '#03060F',
  sky: '#0B1833',
  skyHaze: '#27406B',
  groundHaze: '#22332C',
  ground: '#121E18',
  nadir: '#0A110D',
  line: '#D5DCE6',
  outline: '#000000',
  pavement: '#3A3F48',
  turf: '#2F4A2E',
  flightPathMarker: '#4FDB8A',
};

export function useScenePalette(): ScenePalette {
  return useTheme().isNight ? NIGHT_PALETTE : DAY_PALETTE;
}
