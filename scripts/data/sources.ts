export const OURAIRPORTS_URL = 'https://davidmegginson.github.io/ourairports-data/';
export const OURAIRPORTS_FILE_NAMES = {
  airports: 'airports.csv',
  runways: 'runways.csv',
  frequencies: 'airport-frequencies.csv',
  navaids: 'navaids.csv',
};

/**
 * OurAirports files carry no date, so a build takes the modification date of airports.csv. npm
 * erases that date, hence this one for the snapshot in @cyanheads/ourairports-mcp-server@0.2.3.
 */
export const OURAIRPORTS_SNAPSHOT = {
  airportsSha256: '1cdae9ac126bdeea3cd22c305ab9e0292b7d260e98bdf0938fa8c511772abd77',
  date: '2026-06-13',
};

export const NASR_FILE_NAME = 'airports.json.gz';

/**
 * FAA NASR data. Only `entryPath` is extracted, and the package is never installed: earlier
 * versions of it were compromised.
 */
export const NASR_TARBALL = {
  url: 'https://registry.npmjs.org/@squawk/airport-data/-/airport-data-0.8.0.tgz',
  sha256: '68c90faefc36d1d89189839b23b6fd76b930f85850f83530353ca53073bc0109',
  entryPath: `package/data/${NASR_FILE_NAME}`,
};
