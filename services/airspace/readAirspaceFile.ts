import { type AirspaceFile, AirspaceFileError, type ReadOptions } from './AirspaceFile';
import { readOpenAir } from './openair/readOpenAir';
import { readOpenAip } from './readOpenAip';

/** Reads OpenAIR or openAIP GeoJSON, told apart by content. Throws `AirspaceFileError`. */
export async function readAirspaceFile(
  text: string,
  options: ReadOptions = {}
): Promise<AirspaceFile> {
  // `trimStart` removes a byte order mark too.
  const content = text.trimStart();
  if (content.slice(0, 1000).includes('A\0C\0') || /^\uFFFD{2}(.\0|\0.)/s.test(content)) {
    throw new AirspaceFileError('notUtf8', 'The file is encoded as UTF-16. Save it as UTF-8.');
  }

  const read = content.startsWith('{') ? readOpenAip : readOpenAir;
  const file = await read(content, options);
  if (file.airspaces.length === 0) {
    const [firstRecord] = file.skippedRecords;
    const cause = firstRecord ? ` First skipped record: ${firstRecord.detail}` : '';
    throw new AirspaceFileError('noAirspace', `The file has no usable airspace.${cause}`);
  }
  return file;
}
