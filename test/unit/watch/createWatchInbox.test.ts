import { createWatchInbox } from '@/adapters/watch/createWatchInbox';
import { writeWatchFile } from '@/dev/simulation/writeWatchFile';
import { MAX_FLIGHT_FILE_BYTES } from '@/services/watch/readFlightFile';

import { createFix } from '../../support/createFix';

const INBOX_URI = 'file:///data/Library/Application%20Support/watch-inbox/';
const RECORDING_ID = '3f2b8c1e-5a47-4d09-9c63-7e1d0b4a2f58';
const FILE_URI = `${INBOX_URI}${RECORDING_ID}-1799582400000.json`;

const mockTextByUri = new Map<string, string>();
const mockSubscription = { remove: jest.fn() };
const mockNativeModule = {
  getInboxUri: () => INBOX_URI,
  getPairingStatus: jest.fn(),
  sendReply: jest.fn().mockResolvedValue(undefined),
  addListener: jest.fn().mockReturnValue(mockSubscription),
};

jest.mock('expo', () => ({
  requireNativeModule: (name: string) => (name === 'WatchLink' ? mockNativeModule : undefined),
}));

jest.mock('expo-file-system', () => {
  class File {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get size() {
      return mockTextByUri.get(this.uri)!.length;
    }
    async text() {
      return mockTextByUri.get(this.uri);
    }
    delete() {
      mockTextByUri.delete(this.uri);
    }
  }
  class Directory {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    list() {
      const uris = [...mockTextByUri.keys()].filter((uri) => uri.startsWith(this.uri));
      return uris.map((uri) => new File(uri));
    }
  }
  return { File, Directory };
});

beforeEach(() => {
  mockTextByUri.clear();
  jest.clearAllMocks();
});

test('a file that arrived before launch is delivered, acknowledged and deleted', async () => {
  mockTextByUri.set(FILE_URI, writeWatchFile(RECORDING_ID, [createFix()]));
  const inbox = createWatchInbox();
  const handler = jest.fn().mockResolvedValue(undefined);
  inbox.onFlight(handler);

  await inbox.scan();

  expect(handler).toHaveBeenCalledWith(expect.objectContaining({ id: RECORDING_ID }));
  expect(mockNativeModule.sendReply).toHaveBeenCalledWith('ack', RECORDING_ID);
  expect(mockTextByUri.size).toBe(0);
});

test("a file's size comes from the file system, and its id and time from its name", async () => {
  mockTextByUri.set(FILE_URI, ' '.repeat(MAX_FLIGHT_FILE_BYTES + 1));

  expect(await createWatchInbox().scan()).toEqual([
    { recordingId: RECORDING_ID, problem: 'oversized', receivedAt: 1799582400000 },
  ]);
});

test('a resend request is sent as a reply', async () => {
  await createWatchInbox().requestResend(RECORDING_ID);

  expect(mockNativeModule.sendReply).toHaveBeenCalledWith('resend', RECORDING_ID);
});

test('the pairing status comes from the native module', async () => {
  mockNativeModule.getPairingStatus.mockResolvedValue('appNotInstalled');

  expect(await createWatchInbox().getPairingStatus()).toBe('appNotInstalled');
});

test('a change listener subscribes to the native event', () => {
  const listener = jest.fn();

  createWatchInbox().onChange(listener);

  expect(mockNativeModule.addListener).toHaveBeenCalledWith('onChange', listener);
});

test('unsubscribing removes the native subscription', () => {
  const unsubscribe = createWatchInbox().onChange(jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
});
