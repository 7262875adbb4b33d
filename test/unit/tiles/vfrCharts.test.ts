import {
  FAA_SECTIONAL_TILES,
  getCacheName,
  OFM_AERO_TILES,
  STREET_TILES,
} from '@/services/tiles/tileSets';
import { selectVfrChart } from '@/services/tiles/vfrCharts';

function selectChartAt(lat: number, lon: number, zoom = 10) {
  return selectVfrChart({ center: { lat, lon }, zoom, headingTrueDeg: 0 });
}

describe('selectVfrChart', () => {
  it.each([
    ['San Jose', 37.36, -121.93, ['faa-sectional']],
    ['Shemya, west of the antimeridian', 52.71, 174.11, ['faa-sectional']],
    ['Stuttgart', 48.69, 9.22, ['ofm-base', 'ofm-aero']],
  ])('selects the chart for %s', (_name, lat, lon, expectedIds) => {
    expect(selectChartAt(lat, lon).chart?.tileSets.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('has no chart for Sydney', () => {
    expect(selectChartAt(-33.9, 151.2).gap).toBe('outsideCoverage');
  });

  it.each([
    [7.9, 'zoomTooLow'],
    [8, null],
    [13, null],
    [13.1, 'zoomTooHigh'],
  ])('gives a sectional at zoom %d the gap %s', (zoom, expectedGap) => {
    expect(selectChartAt(37.36, -121.93, zoom).gap).toBe(expectedGap);
  });
});

describe('getCacheName', () => {
  it.each([
    ['2025-01-23T09:00:00Z', 'ofm-aero-2024-12-26'],
    ['2025-01-23T09:01:00Z', 'ofm-aero-2025-01-23'],
  ])('names the AIRAC cycle in force at %s', (time, expectedName) => {
    expect(getCacheName(OFM_AERO_TILES, Date.parse(time))).toBe(expectedName);
  });

  it('keeps a sectional for two AIRAC cycles', () => {
    const name = getCacheName(FAA_SECTIONAL_TILES, Date.parse('2025-02-19T12:00:00Z'));
    expect(name).toBe('faa-sectional-2024-12-26');
  });

  it('never changes for the street map', () => {
    expect(getCacheName(STREET_TILES, Date.parse('2030-01-01'))).toBe('street');
  });
});
