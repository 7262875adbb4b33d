export type Variant = {
  viewport: { width: number; height: number };
  insets: { top: number; right: number; bottom: number; left: number };
  colorScheme: 'light' | 'dark';
  locale: string;
  fontScalePercent?: number;
};

const PHONE: Variant = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  colorScheme: 'light',
  locale: 'en-GB',
};

export const VARIANTS: Record<string, Variant> = {
  day: PHONE,
  night: { ...PHONE, colorScheme: 'dark' },
  small: {
    ...PHONE,
    viewport: { width: 320, height: 568 },
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  landscape: {
    ...PHONE,
    viewport: { width: 844, height: 390 },
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  tablet: {
    ...PHONE,
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, right: 0, bottom: 20, left: 0 },
  },
  german: { ...PHONE, locale: 'de-DE' },
  largeText: { ...PHONE, fontScalePercent: 130 },
  japanese: { ...PHONE, locale: 'ja-JP' },
};
