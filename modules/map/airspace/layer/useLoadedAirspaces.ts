import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { containsBounds } from '@/aviation/airspace/rings';
import { getViewportBounds, getWorldSize } from '@/aviation/mercator';
import { type Airspace, AIRSPACE_KINDS } from '@/types/airspace';
import type { GeoBounds } from '@/types/geo';
import type { MapViewport } from '@/types/mapScene';

import { useAirspaceOptions } from '../airspaceOptionsStore';
import { AIRSPACE_QUERY_KEY, useAirspaceRepository } from '../AirspaceRepositoryContext';

/** Further out, a view spans several countries and thousands of airspaces. */
const MIN_ZOOM_LEVEL = 7;
const MARGIN_PT = 120;
const GRID_STEP_PT = 96;
const MAX_LOADED_COUNT = 700;
const NO_AIRSPACES: Airspace[] = [];

type LoadedAirspaces = {
  /** Nearest to the centre of the view first. */
  airspaces: Airspace[];
  isTruncated: boolean;
  /** Part of the view has not been read yet. */
  isLoading: boolean;
  isError: boolean;
};

/** Widens the view to a grid, so that a moving map repeats one query until it crosses a line. */
function getLoadBounds(viewport: MapViewport, zoomLevel: number): GeoBounds {
  const { south, west, north, east } = getViewportBounds(viewport, MARGIN_PT);
  const stepDeg = (360 * GRID_STEP_PT) / getWorldSize(zoomLevel);
  return {
    south: Math.floor(south / stepDeg) * stepDeg,
    west: Math.floor(west / stepDeg) * stepDeg,
    north: Math.ceil(north / stepDeg) * stepDeg,
    east: Math.ceil(east / stepDeg) * stepDeg,
  };
}

/** Loads the airspaces in and around the view, of the kinds that the pilot has not hidden. */
export function useLoadedAirspaces(viewport: MapViewport, zoomLevel: number): LoadedAirspaces {
  const repository = useAirspaceRepository();
  const hiddenKinds = useAirspaceOptions((state) => state.hiddenKinds);
  const kinds = AIRSPACE_KINDS.filter((kind) => !hiddenKinds.includes(kind));
  const bounds = zoomLevel >= MIN_ZOOM_LEVEL ? getLoadBounds(viewport, zoomLevel) : null;
  const { data, isPlaceholderData, isError } = useQuery({
    queryKey: [AIRSPACE_QUERY_KEY, 'inBounds', bounds, kinds],
    queryFn: async () =>
      bounds && {
        bounds,
        airspaces: await repository.findInBounds(bounds, { kinds, limit: MAX_LOADED_COUNT }),
      },
    placeholderData: keepPreviousData,
  });
  const airspaces = data?.airspaces ?? NO_AIRSPACES;
  // While the next query runs, the margin of the previous result usually still fills the view.
  const isViewLoaded =
    data && (!isPlaceholderData || containsBounds(data.bounds, getViewportBounds(viewport)));
  return {
    airspaces,
    isTruncated: !bounds || airspaces.length === MAX_LOADED_COUNT,
    isLoading: bounds !== null && !isViewLoaded,
    isError,
  };
}
