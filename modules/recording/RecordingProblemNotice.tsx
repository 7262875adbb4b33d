import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import { useRecording } from './recordingStore';

export function RecordingProblemNotice(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useRecording(({ hasWriteFailed, isBackgroundRefused }) => {
    if (hasWriteFailed) return 'writeFailed';
    return isBackgroundRefused ? 'backgroundRefused' : null;
  });
  if (!problem) return null;
  return (
    <Notice
      isFloating
      tone="warning"
      icon="warning"
      title={t(`recording.${problem}Title`)}
      message={t(`recording.${problem}Message`)}
      testID="recording-problem"
    />
  );
}
