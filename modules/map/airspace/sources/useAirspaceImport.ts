import { useState } from 'react';

import { MAX_IMPORT_FILE_BYTES } from '@/constants/limits';
import { useServices } from '@/providers/ServicesContext';
import {
  type AirspaceFile,
  AirspaceFileError,
  type AirspaceFileErrorCode,
  type SkippedRecord,
} from '@/services/airspace/AirspaceFile';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import type { PickedFile } from '@/services/files/FileStore';
import { readText } from '@/services/files/readText';
import { getStageOptions, limitToWholePercents, type TaskOptions } from '@/services/longTask';
import type { AltitudeUnit } from '@/types/airspace';

import { useAirspaceRepository } from '../AirspaceRepositoryContext';

/** Where the progress bar stands after each stage. Saving takes the rest. */
const PROGRESS = { decoded: 0.15, read: 0.8 };

export type ImportFailure =
  | Exclude<AirspaceFileErrorCode, 'ambiguousAltitudeUnit'>
  | 'tooLarge'
  | 'unreadable'
  | 'saveFailed';

export type ImportSummary = {
  airspaceCount: number;
  unknownLimitCount: number;
  skippedRecords: SkippedRecord[];
};

export type ImportState =
  | { step: 'idle' }
  | { step: 'working'; fileName: string; fraction: number }
  | { step: 'askingUnit'; fileName: string; examples: string[]; answer(unit: AltitudeUnit): void }
  | { step: 'done'; fileName: string; summary: ImportSummary }
  | { step: 'failed'; fileName: string; failure: ImportFailure };

type ImportRequest = { fileName: string; text: string; replacedSourceId?: number };

type AirspaceImport = {
  state: ImportState;
  pickAndImport(replacedSourceId?: number): Promise<void>;
  dismiss(): void;
};

function summarizeFile({ airspaces, skippedRecords }: AirspaceFile): ImportSummary {
  const unknownLimitCount = airspaces.filter(({ floor, ceiling }) => !floor || !ceiling).length;
  return { airspaceCount: airspaces.length, unknownLimitCount, skippedRecords };
}

export function useAirspaceImport(): AirspaceImport {
  const { files, clock } = useServices();
  const repository = useAirspaceRepository();
  const [state, setState] = useState<ImportState>({ step: 'idle' });

  function startStage(fileName: string, from: number, to: number): TaskOptions {
    const showProgress = (fraction: number): void =>
      setState({ step: 'working', fileName, fraction });
    showProgress(from);
    return getStageOptions({ onProgress: limitToWholePercents(showProgress) }, from, to);
  }

  async function importText(request: ImportRequest, altitudeUnit?: AltitudeUnit): Promise<void> {
    const { fileName, text, replacedSourceId } = request;
    try {
      const file = await readAirspaceFile(text, {
        altitudeUnit,
        ...startStage(fileName, PROGRESS.decoded, PROGRESS.read),
      });
      await repository.saveSource(
        { name: fileName, addedAt: clock.now(), file },
        { replacedSourceId, ...startStage(fileName, PROGRESS.read, 1) }
      );
      setState({ step: 'done', fileName, summary: summarizeFile(file) });
    } catch (error) {
      if (!(error instanceof AirspaceFileError)) {
        setState({ step: 'failed', fileName, failure: 'saveFailed' });
      } else if (error.code === 'ambiguousAltitudeUnit') {
        const answer = (unit: AltitudeUnit): void => void importText(request, unit);
        setState({ step: 'askingUnit', fileName, examples: error.examples, answer });
      } else {
        setState({ step: 'failed', fileName, failure: error.code });
      }
    }
  }

  async function importFile(file: PickedFile, replacedSourceId?: number): Promise<void> {
    const fileName = file.name;
    try {
      if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) {
        return setState({ step: 'failed', fileName, failure: 'tooLarge' });
      }
      const text = await readText(file, startStage(fileName, 0, PROGRESS.decoded));
      await importText({ fileName, text, replacedSourceId });
    } catch {
      setState({ step: 'failed', fileName, failure: 'unreadable' });
    } finally {
      file.release();
    }
  }

  return {
    state,
    async pickAndImport(replacedSourceId) {
      const pickedFiles = await files.pickFiles({ allowsMultiple: false }).catch(() => null);
      if (!pickedFiles) setState({ step: 'failed', fileName: '', failure: 'unreadable' });
      else if (pickedFiles.length > 0) await importFile(pickedFiles[0], replacedSourceId);
    },
    dismiss: () => setState({ step: 'idle' }),
  };
}
