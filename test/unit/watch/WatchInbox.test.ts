import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { createFakeWatchLink } from '@/dev/fakes/createFakeWatchLink';
import { writeWatchFile } from '@/dev/simulation/writeWatchFile';
import { MAX_FLIGHT_FILE_BYTES } from '@/services/watch/readFlightFile';
import { openWatchInbox } from '@/services/watch/WatchInbox';

import { createFix } from '../../support/createFix';
import { TEST_TIME } from '../../support/openTestStorage';

const FIXES = [createFix({ t: TEST_TIME }), createFix({ t: TEST_TIME + 1000 })];
const COMPLETE_FILE = writeWatchFile('a', FIXES);
const ACKNOWLEDGEMENT = { kind: 'ack', recordingId: 'a' };

function createInbox() {
  const link = createFakeWatchLink(createFakeClock(TEST_TIME));
  const inbox = openWatchInbox(link);
  const handler = jest.fn().mockResolvedValue(undefined);
  const unsubscribe = inbox.onFlight(handler);
  return { link, inbox, handler, unsubscribe };
}

test('a complete file is delivered with its id and points', async () => {
  const { link, inbox, handler } = createInbox();
  link.receiveFile('a', COMPLETE_FILE);

  await inbox.scan();

  expect(handler.mock.calls).toMatchObject([
    [{ id: 'a', points: [{ t: TEST_TIME }, { t: TEST_TIME + 1000 }] }],
  ]);
});

test('a delivered file is acknowledged and deleted', async () => {
  const { link, inbox } = createInbox();
  link.receiveFile('a', COMPLETE_FILE);

  await inbox.scan();

  expect(link.replies).toEqual([ACKNOWLEDGEMENT]);
  expect(await link.listFiles()).toEqual([]);
});

test('a flight whose handler rejects stays pending and is not acknowledged', async () => {
  const { link, inbox, handler } = createInbox();
  handler.mockRejectedValue(new Error('disk full'));
  link.receiveFile('a', COMPLETE_FILE);

  expect(await inbox.scan()).toEqual([
    { recordingId: 'a', problem: 'notSaved', receivedAt: TEST_TIME },
  ]);
  expect(link.replies).toEqual([]);
});

test('a flight is not acknowledged while there is no handler', async () => {
  const { link, inbox, unsubscribe } = createInbox();
  unsubscribe();
  link.receiveFile('a', COMPLETE_FILE);

  await inbox.scan();

  expect(link.replies).toEqual([]);
});

test('concurrent scans deliver a flight once', async () => {
  const { link, inbox, handler } = createInbox();
  link.receiveFile('a', COMPLETE_FILE);

  await Promise.all([inbox.scan(), inbox.scan()]);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('a delivered flight is not pending when its acknowledgement fails', async () => {
  const { link, inbox } = createInbox();
  jest.spyOn(link, 'sendReply').mockRejectedValue(new Error('not paired'));
  link.receiveFile('a', COMPLETE_FILE);

  expect(await inbox.scan()).toEqual([]);
});

describe.each([
  ['partial', COMPLETE_FILE.slice(0, 80), undefined],
  ['invalid', writeWatchFile('a', FIXES, { points: null }), undefined],
  ['newerVersion', writeWatchFile('a', FIXES, { version: 2 }), undefined],
  ['oversized', COMPLETE_FILE, MAX_FLIGHT_FILE_BYTES + 1],
])('a file that is %s', (problem, text, sizeBytes) => {
  test('is kept and reported, without an acknowledgement', async () => {
    const { link, inbox } = createInbox();
    link.receiveFile('a', text, sizeBytes);

    expect(await inbox.scan()).toMatchObject([{ recordingId: 'a', problem }]);
    expect(await link.listFiles()).toHaveLength(1);
    expect(link.replies).toEqual([]);
  });

  test('blocks no later flight', async () => {
    const { link, inbox } = createInbox();
    link.receiveFile('a', text, sizeBytes);
    link.receiveFile('b', writeWatchFile('b', FIXES));

    await inbox.scan();

    expect(link.replies).toEqual([{ kind: 'ack', recordingId: 'b' }]);
  });
});

test('a file whose id differs from its name is invalid', async () => {
  const { link, inbox } = createInbox();
  link.receiveFile('b', COMPLETE_FILE);

  expect(await inbox.scan()).toMatchObject([{ recordingId: 'b', problem: 'invalid' }]);
});

test('of several partial attempts only the largest is kept', async () => {
  const { link, inbox } = createInbox();
  [40, 90, 60].forEach((length) => link.receiveFile('a', COMPLETE_FILE.slice(0, length)));

  await inbox.scan();

  expect(await link.listFiles()).toMatchObject([{ sizeBytes: 90 }]);
});

test('a complete attempt that was not saved is kept in preference to a larger invalid one', async () => {
  const { link, inbox, handler } = createInbox();
  handler.mockRejectedValue(new Error('disk full'));
  link.receiveFile('a', 'x'.repeat(10_000));
  link.receiveFile('a', COMPLETE_FILE);

  await inbox.scan();

  expect(await link.listFiles()).toMatchObject([{ sizeBytes: COMPLETE_FILE.length }]);
});

test('discarding a recording acknowledges it and deletes only its files', async () => {
  const { link, inbox } = createInbox();
  link.receiveFile('a', '{');
  link.receiveFile('b', '{');

  await inbox.discard('a');

  expect(link.replies).toEqual([ACKNOWLEDGEMENT]);
  expect(await inbox.scan()).toMatchObject([{ recordingId: 'b' }]);
});
