import type { ReactElement } from 'react';

import { toScreenPoint } from '@/aviation/mercator';
import { AviationMap } from '@/modules/map/AviationMap';
import { OWNSHIP_SIZE, OwnshipSymbol } from '@/modules/map/ownship/OwnshipSymbol';
import { Balloon, BALLOON_FRAME, getBalloonShift } from '@/modules/replay/Balloon';
import { usePlayback } from '@/modules/replay/playbackStore';
import type { ReplayTrack } from '@/modules/replay/replayTrack';
import { useBalloonText } from '@/modules/replay/useBalloonText';
import type { ReplayCamera } from '@/modules/replay/useReplayCamera';
import { useTrackLayer } from '@/modules/replay/useTrackLayer';
import { useTheme } from '@/providers/ThemeContext';
import type { EdgeInsets, MapLayer, MapViewport, ViewSize } from '@/types/mapScene';

function useAircraftLayer(): MapLayer {
  const { colors } = useTheme();
  const { position, trackTrueDeg, point } = usePlayback((state) => state.frame);
  const color = point ? colors.ownship : colors.secondaryText;
  const hasDirection = trackTrueDeg !== null;
  const marker = {
    id: 'replay-aircraft',
    position,
    content: (
      <OwnshipSymbol color={color} outlineColor={colors.onInstrument} hasDirection={hasDirection} />
    ),
    contentKey: [color, hasDirection].join(),
    width: OWNSHIP_SIZE,
    height: OWNSHIP_SIZE,
    rotationTrueDeg: trackTrueDeg ?? 0,
  };
  return { id: 'replay-aircraft', markers: [marker] };
}

function useBalloonLayer(viewport: MapViewport, insets: EdgeInsets): MapLayer {
  const { isNight } = useTheme();
  const position = usePlayback((state) => state.frame.position);
  const text = useBalloonText();
  const { x } = toScreenPoint(position, viewport);
  const shift = getBalloonShift(text, x, insets.left, viewport.width - insets.right);
  const marker = {
    id: 'replay-balloon',
    position,
    content: <Balloon text={text} shift={shift} />,
    contentKey: [text, shift, isNight].join(),
    ...BALLOON_FRAME,
  };
  return { id: 'replay-balloon', markers: [marker] };
}

type Props = {
  track: ReplayTrack;
  /** The departure and arrival airports. */
  airportIdents: string[];
  camera: ReplayCamera;
  insets: EdgeInsets;
  onSizeChange(size: ViewSize): void;
};

/** Each frame changes the aircraft and balloon layers. The renderer redraws no other layer. */
export function ReplayMap({
  track,
  airportIdents,
  camera,
  insets,
  onSizeChange,
}: Props): ReactElement {
  const { viewport, startGesture, endGesture } = camera;
  const trackLayer = useTrackLayer(track, viewport.camera.zoom);
  const aircraftLayer = useAircraftLayer();
  const balloonLayer = useBalloonLayer(viewport, insets);
  return (
    <AviationMap
      camera={viewport.camera}
      layers={[trackLayer, aircraftLayer, balloonLayer]}
      pinnedAirportIdents={airportIdents}
      insets={insets}
      onGestureStart={startGesture}
      onCameraChange={endGesture}
      onSizeChange={onSizeChange}
    />
  );
}
