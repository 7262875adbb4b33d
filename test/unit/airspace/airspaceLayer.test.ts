import { containsPosition } from '@/aviation/airspace/rings';
import { DAY_THEME } from '@/constants/theme';
import { createLabelCandidates } from '@/modules/map/airspace/layer/createLabelCandidates';
import { createShapeBuilder } from '@/modules/map/airspace/layer/createShapeBuilder';
import { createAirspace, createLimit } from '@/test/support/createAirspace';
import type { Airspace } from '@/types/airspace';

const { colors } = DAY_THEME;
const VIEW = { south: 48, west: 8, north: 49.5, east: 10 };

function buildShapes(airspaces: Airspace[], zoomLevel = 10) {
  return createShapeBuilder(zoomLevel, colors)(airspaces, () => 'none');
}

test('a CTR has a dashed blue edge and a faint red fill', () => {
  expect(buildShapes([createAirspace()])).toMatchObject([
    {
      polygon: { fillColor: `${colors.warning}21` },
      polylines: [{ isDashed: true, color: colors.airspace }],
    },
  ]);
});

test.each([
  ['clockwise', (ring: Airspace['rings'][0]) => ring],
  ['anticlockwise', (ring: Airspace['rings'][0]) => [...ring].reverse()],
])('the band of a TMA drawn %s lies inside it', (_, orient) => {
  const airspace = createAirspace({ kind: 'TMA', rings: createAirspace().rings.map(orient) });
  const [band] = buildShapes([airspace])[0].polylines;
  expect(band.points.every((point) => containsPosition(airspace, point))).toBe(true);
});

test('an airspace that is loaded again keeps its polygon object', () => {
  const build = createShapeBuilder(10, colors);
  const [first] = build([createAirspace()], () => 'none');
  expect(build([createAirspace()], () => 'none')[0].polygon).toBe(first.polygon);
});

describe('label candidates', () => {
  test('all lie inside their airspace', () => {
    const airspace = createAirspace();
    const markers = createLabelCandidates(buildShapes([airspace]), VIEW, colors);
    expect(markers.length).toBeGreaterThan(3);
    expect(markers.every(({ position }) => containsPosition(airspace, position))).toBe(true);
  });

  test('the first stays where it is while the view moves', () => {
    const shapes = buildShapes([createAirspace()]);
    const [before] = createLabelCandidates(shapes, VIEW, colors);
    const [after] = createLabelCandidates(shapes, { ...VIEW, west: 8.5, east: 10.5 }, colors);
    expect(after.position).toEqual(before.position);
  });

  test('the lowest airspace comes first', () => {
    const upper = createAirspace({ id: 'upper', floor: createLimit(2500) });
    const shapes = buildShapes([upper, createAirspace({ id: 'lower' })]);
    expect(createLabelCandidates(shapes, VIEW, colors)[0].id).toBe('airspace-lower');
  });

  test.each([
    ['EPTSA07', 'TSA'],
    ['Gaisberg', 'TRA'],
  ])('the reserved airspace %s is labelled %s', (name, code) => {
    const shapes = buildShapes([createAirspace({ kind: 'reserved', name })]);
    const [{ content }] = createLabelCandidates(shapes, VIEW, colors);
    expect(content.props).toMatchObject({ texts: { code } });
  });

  test('an airspace smaller than its label has none', () => {
    expect(createLabelCandidates(buildShapes([createAirspace()], 7), VIEW, colors)).toEqual([]);
  });
});
