import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStorage } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';

import { NoFlightDialog } from './NoFlightDialog';
import { createRecordingStore, RecordingStoreProvider, useRecording } from './recordingStore';
import { useAutoRecord } from './useAutoRecord';
import { useFixDelivery } from './useFixDelivery';

export function RecordingProvider({ children }: PropsWithChildren): ReactElement {
  const { device } = useServices();
  const { recorder } = useStorage();
  const [store] = useState(() => createRecordingStore(recorder, device));
  return (
    <RecordingStoreProvider value={store}>
      {children}
      <RecordingEffects />
      <NoFlightDialog />
    </RecordingStoreProvider>
  );
}

function RecordingEffects(): null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const recover = useRecording((state) => state.recover);
  useFixDelivery();
  useAutoRecord();

  const recoverAndReport = useEffectEvent(async () => {
    try {
      const { length: count } = await recover();
      if (count > 0) showToast({ tone: 'success', message: t('recording.recovered', { count }) });
    } catch {
      showToast({ tone: 'error', message: t('recording.saveFailed') });
    }
  });
  useEffect(() => void recoverAndReport(), []);

  return null;
}
