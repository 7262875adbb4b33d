import type { ColorToken } from '@/constants/theme';

export const TONES = {
  accent: { background: 'accentTint', foreground: 'accent' },
  info: { background: 'airspaceTint', foreground: 'airspace' },
  normal: { background: 'normalTint', foreground: 'normalText' },
  caution: { background: 'cautionTint', foreground: 'cautionText' },
  warning: { background: 'warningTint', foreground: 'warningText' },
  neutral: { background: 'divider', foreground: 'text' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type Tone = keyof typeof TONES;
