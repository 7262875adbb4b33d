import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { DEFAULT_COUNTRY_CODES, parseCountryCodes } from './countries';
import { downloadFile } from '../downloadFile';

const OPENAIP_EXPORT_URL = 'https://storage.openaip.net/openaip-system-exports';
const EMPTY_COLLECTION_PATTERN = /"features"\s*:\s*\[\s*\]/;

type Options = {
  outputDirectory: string;
  /** Comma-separated ISO codes. */
  countries?: string;
  baseUrl?: string;
  /** openAIP answers 429 above about 20 requests a second. */
  requestIntervalMs?: number;
  download?: typeof downloadFile;
  log?(message: string): void;
};

/** Resolves to `null` when the server has no file for the country, or one without features. */
async function downloadText(url: string, download: typeof downloadFile): Promise<string | null> {
  try {
    const text = Buffer.from(await download(url)).toString('utf8');
    return EMPTY_COLLECTION_PATTERN.test(text) ? null : text;
  } catch (error) {
    if (String(error).endsWith('HTTP 404')) return null;
    throw error;
  }
}

/** Downloads openAIP's file of each country, one at a time. */
export async function downloadAirspace({
  outputDirectory,
  countries,
  baseUrl = OPENAIP_EXPORT_URL,
  requestIntervalMs = 250,
  download = downloadFile,
  log = console.log,
}: Options): Promise<void> {
  const codes = countries === undefined ? DEFAULT_COUNTRY_CODES : parseCountryCodes(countries);
  const missingCodes: string[] = [];
  await mkdir(outputDirectory, { recursive: true });

  for (const [index, code] of codes.entries()) {
    if (index > 0) await sleep(requestIntervalMs);
    log(`Airspace ${index + 1}/${codes.length}: ${code}`);
    const fileName = `${code}_asp.geojson`;
    const text = await downloadText(`${baseUrl.replace(/\/$/, '')}/${fileName}`, download);
    if (text === null) missingCodes.push(code);
    else await writeFile(path.join(outputDirectory, fileName), text);
  }
  if (missingCodes.length === 0) return;

  // A small country of the default list may have no file. A country that was asked for must.
  const message = `${baseUrl} has no airspace for: ${missingCodes.join(', ')}.`;
  if (countries !== undefined || missingCodes.length === codes.length) throw new Error(message);
  log(message);
}
