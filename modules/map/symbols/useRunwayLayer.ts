import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getDestination } from '@/aviation/geodesy';
import { getMetersPerPoint, getViewportBounds } from '@/aviation/mercator';
import { METERS_PER_NM } from '@/aviation/units';
import { useStorage } from '@/providers/ServicesContext';
import { useTheme } from '@/providers/ThemeContext';
import type { MapLayer, MapViewport } from '@/types/mapScene';

import { getRunwayOutlines, type RunwayOutline } from './runwayOutlines';
import { createTextMarker } from './symbolMarkers';
import { getMapPalette } from '../mapPalette';

const OUTLINE_MIN_ZOOM = 11.5;
const DESIGNATOR_MIN_ZOOM = 12;
const CENTERLINE_MIN_ZOOM = 14.5;
const MAX_AIRPORT_COUNT = 12;
const DESIGNATOR_OFFSET_PT = 18;

/** A runway can be in view while its airport's reference point is this far outside. */
const MAX_RUNWAY_REACH_M = 4000;

const NO_OUTLINES: RunwayOutline[] = [];

/** The result keeps its identity while the same airports are near the view. */
function useRunwayOutlines(viewport: MapViewport): RunwayOutline[] {
  const { aviation } = useStorage();
  const isEnabled = viewport.camera.zoom >= OUTLINE_MIN_ZOOM;
  const { data: idents = [] } = useQuery({
    queryKey: ['runwayAirports', viewport],
    async queryFn() {
      const marginPt = MAX_RUNWAY_REACH_M / getMetersPerPoint(viewport.camera);
      const bounds = getViewportBounds(viewport, marginPt);
      const airports = await aviation.findAirportsInBounds(bounds, MAX_AIRPORT_COUNT);
      return airports.map(({ ident }) => ident);
    },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  const { data: outlines = NO_OUTLINES } = useQuery({
    queryKey: ['runwayOutlines', idents],
    queryFn: async () => (await aviation.getAirports(idents)).flatMap(getRunwayOutlines),
    enabled: isEnabled && idents.length > 0,
    placeholderData: keepPreviousData,
  });
  return isEnabled ? outlines : NO_OUTLINES;
}

/** Runways to scale. The markers are their designators, which still need decluttering. */
export function useRunwayLayer(viewport: MapViewport): Required<MapLayer> {
  const theme = useTheme();
  const outlines = useRunwayOutlines(viewport);
  const { camera } = viewport;
  const hasCenterlines = camera.zoom >= CENTERLINE_MIN_ZOOM;

  const shapes = useMemo(() => {
    const palette = getMapPalette(theme);
    const polygons = outlines.map(({ id, ring, isPaved }) => {
      const color = isPaved ? palette.pavedRunway : palette.unpavedRunway;
      return { id, ring, fillColor: color, strokeColor: color, strokeWidth: 2 };
    });
    const polylines = outlines
      .filter(({ isPaved }) => isPaved && hasCenterlines)
      .map(({ id, ends }) => ({
        id: `${id}-centerline`,
        points: ends.map(({ threshold }) => threshold),
        color: palette.runwayMarking,
        width: 1.25,
        isDashed: true,
      }));
    return { polygons, polylines };
  }, [outlines, hasCenterlines, theme]);

  return useMemo(() => {
    const offsetNm = (DESIGNATOR_OFFSET_PT * getMetersPerPoint(camera)) / METERS_PER_NM;
    const labelledOutlines = camera.zoom >= DESIGNATOR_MIN_ZOOM ? outlines : [];
    const markers = labelledOutlines.flatMap(({ id, ends }) =>
      ends.map(({ ident, edge, outwardTrueDeg }) =>
        createTextMarker({
          id: `${id}-end-${ident}`,
          position: getDestination(edge, outwardTrueDeg, offsetNm),
          text: ident,
          color: theme.colors.secondaryText,
        })
      )
    );
    return { id: 'runways', ...shapes, markers };
  }, [shapes, outlines, camera, theme]);
}
