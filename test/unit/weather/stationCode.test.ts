import { getStationCode } from '@/services/weather/stationCode';

test.each([
  ['EDDS', 'EDDS', 'DE', 'EDDS'],
  ['K81R', null, 'US', 'K81R'],
  ['W29', null, 'US', 'KW29'],
  ['KY51', null, 'US', null],
  ['01TX', null, 'US', null],
  ['DE-0202', null, 'DE', null],
])('%s with the ICAO code %s in %s reports as %s', (ident, icaoCode, countryCode, expected) => {
  expect(getStationCode({ ident, icaoCode, countryCode })).toBe(expected);
});
