import { type ColorToken, DAY_THEME, NIGHT_THEME } from '@/constants/theme';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const PAGE_TEXT_COLORS: ColorToken[] = [
  'text',
  'secondaryText',
  'accent',
  'airspace',
  'course',
  'cautionText',
  'warningText',
  'normalText',
];

const TEXT_ON_BACKGROUND = [
  ...PAGE_TEXT_COLORS.flatMap((color) => [
    [color, 'surface'],
    [color, 'background'],
  ]),
  ['secondaryText', 'divider'],
  ['onAccent', 'accent'],
  ['accent', 'accentTint'],
  ['airspace', 'airspaceTint'],
  ['cautionText', 'cautionTint'],
  ['warningText', 'warningTint'],
  ['normalText', 'normalTint'],
  ['onCaution', 'caution'],
  ['onWarning', 'warning'],
  ['onInstrumentSecondary', 'instrument'],
  ['courseOnInstrument', 'instrument'],
] as [ColorToken, ColorToken][];

describe.each([
  ['day', DAY_THEME],
  ['night', NIGHT_THEME],
])('%s theme', (_name, { colors }) => {
  test.each(TEXT_ON_BACKGROUND)('%s on %s has a contrast of 4.5:1', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
