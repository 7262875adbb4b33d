import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolbarButton } from '@/components/ui/ToolbarButton';
import { MS_PER_SECOND } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePositionStore } from '@/modules/position/positionStore';
import { useFormatter } from '@/providers/FormatterContext';
import { useServices } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';
import type { EpochMs } from '@/types/time';

import { useRecording } from './recordingStore';
import { StopRecordingDialog } from './StopRecordingDialog';

export function RecordButton(): ReactElement {
  const startedAt = useRecording((state) => state.recording?.startedAt);
  return startedAt === undefined ? <StartButton /> : <StopControl startedAt={startedAt} />;
}

/** Its dialog closes with it when the recording stops automatically. */
function StopControl({ startedAt }: { startedAt: EpochMs }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <StopButton startedAt={startedAt} onPress={() => setIsConfirming(true)} />
      {isConfirming && <StopRecordingDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function StartButton(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useShowToast();
  const positionStore = usePositionStore();
  const start = useRecording((state) => state.start);

  async function startRecording(): Promise<void> {
    if (positionStore.getState().access === 'undetermined') {
      await positionStore.getState().requestAccess();
    }
    if (positionStore.getState().access !== 'precise') {
      const action = { label: t('position.openSettings'), onPress: device.openAppSettings };
      return showToast({ tone: 'error', message: t('recording.needsLocation'), action });
    }
    await start();
    device.playHaptic('success');
  }

  return (
    <ToolbarButton
      icon="radio-button-on"
      label={t('recording.record')}
      onPress={() =>
        startRecording().catch(() =>
          showToast({ tone: 'error', message: t('recording.startFailed') })
        )
      }
      testID="start-recording"
    />
  );
}

type StopButtonProps = { startedAt: EpochMs; onPress(): void };

function StopButton({ startedAt, onPress }: StopButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatStopwatch } = useFormatter();
  const elapsedTime = formatStopwatch(useCurrentTime(MS_PER_SECOND) - startedAt);
  return (
    <ToolbarButton
      icon="stop-circle"
      iconColor="warning"
      label={elapsedTime}
      isCounter
      accessibilityLabel={t('recording.stopLabel', { elapsedTime })}
      onPress={onPress}
      testID="stop-recording"
    />
  );
}
