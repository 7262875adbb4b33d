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
import type { Flight } from '@/types/flight';

import { NoFlightDialog } from './NoFlightDialog';
import { createRecordingStore, RecordingStoreProvider, useRecordingStore } from './recordingStore';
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
  const { recorder } = useStorage();
  const showToast = useShowToast();
  const { recover, stop } = useRecordingStore().getState();
  useFixDelivery();
  useAutoRecord();

  const reportSave = useEffectEvent(
    async (saving: Promise<Flight[]>, messageKey: 'recovered' | 'saved') => {
      try {
        const { length: count } = await saving;
        if (count === 0) return;
        showToast({ tone: 'success', message: t(`recording.${messageKey}`, { count }) });
      } catch {
        showToast({ tone: 'error', message: t('recording.saveFailed') });
      }
    }
  );
  useEffect(() => void reportSave(recover(), 'recovered'), [recover]);
  useEffect(
    () => recorder.onAutomaticStop(() => void reportSave(stop(), 'saved')),
    [recorder, stop]
  );

  return null;
}
