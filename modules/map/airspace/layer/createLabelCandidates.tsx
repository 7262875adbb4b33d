import { compareByFloor } from '@/aviation/airspace/limits';
import { createOverlapTest } from '@/aviation/airspace/rings';
import type { ThemeColors } from '@/constants/theme';
import type { Airspace, AirspaceKind } from '@/types/airspace';
import type { GeoBounds } from '@/types/geo';
import type { MapMarker } from '@/types/mapScene';

import { AIRSPACE_STYLES } from '../airspaceStyles';
import { formatChartLimit } from '../formatAirspace';
import { AirspaceLabel, getLabelWidth, LABEL_HEIGHT } from './AirspaceLabel';
import type { AirspaceShapes } from './createShapeBuilder';
import { findLabelPositions } from './findLabelPositions';

const MIN_LABELLED_SIZE_PT = 44;
const MAX_LABELLED_AIRSPACE_COUNT = 30;
/** A designator such as ED-R132 or CYR139, or the abbreviation of a parachuting area. */
const DESIGNATOR_PATTERN = /^(([A-Z]{2}-?)?[PRD]-?\d\w{0,4}|PARA)\b/;
const RESERVED_CODE_PATTERN = /(TSA|CBA)(?![A-Z])/;

/** D alone would read as class D. */
const SPECIAL_USE_CODES: Partial<Record<AirspaceKind, string>> = {
  prohibited: 'P',
  restricted: 'R',
  danger: 'DNG',
};

function getLabelCode({ kind, icaoClass, name }: Airspace): string {
  const specialUseCode = SPECIAL_USE_CODES[kind];
  if (specialUseCode) return DESIGNATOR_PATTERN.exec(name)?.[0] ?? specialUseCode;
  if (kind === 'reserved') return RESERVED_CODE_PATTERN.exec(name)?.[0] ?? 'TRA';
  if (kind === 'RMZ' || kind === 'TMZ') return kind;
  return icaoClass ?? (kind === 'other' ? '' : kind);
}

function compareByImportance(first: AirspaceShapes, second: AirspaceShapes): number {
  return (
    Number(first.emphasis === 'none') - Number(second.emphasis === 'none') ||
    Number(first.airspace.kind === 'other') - Number(second.airspace.kind === 'other') ||
    compareByFloor(first.airspace, second.airspace)
  );
}

/** Returns label markers, most important first. Those that share an id are alternatives. */
export function createLabelCandidates(
  allShapes: AirspaceShapes[],
  view: GeoBounds,
  colors: ThemeColors
): MapMarker[] {
  const isInView = createOverlapTest(view);
  return allShapes
    .filter(({ airspace, sizePt }) => sizePt >= MIN_LABELLED_SIZE_PT && isInView(airspace))
    .sort(compareByImportance)
    .slice(0, MAX_LABELLED_AIRSPACE_COUNT)
    .flatMap((shapes) => {
      const { airspace } = shapes;
      const color = colors[AIRSPACE_STYLES[airspace.kind].edgeColor];
      const texts = {
        code: getLabelCode(airspace),
        ceiling: formatChartLimit(airspace.ceiling),
        floor: formatChartLimit(airspace.floor),
      };
      const marker = {
        id: `airspace-${airspace.id}`,
        content: <AirspaceLabel texts={texts} color={color} />,
        contentKey: `${airspace.id} ${color}`,
        width: getLabelWidth(texts),
        height: LABEL_HEIGHT,
      };
      return findLabelPositions(shapes, marker.width, view).map((position) => ({
        ...marker,
        position,
      }));
    });
}
