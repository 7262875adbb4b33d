import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { View } from 'react-native';

import { toPosition } from '@/aviation/mercator';
import { DAY_THEME } from '@/constants/theme';
import { getOwnshipObstacles } from '@/modules/map/ownship/ownshipObstacles';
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
import { createBoxObstacle, isObstructed, type Obstacle } from '@/modules/map/symbols/obstacles';
import { areLabelsStale, listPlacedLabels } from '@/modules/map/symbols/placedLabels';
import { createSymbolMarkers } from '@/modules/map/symbols/symbolMarkers';
import { ThemeProvider } from '@/providers/ThemeContext';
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

function createLayout(
  others: MapSymbol[],
  { pinned = [] as MapSymbol[], zoom = 10, obstacles = [] as Obstacle[] } = {}
) {
  const viewport = { ...VIEWPORT, camera: { ...CAMERA, zoom } };
  return layoutSymbols({ pinned, others, selectedId: null }, { viewport, obstacles });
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

  it('keeps the label of a symbol at the edge in view', () => {
    const layout = createLayout([createSymbol('EDXA', 392, 400)]);
    expect(layout.symbols[0].labelBox?.x).toBeLessThan(375);
  });

  it('does not bring the label of a symbol beyond the edge into view', () => {
    const layout = createLayout([createSymbol('EDXA', 410, 400)]);
    expect(layout.symbols[0].labelBox?.x).toBeGreaterThan(400);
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

describe('obstacles', () => {
  const BUTTONS = createBoxObstacle({ x: 338, y: 180, width: 50, height: 166 });
  const OWNSHIP = { position: getPositionAt(200, 400), directionTrueDeg: 30, roseRadius: 95 };
  const obstacles = [BUTTONS, ...getOwnshipObstacles(OWNSHIP, VIEWPORT)];

  function getLabelBox(x: number, y: number) {
    return createLayout([createSymbol('EDXA', x, y)], { obstacles }).symbols[0].labelBox;
  }

  it.each([
    ['the ownship', 200, 400, true],
    ['the band of the rose', 200, 485, true],
    ['the heading index', 200, 295, true],
    ['the buttons', 330, 250, true],
    ['the inside of the rose', 200, 450, false],
    ['open map', 60, 200, false],
  ])('a label on %s at %i, %i is obstructed: %s', (_description, x, y, expected) => {
    expect(isObstructed({ x, y, width: 36, height: 14 }, obstacles, 0)).toBe(expected);
  });

  it('never have a label under them', () => {
    assertProperty(
      fc.property(fc.nat(400), fc.nat(800), (x, y) => {
        const labelBox = getLabelBox(x, y);
        return labelBox === null || !isObstructed(labelBox, obstacles, 0);
      })
    );
  });

  it('leave a label to an airport anywhere in or near the rose', () => {
    const anyOffset = fc.integer({ min: -115, max: 115 });
    assertProperty(
      fc.property(anyOffset, anyOffset, (x, y) => getLabelBox(200 + x, 400 + y) !== null)
    );
  });

  it.each([
    ['a label that had to move away from its symbol has a leader', 400, 1],
    ['a label next to its symbol has no leader', 600, 0],
  ])('%s', (_description, y, leaderCount) => {
    const [placed] = createLayout([createSymbol('EDXA', 200, y)], { obstacles }).symbols;
    const [, label] = createSymbolMarkers(placed, DAY_THEME.colors);
    render(<ThemeProvider value={DAY_THEME}>{label.content}</ThemeProvider>);
    expect(screen.queryAllByTestId('label-leader')).toHaveLength(leaderCount);
  });

  it('leave no label to a symbol under a control', () => {
    expect(getLabelBox(345, 250)).toBeNull();
  });

  it('send an airspace label to its next position', () => {
    const candidates = [400, 600].map((y) => createLabel('ctr', 200, y));
    const layout = createLayout([], { obstacles });
    expect(declutterLabels(candidates, layout, NO_INSETS)).toEqual([candidates[1]]);
  });

  describe('as the map moves', () => {
    const layout = createLayout([createSymbol('EDXA', 363, 140)], { obstacles });
    const labels = listPlacedLabels(layout, []);

    function createViewAhead(distancePt: number) {
      const camera = { ...CAMERA, center: getPositionAt(200, 400 - distancePt) };
      return { viewport: { ...VIEWPORT, camera }, obstacles };
    }

    it('labels stay while they are clear', () => {
      expect(areLabelsStale(labels, layout, createViewAhead(8))).toBe(false);
    });

    it('labels are stale once one reaches an obstacle', () => {
      expect(areLabelsStale(labels, layout, createViewAhead(14))).toBe(true);
    });

    it('labels are stale once an obstacle is gone', () => {
      expect(areLabelsStale(labels, layout, { viewport: VIEWPORT, obstacles: [] })).toBe(true);
    });
  });
});
