import { type AirspaceFile, AirspaceFileError } from '@/services/airspace/AirspaceFile';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';

/** Runs the app's reader with the value of `--altitude-unit` in place of the pilot's answer. */
export async function readAirspaceText(text: string, altitudeUnit?: string): Promise<AirspaceFile> {
  if (altitudeUnit !== undefined && altitudeUnit !== 'ft' && altitudeUnit !== 'm') {
    throw new Error(`--altitude-unit must be ft or m, got "${altitudeUnit}".`);
  }
  try {
    return await readAirspaceFile(text, { altitudeUnit });
  } catch (error) {
    if (error instanceof AirspaceFileError && error.code === 'ambiguousAltitudeUnit') {
      error.message += ' Pass --altitude-unit m or --altitude-unit ft.';
    }
    throw error;
  }
}
