import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePosition, usePositionStore } from '@/modules/position/positionStore';
import { useServices, useStorage } from '@/providers/ServicesContext';

import { useRecording, useRecordingStore } from './recordingStore';

/** Runs the background location task for as long as a recording is active. */
export function useFixDelivery(): void {
  const { t } = useTranslation();
  const { location, device } = useServices();
  const { recorder } = useStorage();
  const store = useRecordingStore();
  const positionStore = usePositionStore();
  const isRecovered = useRecording((state) => state.isRecovered);
  const isRecording = useRecording((state) => state.recording !== null);
  const isBackgroundRefused = useRecording((state) => state.isBackgroundRefused);
  const hasAccess = usePosition((state) => state.access === 'precise');

  // There is no clean-up: the task must outlive the screens, which Android destroys at will.
  useEffect(() => {
    if (isRecovered && !isRecording) void location.stopBackgroundUpdates();
  }, [isRecovered, isRecording, location]);

  useEffect(() => {
    if (!isRecording || !hasAccess) return;
    function startTask(): void {
      location
        .startBackgroundUpdates({
          title: t('recording.notificationTitle'),
          body: t('recording.notificationBody'),
        })
        .then(
          () => store.setState({ isBackgroundRefused: false }),
          () => store.setState({ isBackgroundRefused: true })
        );
    }
    startTask();
    return device.onForeground(() => {
      if (store.getState().isBackgroundRefused) startTask();
    });
  }, [isRecording, hasAccess, location, device, store, t]);

  useEffect(() => {
    if (!isBackgroundRefused) return;
    return positionStore.subscribe(({ fix }, previous) => {
      if (fix && fix !== previous.fix) void recorder.appendFixes([fix]);
    });
  }, [isBackgroundRefused, positionStore, recorder]);

  useEffect(
    () => recorder.onWrite((hasSucceeded) => store.setState({ hasWriteFailed: !hasSucceeded })),
    [recorder, store]
  );
}
