import { ALERT_CEILING_FT, type Guidance } from './guidance';

/** The values are the spoken text, which is English in every language. */
export type Callout = '1000' | '500' | 'minimums' | 'glideslope' | 'too low';

export const URGENT_CALLOUTS: Callout[] = ['too low', 'glideslope', 'minimums'];

const HEIGHT_CALLOUTS: { callout: Callout; heightFt: number }[] = [
  { callout: 'minimums', heightFt: 200 },
  { callout: '500', heightFt: 500 },
  { callout: '1000', heightFt: 1000 },
];

/** After a jump in altitude to further below a height, announcing it would be false. */
const MAX_HEIGHT_OVERSHOOT_FT = 100;
/** Both distances are far beyond position noise, so that noise cannot start a new approach. */
const REARM_PAST_THRESHOLD_NM = 0.1;
const REARM_RETREAT_NM = 0.5;
/** In a climb this steep, a lower height than the previous one is altitude noise. */
const MIN_CLIMB_FPM = 300;
const MAX_TAXI_SPEED_KT = 30;
const MAX_TAXI_HEIGHT_FT = 100;

/** What has happened in the current approach. */
export type CalloutState = {
  firedCallouts: Callout[];
  closestDistanceNm: number | null;
  /** A takeoff roll before a displaced threshold meets the definition of final. */
  hasTaxied: boolean;
  previousHeightFt: number | null;
  wasLowPathAlert: boolean;
};

export const INITIAL_CALLOUT_STATE: CalloutState = {
  firedCallouts: [],
  closestDistanceNm: null,
  hasTaxied: false,
  previousHeightFt: null,
  wasLowPathAlert: false,
};

/** An approach ends past the threshold, or when a go-around leads away from it again. */
function hasApproachEnded({ closestDistanceNm }: CalloutState, { offset }: Guidance): boolean {
  if (offset === null || closestDistanceNm === null) return false;
  return (
    offset.distanceNm < -REARM_PAST_THRESHOLD_NM ||
    offset.distanceNm > closestDistanceNm + REARM_RETREAT_NM
  );
}

function findPathCallout(state: CalloutState, guidance: Guidance): Callout | null {
  const { heightFt, verticalNeedleDots, isLowPathAlert } = guidance;
  if (heightFt === null || verticalNeedleDots === null || heightFt >= ALERT_CEILING_FT) return null;
  if (state.firedCallouts.includes('glideslope')) {
    return isLowPathAlert && !state.wasLowPathAlert ? 'too low' : null;
  }
  return Math.abs(verticalNeedleDots) > 1 ? 'glideslope' : null;
}

function findHeightCallout(
  { previousHeightFt }: CalloutState,
  { heightFt }: Guidance,
  verticalSpeedFpm: number | null
): Callout | null {
  const isClimbing = verticalSpeedFpm !== null && verticalSpeedFpm >= MIN_CLIMB_FPM;
  if (previousHeightFt === null || heightFt === null || isClimbing) return null;
  const crossed = HEIGHT_CALLOUTS.find(
    (trigger) =>
      previousHeightFt > trigger.heightFt &&
      heightFt <= trigger.heightFt &&
      heightFt >= trigger.heightFt - MAX_HEIGHT_OVERSHOOT_FT
  );
  return crossed?.callout ?? null;
}

function isTaxiing({ groundSpeedKt, heightFt }: Guidance): boolean {
  if (groundSpeedKt === null || heightFt === null) return false;
  return groundSpeedKt < MAX_TAXI_SPEED_KT && Math.abs(heightFt) < MAX_TAXI_HEIGHT_FT;
}

/** Takes one guidance update, and returns the callouts that are due, the most urgent first. */
export function advanceCallouts(
  previousState: CalloutState,
  guidance: Guidance,
  verticalSpeedFpm: number | null
): { state: CalloutState; callouts: Callout[] } {
  const state = hasApproachEnded(previousState, guidance) ? INITIAL_CALLOUT_STATE : previousState;
  const { status, offset, heightFt, isLowPathAlert } = guidance;
  const nextState = { ...state, previousHeightFt: heightFt, wasLowPathAlert: isLowPathAlert };
  if (status !== 'onFinal' || offset === null) return { state: nextState, callouts: [] };

  const hasTaxied = state.hasTaxied || isTaxiing(guidance);
  const candidates = hasTaxied
    ? []
    : [findPathCallout(state, guidance), findHeightCallout(state, guidance, verticalSpeedFpm)];
  const callouts = candidates.filter(
    (callout): callout is Callout => callout !== null && !state.firedCallouts.includes(callout)
  );
  return {
    state: {
      ...nextState,
      hasTaxied,
      firedCallouts: [...state.firedCallouts, ...callouts],
      closestDistanceNm: Math.min(state.closestDistanceNm ?? Infinity, offset.distanceNm),
    },
    callouts,
  };
}
