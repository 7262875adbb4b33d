import { type ReactElement, useMemo } from 'react';

import { selectDirectToTarget, useActiveNav } from '@/modules/guidance/activeNavStore';
import { useApproachLayer } from '@/modules/guidance/approach/useApproachLayer';
import { useDirectToLayer } from '@/modules/guidance/direct-to/useDirectToLayer';
import { AviationMap } from '@/modules/map/AviationMap';
import { getCoveredInsets, type MapFrame } from '@/modules/map/ownship/cameraAnchor';
import { useCamera } from '@/modules/map/ownship/cameraStore';
import { CompassRose } from '@/modules/map/ownship/CompassRose';
import { useDisplayedCamera } from '@/modules/map/ownship/useDisplayedCamera';
import { useOwnshipFootprint } from '@/modules/map/ownship/useOwnshipFootprint';
import { useOwnshipLayer } from '@/modules/map/ownship/useOwnshipLayer';
import type { Waypoint } from '@/types/airport';
import type { LatLon } from '@/types/geo';

import { getSelectedPosition, type MapMode } from './mapMode';

type Props = {
  mode: MapMode;
  frame: MapFrame;
  onPress(position: LatLon, waypoint: Waypoint | null): void;
  onLongPress(position: LatLon): void;
};

/** Subscribes to the position, so that a fix does not re-render the screen around it. */
export function MovingMap({ mode, frame, onPress, onLongPress }: Props): ReactElement {
  const camera = useDisplayedCamera(frame);
  const beginGesture = useCamera((state) => state.beginGesture);
  const endGesture = useCamera((state) => state.endGesture);

  const ownship = useOwnshipFootprint(frame, mode.kind === 'flight');
  const approach = useApproachLayer();
  const directToLayer = useDirectToLayer();
  const ownshipLayer = useOwnshipLayer();
  const targetPosition = useActiveNav(selectDirectToTarget);
  const selectedPosition = useMemo(() => getSelectedPosition(mode), [mode]);
  const insets = useMemo(() => getCoveredInsets(frame), [frame]);

  return (
    <AviationMap
      isLive
      camera={camera}
      layers={[approach.layer, ownshipLayer, directToLayer]}
      labels={approach.distanceMarks}
      selectedPosition={selectedPosition}
      targetPosition={targetPosition}
      insets={insets}
      coveredAreas={frame.coveredAreas}
      ownship={ownship}
      onPress={onPress}
      onLongPress={onLongPress}
      onGestureStart={() => beginGesture(camera)}
      onCameraChange={endGesture}>
      {ownship?.roseRadius != null && (
        <CompassRose
          frame={frame}
          radius={ownship.roseRadius}
          mapHeadingTrueDeg={camera.headingTrueDeg}
        />
      )}
    </AviationMap>
  );
}
