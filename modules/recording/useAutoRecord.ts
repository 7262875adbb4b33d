import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toTrackPoint } from '@/aviation/fixes';
import { MS_PER_MINUTE } from '@/constants/time';
import { usePositionStore } from '@/modules/position/positionStore';
import { useSettings } from '@/modules/settings/settingsStore';
import { useStorage } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';
import { detectTakeoff } from '@/services/tracks/detectTakeoff';
import type { TrackPoint } from '@/types/track';

import { useRecording } from './recordingStore';

/** The longest taxi that an automatic recording includes. */
const HISTORY_MS = 30 * MS_PER_MINUTE;
const FIXES_PER_CHECK = 5;

/** Starts a recording, with the preceding taxi, when the open app sees a takeoff. */
export function useAutoRecord(): void {
  const { t } = useTranslation();
  const { aviation } = useStorage();
  const showToast = useShowToast();
  const positionStore = usePositionStore();
  const isEnabled = useSettings((state) => state.autoRecordOn);
  const isIdle = useRecording((state) => state.isRecovered && state.recording === null);
  const start = useRecording((state) => state.start);

  useEffect(() => {
    if (!isEnabled || !isIdle) return;
    let history: TrackPoint[] = [];
    let uncheckedFixCount = 0;
    let isChecking = false;

    async function startAfterTakeoff(latestTime: number): Promise<void> {
      history = history.filter((point) => latestTime - point.t <= HISTORY_MS);
      const takeoff = await detectTakeoff(history, aviation);
      if (!takeoff) return;
      await start(history.filter((point) => point.t >= takeoff.taxiStartAt));
      showToast({ tone: 'success', message: t('recording.startedAutomatically') });
    }

    return positionStore.subscribe(({ fix }, previous) => {
      if (!fix || fix === previous.fix) return;
      history.push(toTrackPoint(fix));
      uncheckedFixCount += 1;
      if (isChecking || uncheckedFixCount < FIXES_PER_CHECK) return;
      uncheckedFixCount = 0;
      isChecking = true;
      startAfterTakeoff(fix.t)
        .catch(() => showToast({ tone: 'error', message: t('recording.startFailed') }))
        .finally(() => (isChecking = false));
    });
  }, [isEnabled, isIdle, positionStore, aviation, start, showToast, t]);
}
