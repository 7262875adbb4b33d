import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { toTrueBearing } from '@/aviation/declination';
import { getDistanceNm } from '@/aviation/geodesy';
import {
  type Motion,
  type Pose,
  PREDICTION_MS,
  predictPose,
  unwrapPose,
} from '@/aviation/perspective/pose';
import { MS_PER_SECOND } from '@/constants/time';
import { type PositionState, usePositionStore } from '@/modules/position/positionStore';

/** Animating across a longer jump would show positions at which the aircraft never was. */
const MAX_ANIMATED_DISTANCE_NM = 0.1;
/** react-native-svg redraws on the CPU, which cannot keep up with a 120 Hz display. */
const FRAMES_PER_SECOND = 30;
const TIMING = {
  duration: PREDICTION_MS,
  easing: Easing.steps((FRAMES_PER_SECOND * PREDICTION_MS) / MS_PER_SECOND),
  // Skipping the animation would show a position that the aircraft has not reached.
  reduceMotion: ReduceMotion.Never,
};

/** Returns `null` without a position or an altitude. With no heading at all, the view faces north. */
export function getMotion(state: PositionState): Motion | null {
  const { guidanceFix: fix, compassHeadingMagneticDeg, declinationDeg, verticalSpeedFpm } = state;
  if (fix === null || fix.altMslFt === null) return null;
  return {
    fix,
    altitudeFt: fix.altMslFt,
    headingTrueDeg:
      fix.trackTrueDeg ?? toTrueBearing(compassHeadingMagneticDeg, declinationDeg) ?? 0,
    verticalSpeedFpm: verticalSpeedFpm ?? 0,
  };
}

/**
 * On each fix, the pose moves towards where the aircraft will be at the next one. Moving towards
 * the fix itself would leave the picture a second behind the needles. The caller never re-renders.
 */
export function useAnimatedPose(): SharedValue<Pose | null> {
  const positionStore = usePositionStore();
  const [initialPose] = useState(() => {
    const motion = getMotion(positionStore.getState());
    return motion && predictPose(motion, 0);
  });
  const pose = useSharedValue(initialPose);

  useEffect(() => {
    function followPosition(state: PositionState): void {
      const motion = getMotion(state);
      if (motion === null) return;
      let startPose = pose.get();
      if (!startPose || getDistanceNm(startPose, motion.fix) > MAX_ANIMATED_DISTANCE_NM) {
        startPose = predictPose(motion, 0);
        pose.set(startPose);
      }
      pose.set(withTiming(unwrapPose(predictPose(motion, PREDICTION_MS), startPose), TIMING));
    }

    followPosition(positionStore.getState());
    const unsubscribe = positionStore.subscribe(followPosition);
    return () => {
      unsubscribe();
      cancelAnimation(pose);
    };
  }, [pose, positionStore]);

  return pose;
}
