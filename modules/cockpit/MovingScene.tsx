import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, type PathProps, Stop } from 'react-native-svg';

import { buildFrame, type Frame, type FramePaths } from '@/aviation/perspective/frame';
import type { Lens } from '@/aviation/perspective/projection';
import type { Route } from '@/aviation/perspective/scenery';
import { usePosition } from '@/modules/position/positionStore';
import { useTheme } from '@/providers/ThemeContext';
import type { LatLon } from '@/types/geo';

import { FrameLabel } from './FrameLabel';
import { useScenePalette } from './scenePalette';
import { useAnimatedPose } from './useAnimatedPose';
import { useScenery } from './useScenery';

/** The grid fades in over this distance under the horizon, where its lines crowd together. */
const GRID_FADE_PT = 70;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type FramePathProps = PathProps & { frame: DerivedValue<Frame | null>; name: keyof FramePaths };

function FramePath({ frame, name, ...pathProps }: FramePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: frame.get()?.paths[name] ?? '' }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      strokeLinejoin="round"
      testID={`scene-${name}`}
      {...pathProps}
    />
  );
}

type Props = { origin: LatLon; route: Route; lens: Lens; pitchDeg: number; horizonY: number };

/** Everything that moves. Each frame is computed and applied on the UI thread, with no render. */
export function MovingScene({ origin, route, lens, pitchDeg, horizonY }: Props): ReactElement {
  const { colors } = useTheme();
  const palette = useScenePalette();
  const gridId = useId();
  const scenery = useScenery(origin, route);
  const pose = useAnimatedPose();
  const hasFlightPathMarker = usePosition(
    ({ guidanceFix: fix, verticalSpeedFpm }) =>
      fix !== null && fix.trackTrueDeg !== null && fix.speedKt !== null && verticalSpeedFpm !== null
  );
  const frame = useDerivedValue(() => {
    const currentPose = pose.get();
    return currentPose && buildFrame(scenery, currentPose, { lens, pitchDeg, hasFlightPathMarker });
  });

  const grid = { frame, stroke: `url(#${gridId})` };
  const line = { frame, stroke: palette.line };
  const box = { frame, stroke: colors.courseOnInstrument };
  return (
    <View style={StyleSheet.absoluteFill} testID="moving-scene">
      <Svg width={lens.width} height={lens.height}>
        <Defs>
          <LinearGradient
            id={gridId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={0}
            y1={horizonY}
            y2={horizonY + GRID_FADE_PT}>
            <Stop offset={0} stopColor={palette.line} stopOpacity={0.03} />
            <Stop offset={1} stopColor={palette.line} stopOpacity={0.16} />
          </LinearGradient>
        </Defs>
        <FramePath name="fineGrid" {...grid} strokeWidth={0.8} />
        <FramePath name="coarseGrid" {...grid} strokeWidth={1.2} />
        <FramePath name="groundTrack" {...line} strokeWidth={2} strokeOpacity={0.6} />
        <FramePath name="farBoxes" {...box} strokeWidth={1.2} strokeOpacity={0.75} />
        <FramePath name="unpavedRunways" {...line} fill={palette.turf} strokeWidth={1} />
        <FramePath name="pavedRunways" {...line} fill={palette.pavement} strokeWidth={1.2} />
        <FramePath name="markings" frame={frame} fill={palette.line} />
        <FramePath name="labelTicks" {...line} strokeWidth={1.5} />
        <FramePath name="middleBoxes" {...box} strokeWidth={2.2} strokeOpacity={0.9} />
        <FramePath name="nearBoxes" {...box} strokeWidth={3.5} />
        <FramePath name="ownship" {...line} fill={colors.ownship} strokeWidth={2} />
        <FramePath
          name="flightPathMarker"
          frame={frame}
          stroke={palette.flightPathMarker}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      {scenery.headingLabels.map((label) => (
        <FrameLabel key={label.id} frame={frame} label={label} kind="heading" />
      ))}
      {scenery.placeLabels.map((label) => (
        <FrameLabel key={label.id} frame={frame} label={label} kind="place" />
      ))}
    </View>
  );
}
