import { listHazards } from '@/modules/weather/hazards';
import { describeRunwayWind } from '@/modules/weather/runwayWindText';
import {
  describeClouds,
  describeVisualRange,
  describeWeather,
  formatVisibility,
} from '@/modules/weather/weatherText';
import { createFormatter } from '@/services/formatting/Formatter';
import { createI18n } from '@/services/localization/createI18n';
import { decodeConditions } from '@/services/weather/decodeConditions';
import type { Language } from '@/types/settings';
import type { Units } from '@/types/units';

const UNITS: Units = {
  speed: 'kt',
  altitude: 'ft',
  distance: 'NM',
  runwayLength: 'm',
  fuel: 'L',
  pressure: 'hPa',
  temperature: 'C',
};

function createContext(language: Language = 'en', pressure: Units['pressure'] = 'hPa') {
  const units = { ...UNITS, pressure };
  const durationSymbols = { hour: 'h', minute: 'min' };
  return {
    t: createI18n(language).t,
    formatter: createFormatter({ locale: language, units, durationSymbols }),
  };
}

function decode(text: string) {
  return decodeConditions(text).conditions;
}

function normalizeSpaces(text: string | null) {
  return text?.replace(/\s/g, ' ') ?? null;
}

test.each([
  ['en', '+TSRA', 'Thunderstorm with heavy rain'],
  ['en', '+FC', 'Tornado or waterspout'],
  ['en', '-SNRA', 'Light rain and snow'],
  ['en', '-FZDZSN', 'Light freezing drizzle and snow'],
  ['en', 'TSPL', 'Thunderstorm and ice pellets'],
  ['en', 'FZSN', 'FZSN'],
  ['de', '-SHRA', 'Leichte Regenschauer'],
  ['fr', 'FZFG', 'Brouillard givrant'],
  ['fr', '-SG', 'Neige en grains (faible intensité)'],
  ['pl', '-DZ', 'Słaba mżawka'],
  ['cs', '-FZDZ', 'Slabé mrznoucí mrholení'],
] as const)('in %s, %s reads "%s"', (language, code, expected) => {
  expect(describeWeather(createContext(language), decode(code).weather!)).toEqual([expected]);
});

test.each([
  ['CAVOK', 'No significant cloud'],
  ['NCD', 'No cloud detected'],
  ['SKC', 'Sky clear'],
  ['VV002', 'Vertical visibility 200 ft'],
  ['VV///', 'Sky obscured'],
  ['///015///', 'Cloud at 1,500 ft'],
  ['///TCU', 'Towering cumulus'],
])('the cloud group %s reads "%s"', (group, expected) => {
  expect(describeClouds(createContext(), decode(group)).map(normalizeSpaces)).toEqual([expected]);
});

test.each([
  ['0000', 'hPa', '<50 m'],
  ['9999', 'hPa', '10+ km'],
  ['1 3/4SM', 'inHg', '1.75 SM'],
  ['M1/4SM', 'inHg', '<0.25 SM'],
  ['4800', 'inHg', '2.98 SM'],
  ['P6SM', 'inHg', '6+ SM'],
] as const)('the visibility %s with %s reads "%s"', (group, pressure, expected) => {
  const { formatter } = createContext('en', pressure);

  expect(normalizeSpaces(formatVisibility(formatter, decode(group).visibility).text)).toBe(
    expected
  );
});

test.each([
  ['R25L/0550VP2000U', 'hPa', '25L: 550–2,000+ m'],
  ['R07/M0600FT/D', 'inHg', '07: <600 ft'],
] as const)('the visual range %s with %s reads "%s"', (group, pressure, expected) => {
  const [range] = decode(group).runwayVisualRanges!;

  expect(normalizeSpaces(describeVisualRange(createContext('en', pressure).formatter, range))).toBe(
    expected
  );
});

test.each([
  [['FEW020CB BKN040'], ['Cumulonimbus']],
  [['TSRA FEW020CB', 'TSRA'], ['Thunderstorm with rain']],
  [['27015G25KT', '27015G32KT'], ['Gusts 32 kt']],
  [['WS ALL RWY'], ['Wind shear']],
  [['-RA BR'], []],
])('%j has the hazards %j', (texts, expected) => {
  expect(listHazards(createContext(), texts.map(decode)).map(normalizeSpaces)).toEqual(expected);
});

describe('wind on a runway heading 270°', () => {
  function describeWind(group: string) {
    return describeRunwayWind(createContext(), decode(group).wind!, 270);
  }

  test.each([
    ['27010KT', ['Headwind 10 kt', 'No crosswind']],
    ['12010KT', ['Tailwind 9 kt', '5 kt from the left']],
    ['VRB03G15KT', ['Variable, up to 15 kt from any side']],
    ['00000KT', ['Calm']],
  ])('%s has the components %j', (group, expected) => {
    expect(describeWind(group).components.map(({ text }) => normalizeSpaces(text))).toEqual(
      expected
    );
  });

  test.each([
    ['30010KT', null],
    ['30010G20KT', 'Crosswind up to 10 kt'],
    ['27020KT 240V300', 'Crosswind up to 10 kt'],
    ['33020KT 300V030', 'Crosswind up to 20 kt'],
  ])('%s has the highest crosswind "%s"', (group, expected) => {
    expect(normalizeSpaces(describeWind(group).maxCrosswind)).toBe(expected);
  });
});
