export const UNIT_CHOICES = {
  speed: ['kt', 'kmh', 'mph'],
  altitude: ['ft', 'm'],
  distance: ['NM', 'km', 'SM'],
  runwayLength: ['m', 'ft'],
  fuel: ['L', 'USG', 'kg'],
  pressure: ['hPa', 'inHg'],
  temperature: ['C', 'F'],
} as const;

export type UnitDimension = keyof typeof UNIT_CHOICES;
export type Units = { [Dimension in UnitDimension]: (typeof UNIT_CHOICES)[Dimension][number] };
export type Unit = Units[UnitDimension];
export type FuelUnit = Units['fuel'];
