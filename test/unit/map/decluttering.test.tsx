import fc from 'fast-check';
import { View } from 'react-native';

import { toPosition } from '@/aviation/mercator';
import { areBoxesOverlapping } from '@/modules/map/symbols/CollisionIndex';
import { declutterLabels, MAX_LABEL_COUNT } from '@/modules/map/symbols/declutterLabels';
import {
  findWaypointAt,
  getOccupiedBoxes,
  layoutSymbols,
  MAX_SYMBOL_COUNT,
  type SymbolLayout,
} from '@/modules/map/symbols/layoutSymbols';
import { createAirportSymbol, type MapSymbol } from '@/modules/map/symbols/mapSymbols';
import { assertProperty } from '@/test/support/assertProperty';
import type { AirportSummary } from '@/types/airport';

const CAMERA = { center: { lat: 48, lon: 9 }, zoom: 10, headingTrueDeg: 30 };
const VIEWPORT = { camera: CAMERA, width: 400, height: 800 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const getPositionAt = (x: number, y: number) => toPosition({ x, y }, VIEWPORT);

function createSymbol(ident: string, x: number, y: number, changes: Partial<AirportSummary> = {}) {
  return createAirportSymbol({
    ...getPositionAt(x, y),
    ident,
    name: 'Test Field',
    municipality: null,
    countryCode: 'DE',
    icaoCode: null,
    size: 'small',
    elevFt: null,
    longestRunwayM: null,
    mainRunwayTrueDeg: null,
    hasTower: false,
    ...changes,
  });
}

function createLayout(others: MapSymbol[], { pinned = [] as MapSymbol[], zoom = 10 } = {}) {
  const viewport = { ...VIEWPORT, camera: { ...CAMERA, zoom } };
  return layoutSymbols({ pinned, others, selectedId: null }, viewport);
}

function createLabel(id: string, x: number, y: number) {
  const position = getPositionAt(x, y);
  return { id, position, content: <View />, width: 60, height: 30, contentKey: id };
}

const getLabels = ({ symbols }: SymbolLayout) => symbols.map(({ symbol }) => symbol.label);

describe('layoutSymbols', () => {
  it('never lets symbols or labels overlap', () => {
    const anyPoints = fc.array(fc.tuple(fc.nat(300), fc.nat(300)), {
      minLength: 30,
      maxLength: 60,
    });
    assertProperty(
      fc.property(anyPoints, (points) => {
        const symbols = points.map(([x, y], index) => createSymbol(`ED${index}`, x, y));
        const boxes = getOccupiedBoxes(createLayout(symbols));
        return boxes.every((box, index) =>
          boxes.slice(index + 1).every((other) => !areBoxesOverlapping(box, other))
        );
      })
    );
  });

  it('keeps the larger of two airports that overlap', () => {
    const symbols = [
      createSymbol('EDXS', 200, 400),
      createSymbol('EDXL', 205, 400, { size: 'large' }),
    ];
    expect(getLabels(createLayout(symbols))).toEqual(['EDXL']);
  });

  it('keeps a pinned symbol instead of a larger airport', () => {
    const pinned = [createSymbol('EDXS', 200, 400)];
    const layout = createLayout([createSymbol('EDXL', 205, 400, { size: 'large' })], { pinned });
    expect(getLabels(layout)).toEqual(['EDXS']);
  });

  it('hides small airports in an overview', () => {
    expect(getLabels(createLayout([createSymbol('EDXS', 200, 400)], { zoom: 7 }))).toEqual([]);
  });

  it('caps the number of symbols', () => {
    const symbols = Array.from({ length: 200 }, (_, index) =>
      createSymbol(`ED${index}`, (index % 10) * 40, Math.floor(index / 10) * 40)
    );
    expect(createLayout(symbols).symbols).toHaveLength(MAX_SYMBOL_COUNT);
  });

  it('moves a label above its symbol when another symbol is below', () => {
    const layout = createLayout([createSymbol('EDXA', 200, 400), createSymbol('EDXB', 200, 432)]);
    expect(layout.symbols[0].labelBox?.y).toBeLessThan(400);
  });

  it('labels an airstrip that has no code with its shortened municipality', () => {
    const symbol = createSymbol('DE-0114', 200, 400, { municipality: 'Kirchheim unter Teck' });
    expect(symbol.label).toBe('Kirchheim un…');
  });

  it("leaves the county out of an airstrip's label", () => {
    expect(createSymbol('GB-0381', 0, 0, { municipality: 'Hook, Hampshire' }).label).toBe('Hook');
  });

  it("leaves a district in parentheses out of an airstrip's label", () => {
    const symbol = createSymbol('DE-0686', 0, 0, { municipality: 'Hohenstein (Alb)' });
    expect(symbol.label).toBe('Hohenstein');
  });
});

describe('findWaypointAt', () => {
  const layout = createLayout([createSymbol('EDXA', 200, 400), createSymbol('EDXB', 245, 400)]);

  it.each([
    ['24 pt from a symbol', 176, 400, 'EDXA'],
    ['between two symbols', 224, 395, 'EDXB'],
    ['on the far corner of a label', 183, 428, 'EDXA'],
  ])('finds the waypoint for a press %s', (_description, x, y, ident) => {
    expect(findWaypointAt(getPositionAt(x, y), layout)).toMatchObject({ airport: { ident } });
  });

  it('returns null for a press on empty ground', () => {
    expect(findWaypointAt(getPositionAt(200, 350), layout)).toBeNull();
  });
});

describe('declutterLabels', () => {
  const layout = createLayout([createSymbol('EDXA', 200, 400)]);

  it('keeps only the first alternative that is clear of the symbols', () => {
    const candidates = [400, 200, 600].map((y) => createLabel('ctr', 200, y));
    expect(declutterLabels(candidates, layout, NO_INSETS)).toEqual([candidates[1]]);
  });

  it('drops a label that overlaps an earlier one', () => {
    const candidates = [createLabel('ctr', 200, 200), createLabel('tma', 230, 210)];
    expect(declutterLabels(candidates, layout, NO_INSETS)).toEqual([candidates[0]]);
  });

  it('drops a label that an overlay would cover', () => {
    const insets = { ...NO_INSETS, top: 120 };
    expect(declutterLabels([createLabel('ctr', 200, 100)], layout, insets)).toEqual([]);
  });

  it('caps the number of labels', () => {
    const candidates = Array.from({ length: 20 }, (_, index) =>
      createLabel(`tma-${index}`, 60, 20 + index * 38)
    );
    expect(declutterLabels(candidates, layout, NO_INSETS)).toHaveLength(MAX_LABEL_COUNT);
  });
});
