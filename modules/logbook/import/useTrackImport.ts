import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStorage } from '@/providers/ServicesContext';
import { useShowToast } from '@/providers/ToastContext';

import { type FileResult, type ImportProgress, importTrackFiles } from './importTrackFiles';

type TrackImportState =
  | { phase: 'idle' }
  | { phase: 'importing'; progress: ImportProgress }
  | { phase: 'finished'; results: FileResult[] };

export type TrackImport = {
  state: TrackImportState;
  pickAndImport(): Promise<void>;
  /** Keeps the files that are already imported, and skips the rest. */
  cancel(): void;
  dismiss(): void;
};

/** Runs the import of track files. `TrackImportDialog` shows its state. */
export function useTrackImport(): TrackImport {
  const { t } = useTranslation();
  const { files } = useServices();
  const { logbook } = useStorage();
  const showToast = useShowToast();
  const [state, setState] = useState<TrackImportState>({ phase: 'idle' });
  const abortController = useRef<AbortController | null>(null);

  async function pickAndImport(): Promise<void> {
    const pickedFiles = await files.pickFiles({ allowsMultiple: true }).catch(() => {
      showToast({ message: t('trackImport.pickerFailed'), tone: 'error' });
      return [];
    });
    if (pickedFiles.length === 0) return;

    abortController.current = new AbortController();
    const results = await importTrackFiles(pickedFiles, logbook, {
      onProgress: (progress) => setState({ phase: 'importing', progress }),
      signal: abortController.current.signal,
    });
    setState({ phase: 'finished', results });
  }

  return {
    state,
    pickAndImport,
    cancel: () => abortController.current?.abort(),
    dismiss: () => setState({ phase: 'idle' }),
  };
}
