import type { Clock } from '@/services/device/Clock';
import type { EpochMs } from '@/types/time';

export type FakeClock = Clock & { setTime(time: EpochMs): void };

/** A clock that moves only when it is set. */
export function createFakeClock(initialTime: EpochMs): FakeClock {
  let currentTime = initialTime;
  return {
    now: () => currentTime,
    setTime(time) {
      currentTime = time;
    },
  };
}
