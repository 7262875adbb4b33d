const EXTREME_COLUMNS = [
  'maxAltMsl',
  'minAltMsl',
  'maxAltAgl',
  'minAltAgl',
  'maxSpeedKt',
  'minSpeedKt',
];

function createIndex(name: string, columns: string): string {
  return `CREATE INDEX ${name} ON flights (${columns}, departedAt, id) WHERE isCounted;`;
}

/** Each index holds the counted flights in the order that one statistics query needs, so that none sorts. */
export const STATISTICS_SCHEMA = [
  ...EXTREME_COLUMNS.map((column) => createIndex(`${column}Ranking`, column)),
  createIndex('flightsByFuel', 'fuelType, fuelUnit, fuelAmount'),
  createIndex('flightsByRoute', 'fromIdent, toIdent'),
].join('\n');
