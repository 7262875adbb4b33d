export const SQUARE_RING = [
  [9, 48],
  [9, 49],
  [10, 49],
  [10, 48],
  [9, 48],
];

export function createOpenAipFeature(
  properties: object = {},
  geometry: object | null = { type: 'Polygon', coordinates: [SQUARE_RING] }
) {
  return {
    type: 'Feature',
    geometry,
    properties: {
      name: 'TEST',
      type: 4,
      icaoClass: 3,
      lowerLimit: { value: 0, unit: 1, referenceDatum: 0 },
      upperLimit: { value: 3500, unit: 1, referenceDatum: 1 },
      ...properties,
    },
  };
}

export function createOpenAipText(features: unknown[] = [createOpenAipFeature()]) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}
