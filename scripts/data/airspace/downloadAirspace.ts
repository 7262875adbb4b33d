import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import pRetry, { AbortError } from 'p-retry';

import { AirspaceFileError } from '@/services/airspace/AirspaceFile';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';

import { DEFAULT_COUNTRY_CODES, parseCountryCodes } from './countries';

const OPENAIP_EXPORT_URL = 'https://storage.openaip.net/openaip-system-exports';
const RETRY_COUNT = 4;
const REQUEST_TIMEOUT_MS = 300_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];
const MAX_RETRY_AFTER_MS = 60_000;

type Options = {
  outputDirectory: string;
  /** Comma-separated ISO codes. */
  countries?: string;
  baseUrl?: string;
  /** openAIP answers 429 above about 20 requests a second. */
  requestIntervalMs?: number;
  firstRetryDelayMs?: number;
  log?(message: string): void;
};

/** Resolves to `null` when the server has no file for the country, or one without airspace. */
async function fetchAirspaceText(url: string): Promise<string | null> {
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  const text = await response.text();
  if (response.status === 404) return null;
  if (!response.ok) {
    const message = `HTTP ${response.status}`;
    if (response.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(response.status)) {
      throw new AbortError(message);
    }
    const retryAfterMs = Number(response.headers.get('retry-after')) * 1000 || 0;
    await sleep(Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
    throw new Error(message);
  }
  // Reading it here turns a truncated body or an error page into a retry.
  try {
    await readAirspaceFile(text);
    return text;
  } catch (error) {
    if (error instanceof AirspaceFileError && error.code === 'noAirspace') return null;
    throw error;
  }
}

/** Downloads openAIP's file of each country, one at a time. */
export async function downloadAirspace({
  outputDirectory,
  countries,
  baseUrl = OPENAIP_EXPORT_URL,
  requestIntervalMs = 250,
  firstRetryDelayMs = 1000,
  log = console.log,
}: Options): Promise<void> {
  const codes = countries === undefined ? DEFAULT_COUNTRY_CODES : parseCountryCodes(countries);
  const missingCodes: string[] = [];
  await mkdir(outputDirectory, { recursive: true });

  for (const [index, code] of codes.entries()) {
    if (index > 0) await sleep(requestIntervalMs);
    const fileName = `${code}_asp.geojson`;
    const url = `${baseUrl.replace(/\/$/, '')}/${fileName}`;
    const prefix = `Airspace ${index + 1}/${codes.length}, ${fileName}:`;
    const text = await pRetry(() => fetchAirspaceText(url), {
      retries: RETRY_COUNT,
      minTimeout: firstRetryDelayMs,
      onFailedAttempt: ({ attemptNumber }) => log(`${prefix} attempt ${attemptNumber} failed`),
    }).catch((error: Error) => {
      throw new Error(`Downloading ${url} failed: ${error.message}`, { cause: error });
    });

    if (text === null) missingCodes.push(code);
    else await writeFile(path.join(outputDirectory, fileName), text);
    log(`${prefix} ${text === null ? 'not published' : `${Math.ceil(text.length / 1024)} KB`}`);
  }

  // A small country of the default list may have no file. A country that was asked for must.
  const isIncomplete = countries !== undefined && missingCodes.length > 0;
  if (isIncomplete || missingCodes.length === codes.length) {
    throw new Error(`${baseUrl} has no airspace for: ${missingCodes.join(', ')}.`);
  }
}
