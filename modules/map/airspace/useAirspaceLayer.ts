import { useEffect, useMemo } from 'react';

import { compareByFloor, getPossibleAltitudeRange } from '@/aviation/airspace/limits';
import { createOverlapTest } from '@/aviation/airspace/rings';
import { getViewportBounds } from '@/aviation/mercator';
import { useTheme } from '@/providers/ThemeContext';
import type { Airspace } from '@/types/airspace';
import type { MapLayer, MapViewport } from '@/types/mapScene';

import { FAR_ABOVE_FT, useAirspaceOptions } from './airspaceOptionsStore';
import { type DrawingStatus, useAirspaceStatus } from './airspaceStatusStore';
import { createLabelCandidates } from './layer/createLabelCandidates';
import { createShapeBuilder } from './layer/createShapeBuilder';
import { useLoadedAirspaces } from './layer/useLoadedAirspaces';

/** Each airspace is one to three native overlays. */
export const MAX_DRAWN_AIRSPACE_COUNT = 250;
const NO_IDS: string[] = [];

/** Lower airspace is drawn on top. The id keeps the order stable from one load to the next. */
function compareByDrawingOrder(first: Airspace, second: Airspace): number {
  return compareByFloor(second, first) || (first.id < second.id ? -1 : 1);
}

/** Leaves out airspace far above the aircraft, and adds `warnedAirspace` even if it is hidden. */
function selectShownAirspaces(
  airspaces: Airspace[],
  altitudeFt: number | null,
  warnedAirspace: Airspace | null
): Airspace[] {
  const maxFloorFt = altitudeFt === null ? Infinity : altitudeFt + FAR_ABOVE_FT;
  const shownAirspaces = airspaces.filter(
    (airspace) =>
      airspace.id !== warnedAirspace?.id &&
      getPossibleAltitudeRange(airspace).lowestFt <= maxFloorFt
  );
  return warnedAirspace ? [warnedAirspace, ...shownAirspaces] : shownAirspaces;
}

/**
 * Returns the airspace in view. Its markers are label candidates, which the caller declutters.
 * Only a map that `isLive` reflects where the aircraft is now.
 */
export function useAirspaceLayer(viewport: MapViewport, isLive = false): MapLayer {
  const { colors } = useTheme();
  const zoomLevel = Math.round(viewport.camera.zoom);
  const { airspaces, isTruncated, isLoading, isError } = useLoadedAirspaces(viewport, zoomLevel);
  const hidesKinds = useAirspaceOptions(({ hiddenKinds }) =>
    hiddenKinds.some((kind) => kind !== 'other')
  );
  const hidesFarAbove = useAirspaceOptions((state) => isLive && state.hidesFarAbove);
  const altitudeFt = useAirspaceStatus((state) => (hidesFarAbove ? state.coarseAltitudeFt : null));
  const occupiedIds = useAirspaceStatus((state) => (isLive ? state.occupiedIds : NO_IDS));
  const warnedAirspace = useAirspaceStatus(({ warning }) => (isLive && warning?.airspace) || null);
  const setDrawingStatus = useAirspaceStatus((state) => state.setDrawingStatus);

  const shownAirspaces = useMemo(
    () => selectShownAirspaces(airspaces, altitudeFt, warnedAirspace),
    [airspaces, altitudeFt, warnedAirspace]
  );
  const buildShapes = useMemo(() => createShapeBuilder(zoomLevel, colors), [zoomLevel, colors]);
  const { allShapes, polygons, polylines } = useMemo(() => {
    const shapes = buildShapes(
      shownAirspaces.slice(0, MAX_DRAWN_AIRSPACE_COUNT).sort(compareByDrawingOrder),
      (id) =>
        occupiedIds.includes(id) ? 'occupied' : id === warnedAirspace?.id ? 'warned' : 'none'
    );
    return {
      allShapes: shapes,
      polygons: shapes.map(({ polygon }) => polygon),
      polylines: shapes.flatMap((airspaceShapes) => airspaceShapes.polylines),
    };
  }, [buildShapes, shownAirspaces, occupiedIds, warnedAirspace]);

  const view = useMemo(() => getViewportBounds(viewport), [viewport]);
  const drawingStatus = getDrawingStatus();
  useEffect(() => {
    if (isLive) setDrawingStatus(drawingStatus);
  }, [isLive, drawingStatus, setDrawingStatus]);

  function getDrawingStatus(): DrawingStatus {
    if (isError) return 'failed';
    if (isLoading) return 'loading';
    const isInView = createOverlapTest(view);
    if (isTruncated || shownAirspaces.slice(MAX_DRAWN_AIRSPACE_COUNT).some(isInView))
      return 'partial';
    return hidesKinds && !shownAirspaces.some(isInView) ? 'hidden' : 'complete';
  }

  return useMemo(() => {
    const markers = createLabelCandidates(allShapes, view, colors);
    return { id: 'airspace', polygons, polylines, markers };
  }, [allShapes, polygons, polylines, view, colors]);
}
