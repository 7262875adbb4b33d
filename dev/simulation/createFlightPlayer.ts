import { MS_PER_SECOND } from '@/constants/time';
import type { Fix } from '@/types/position';
import { createStore, type StoreApi } from 'zustand';

import type { FakeServices } from '../createFakeServices';
import { type ScenarioName, SCENARIOS } from './scenarios';

const MIN_TICK_INTERVAL_MS = 250;
const PARKED_COMPASS_HEADING_DEG = 275;

export type PlayerState = {
  /** `null` while a track file or a held fix plays. */
  scenarioName: ScenarioName | null;
  elapsedSeconds: number;
  rate: number;
  isGpsLost: boolean;
};

export type FlightPlayer = {
  store: StoreApi<PlayerState>;
  playScenario(name: ScenarioName, startSecond?: number): void;
  /** Replays fixes at their own intervals, dated from the clock. The last one then repeats. */
  play(fixes: Fix[], startSecond?: number): void;
  /** Repeats one fix every second, for a picture that stands still. */
  hold(fix: Omit<Fix, 't'>): void;
  /** Delivers the next `seconds` of the track at once. */
  advance(seconds: number): Promise<void>;
  setRate(rate: number): void;
  setGpsLost(isGpsLost: boolean): void;
};

/** Drives the fake clock and the fake location source, at `rate` times real time. */
export function createFlightPlayer({ clock, location }: FakeServices): FlightPlayer {
  const store = createStore<PlayerState>(() => ({
    scenarioName: null,
    elapsedSeconds: 0,
    rate: 1,
    isGpsLost: false,
  }));
  let track: Fix[] = [];

  /** Returns the fixes in `(fromSecond, toSecond]` of the track, redated to end at the clock. */
  function getDueFixes(fromSecond: number, toSecond: number): Fix[] {
    if (track.length === 0) return [];
    const fromTime = track[0].t + fromSecond * MS_PER_SECOND;
    const toTime = track[0].t + toSecond * MS_PER_SECOND;
    const lastFix = track[track.length - 1];
    if (lastFix.t <= fromTime) return [{ ...lastFix, t: clock.now() }];
    return track
      .filter(({ t }) => t > fromTime && t <= toTime)
      .map((fix) => ({ ...fix, t: clock.now() - (toTime - fix.t) }));
  }

  async function advance(seconds: number): Promise<void> {
    const { elapsedSeconds, isGpsLost } = store.getState();
    clock.setTime(clock.now() + seconds * MS_PER_SECOND);
    store.setState({ elapsedSeconds: elapsedSeconds + seconds });
    location.emitCompass(PARKED_COMPASS_HEADING_DEG);
    if (!isGpsLost) await location.emitFixes(getDueFixes(elapsedSeconds, elapsedSeconds + seconds));
  }

  function scheduleTick(): void {
    const { rate } = store.getState();
    const intervalMs = Math.max(MIN_TICK_INTERVAL_MS, MS_PER_SECOND / rate);
    setTimeout(() => {
      scheduleTick();
      void advance((intervalMs * rate) / MS_PER_SECOND);
    }, intervalMs);
  }

  function play(fixes: Fix[], startSecond = 0): void {
    track = fixes;
    store.setState({ scenarioName: null, elapsedSeconds: startSecond });
  }

  scheduleTick();
  return {
    store,
    play,
    playScenario(name, startSecond = SCENARIOS[name].startSecond) {
      play(SCENARIOS[name].generateFixes(), startSecond);
      store.setState({ scenarioName: name });
    },
    hold: (fix) => play([{ ...fix, t: 0 }]),
    advance,
    setRate: (rate) => store.setState({ rate }),
    setGpsLost: (isGpsLost) => store.setState({ isGpsLost }),
  };
}
