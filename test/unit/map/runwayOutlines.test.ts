import { getDistanceNm } from '@/aviation/geodesy';
import { METERS_PER_NM } from '@/aviation/units';
import { getRunwayOutlines } from '@/modules/map/symbols/runwayOutlines';
import type { Airport, Runway } from '@/types/airport';

/** The thresholds are 1,112 m apart. */
function createAirport(changes: Partial<Runway> = {}) {
  const shared = { airportIdent: 'EDXA', thrLon: 9, widthM: 30, displacedThresholdM: 0 };
  const runways = [
    { ...shared, endIdent: '36', oppositeEndIdent: '18', thrLat: 48, ...changes },
    { ...shared, endIdent: '18', oppositeEndIdent: '36', thrLat: 48.01 },
  ];
  return { runways } as Airport;
}

function measureSidesM(airport: Airport) {
  const [{ ring }] = getRunwayOutlines(airport);
  return ring.map((corner, index) =>
    Math.round(getDistanceNm(corner, ring[(index + 1) % ring.length]) * METERS_PER_NM)
  );
}

describe('getRunwayOutlines', () => {
  it('returns one outline for both ends of a runway', () => {
    expect(getRunwayOutlines(createAirport())).toHaveLength(1);
  });

  it('draws a rectangle of the published width between the thresholds', () => {
    expect(measureSidesM(createAirport())).toEqual([30, 1112, 30, 1112]);
  });

  it('includes the pavement before a displaced threshold', () => {
    expect(measureSidesM(createAirport({ displacedThresholdM: 200 }))).toEqual([
      30, 1312, 30, 1312,
    ]);
  });

  it('leaves out a runway with an unsurveyed threshold', () => {
    expect(getRunwayOutlines(createAirport({ thrLat: null, thrLon: null }))).toEqual([]);
  });
});
