import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { toRadians } from '@/aviation/angles';
import { getHorizonY, type Lens } from '@/aviation/perspective/projection';
import { roundToOriginStep, type Route } from '@/aviation/perspective/scenery';
import { type PositionState, usePosition } from '@/modules/position/positionStore';
import type { LatLon } from '@/types/geo';

import { Backdrop } from './Backdrop';
import { MovingScene } from './MovingScene';
import { TitleShade } from './TitleShade';
import { getMotion } from './useAnimatedPose';

/** Looking straight down, the horizon is infinitely far above the view. SVG needs a finite value. */
const MIN_HORIZON_Y = -2000;

type Props = {
  route: Route;
  lens: Lens;
  pitchDeg: number;
  /** The height at the top that the status bar and the title cover. */
  titleHeight: number;
  /** False while another screen covers the view: nothing then runs. */
  isActive: boolean;
};

function selectOrigin(state: PositionState): LatLon | null {
  const fix = getMotion(state)?.fix;
  return fix ? { lat: roundToOriginStep(fix.lat), lon: roundToOriginStep(fix.lon) } : null;
}

/** The world ahead. Without a current position and altitude it shows only sky and ground. */
export const SyntheticView = memo(function SyntheticView({
  isActive,
  titleHeight,
  ...props
}: Props): ReactElement {
  const { lens, pitchDeg } = props;
  const origin = usePosition(useShallow((state) => (isActive ? selectOrigin(state) : null)));
  const horizonY = Math.max(getHorizonY(lens, toRadians(pitchDeg)), MIN_HORIZON_Y);
  return (
    <View aria-hidden style={[styles.view, { width: lens.width, height: lens.height }]}>
      <Backdrop lens={lens} horizonY={horizonY} />
      {origin && <MovingScene {...props} origin={origin} horizonY={horizonY} />}
      <TitleShade width={lens.width} height={titleHeight} />
    </View>
  );
});

const styles = StyleSheet.create({
  view: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
});
