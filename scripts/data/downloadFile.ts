import pRetry, { AbortError } from 'p-retry';

const RETRY_COUNT = 4;
const REQUEST_TIMEOUT_MS = 300_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** fetch reports a network failure as a TypeError, which p-retry would not retry. */
function rethrowAsNetworkError(error: Error): never {
  const reason = error.cause instanceof Error ? error.cause.message : '';
  throw new Error(reason || error.message, { cause: error });
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { signal }).catch(rethrowAsNetworkError);
  const body = await response.arrayBuffer().catch(rethrowAsNetworkError);
  if (response.ok) return new Uint8Array(body);
  const message = `HTTP ${response.status}`;
  const isRetryable = response.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(response.status);
  throw isRetryable ? new Error(message) : new AbortError(message);
}

/** Retries server and network errors with exponential backoff. */
export async function downloadFile(url: string): Promise<Uint8Array> {
  console.log(`Downloading ${url}`);
  const bytes = await pRetry(() => fetchBytes(url), {
    retries: RETRY_COUNT,
    onFailedAttempt: ({ attemptNumber, message }) =>
      console.log(`  attempt ${attemptNumber} failed: ${message}`),
  }).catch((error: Error) => {
    throw new Error(`Downloading ${url} failed: ${error.message}`, { cause: error });
  });
  console.log(`  ${Math.ceil(bytes.length / 1024)} KB`);
  return bytes;
}
