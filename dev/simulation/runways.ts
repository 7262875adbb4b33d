import type { LatLon } from '@/types/geo';

export type SimulatedRunway = {
  airportIdent: string;
  /** The landing threshold. */
  threshold: LatLon;
  courseTrueDeg: number;
  elevationFt: number;
};

function defineRunway(
  airportIdent: string,
  lat: number,
  lon: number,
  courseTrueDeg: number,
  elevationFt: number
): SimulatedRunway {
  return { airportIdent, threshold: { lat, lon }, courseTrueDeg, elevationFt };
}

/** Real runway ends in southern Germany, from OurAirports. */
export const RUNWAYS = {
  stuttgart25: defineRunway('EDDS', 48.694, 9.2438, 253.95, 1181),
  mannheim09: defineRunway('EDFM', 49.473, 8.50611, 93, 309),
  friedrichshafen24: defineRunway('EDNY', 47.67567, 9.52271, 239.95, 1367),
  schwaebischHall28: defineRunway('EDTY', 49.11747, 9.79234, 278.76, 1298),
  mengen25: defineRunway('EDTM', 48.05529, 9.38177, 256.6, 1810),
  augsburg25: defineRunway('EDMA', 48.427, 10.9399, 251.7, 1515),
  freiburg16: defineRunway('EDTF', 48.02579, 7.83085, 159.8, 799),
};
