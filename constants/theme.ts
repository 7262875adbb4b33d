const dayColors = {
  accent: '#852C3A',
  accentTint: '#F6EAEC',
  onAccent: '#FFFFFF',
  background: '#F2F3F5',
  surface: '#FFFFFF',
  divider: '#E1E3E7',
  text: '#1B1D21',
  secondaryText: '#5A616B',
  instrument: '#15181D',
  instrumentDivider: '#343943',
  onInstrument: '#FFFFFF',
  onInstrumentSecondary: '#A9B0BB',
  airspace: '#1F5FBF',
  airspaceTint: '#E1ECFC',
  course: '#C4128D',
  courseOnInstrument: '#FF4FC8',
  ownship: '#007AFF',
  caution: '#FFB020',
  onCaution: '#1B1D21',
  cautionText: '#854F00',
  cautionTint: '#FFF1D6',
  warning: '#D92D20',
  onWarning: '#FFFFFF',
  warningText: '#B42318',
  warningTint: '#FDE9E7',
  normal: '#1A7F45',
  normalText: '#16693A',
  normalTint: '#E0F3E7',
  mapGround: '#E8EAE6',
  scrim: 'rgba(14, 16, 19, 0.55)',
};

export type ThemeColors = typeof dayColors;
export type ColorToken = keyof ThemeColors;

const nightColors: ThemeColors = {
  ...dayColors,
  accent: '#E8919E',
  accentTint: '#38222A',
  onAccent: '#24090E',
  background: '#0E1013',
  surface: '#1C1F25',
  divider: '#2E333B',
  text: '#F2F3F5',
  secondaryText: '#A0A7B2',
  airspace: '#6FA8FF',
  airspaceTint: '#1A2A45',
  course: '#FF4FC8',
  cautionText: '#FFC554',
  cautionTint: '#3A2C10',
  warningText: '#FF8F85',
  warningTint: '#42201D',
  normalText: '#6BD497',
  normalTint: '#173324',
  mapGround: '#181B1F',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Theme = { isNight: boolean; colors: ThemeColors };

export const DAY_THEME: Theme = { isNight: false, colors: dayColors };
export const NIGHT_THEME: Theme = { isNight: true, colors: nightColors };

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'SpaceMono_400Regular',
} as const;

export const RADIUS = { field: 12, card: 16, panel: 20, pill: 999 } as const;

export const PAGE_MARGIN = 16;
export const CONTROL_SIZE = 50;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 680;
export const SIDE_PANEL_WIDTH = 380;
export const MAX_FONT_SCALE = 1.4;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
/** The light outline gives an edge at night, when the dark shadow is invisible. */
export const FLOATING_SHADOW = '0 2px 6px rgba(0, 0, 0, 0.22), 0 0 0 1px rgba(255, 255, 255, 0.14)';
