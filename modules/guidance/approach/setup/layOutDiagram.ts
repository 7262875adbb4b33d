import { toRadians } from '@/aviation/angles';
import { getRunwayExtent, type RunwayEnd } from '@/aviation/approach/runwayEnds';
import { fitCamera, toScreenPoint } from '@/aviation/mercator';
import type { ScreenPoint, ViewSize } from '@/types/mapScene';

export const TAG_SIZE = { width: 44, height: 30 };

const PADDING = { top: 50, right: 62, bottom: 50, left: 62 };
const MAX_ZOOM = 20;
/** A tag moves out along the extended centreline until it is clear of the others. */
const TAG_DISTANCES_PT = [32, 48, 64, 80, 96, 112];

export type DiagramEnd = {
  end: RunwayEnd;
  start: ScreenPoint;
  threshold: ScreenPoint;
  finish: ScreenPoint;
  tag: ScreenPoint;
  /** True where no free position was left. The tag then shows only while its end is selected. */
  isTagCrowded: boolean;
};

function isFreePosition(point: ScreenPoint, placedEnds: DiagramEnd[], size: ViewSize): boolean {
  const { width, height } = TAG_SIZE;
  const isInside =
    Math.abs(point.x - size.width / 2) <= (size.width - width) / 2 &&
    Math.abs(point.y - size.height / 2) <= (size.height - height) / 2;
  const overlapsTag = placedEnds.some(
    ({ tag, isTagCrowded }) =>
      !isTagCrowded && Math.abs(tag.x - point.x) < width && Math.abs(tag.y - point.y) < height
  );
  return isInside && !overlapsTag;
}

/** Fits the runways into `size`, north up. An end with no course is left out. */
export function layOutDiagram(ends: RunwayEnd[], size: ViewSize): DiagramEnd[] {
  const drawableEnds = ends.flatMap((end) => {
    const { threshold, courseTrueDeg } = end.data;
    if (courseTrueDeg === null) return [];
    return [
      { end, courseTrueDeg, extent: getRunwayExtent(end.runway, { threshold, courseTrueDeg }) },
    ];
  });
  if (drawableEnds.length === 0) return [];

  const points = drawableEnds.flatMap(({ extent }) => extent);
  const viewport = { ...size, camera: fitCamera(points, size, PADDING, MAX_ZOOM) };
  const placedEnds: DiagramEnd[] = [];
  for (const { end, courseTrueDeg, extent } of drawableEnds) {
    const [start, finish] = extent.map((position) => toScreenPoint(position, viewport));
    const candidates = TAG_DISTANCES_PT.map((distancePt) => ({
      x: start.x - distancePt * Math.sin(toRadians(courseTrueDeg)),
      y: start.y + distancePt * Math.cos(toRadians(courseTrueDeg)),
    }));
    const freePosition = candidates.find((point) => isFreePosition(point, placedEnds, size));
    placedEnds.push({
      end,
      start,
      threshold: toScreenPoint(end.data.threshold, viewport),
      finish,
      tag: freePosition ?? candidates[0],
      isTagCrowded: freePosition === undefined,
    });
  }
  return placedEnds;
}
