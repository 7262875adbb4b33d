import fc from 'fast-check';

import { MS_PER_HOUR } from '@/constants/time';
import { createFakeWatchLink, type FakeWatchLink } from '@/dev/fakes/createFakeWatchLink';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import { writeWatchFile } from '@/dev/simulation/writeWatchFile';
import { openWatchInbox } from '@/services/watch/WatchInbox';
import { createWatchReceiver } from '@/services/watch/WatchReceiver';

import { assertProperty } from '../../support/assertProperty';
import { openTestStorage, TEST_TIME } from '../../support/openTestStorage';

type TestStorage = Awaited<ReturnType<typeof openTestStorage>>;

function generateFixes(hoursAgo: number) {
  const startTime = TEST_TIME - hoursAgo * MS_PER_HOUR;
  return generateCircuitFlight({ startTime, touchAndGoCount: 0 });
}

const FILES = {
  a: writeWatchFile('a', generateFixes(4)),
  b: writeWatchFile('b', generateFixes(2)),
};
const PARTIAL_FILE = FILES.a.slice(0, 500);
const ACKNOWLEDGEMENT = { kind: 'ack', recordingId: 'a' };
const RESEND_REQUEST = { kind: 'resend', recordingId: 'a' };

/** Each call stands for one launch of the app on the same database and inbox directory. */
function launchReceiver({ logbook, userDatabase, clock }: TestStorage, link: FakeWatchLink) {
  const inbox = openWatchInbox(link);
  const receiver = createWatchReceiver({ inbox, logbook, database: userDatabase, clock });
  inbox.onFlight(async (payload) => void (await receiver.storeFlight(payload)));
  return receiver;
}

async function createReceiver() {
  const storage = await openTestStorage();
  const link = createFakeWatchLink(storage.clock);
  const receiver = launchReceiver(storage, link);
  function deliverFile(recordingId: string, text: string) {
    link.receiveFile(recordingId, text);
    return receiver.checkInbox();
  }
  return { storage, link, receiver, deliverFile };
}

async function getFlightIds({ userDatabase }: TestStorage) {
  const rows = await userDatabase.getAll<{ id: string }>('SELECT id FROM flights ORDER BY id');
  return rows.map(({ id }) => id);
}

test('a flight is analysed and stored with the source watch', async () => {
  const { storage, deliverFile } = await createReceiver();

  await deliverFile('a', FILES.a);

  expect(await storage.logbook.getFlight('a')).toMatchObject({
    source: 'watch',
    takeoffs: 1,
    landings: 1,
  });
});

test('a repeated flight is acknowledged again and stored once', async () => {
  const { storage, link, deliverFile } = await createReceiver();

  await deliverFile('a', FILES.a);
  await deliverFile('a', FILES.a);

  expect(link.replies).toEqual([ACKNOWLEDGEMENT, ACKNOWLEDGEMENT]);
  expect(await getFlightIds(storage)).toEqual(['a']);
});

test('a deleted flight stays deleted when the watch sends it again', async () => {
  const { storage, deliverFile } = await createReceiver();
  await deliverFile('a', FILES.a);
  await storage.logbook.deleteFlight('a');

  await deliverFile('a', FILES.a);

  expect(await getFlightIds(storage)).toEqual([]);
});

test('a recording without a flight is stored with its track, and acknowledged', async () => {
  const { storage, link, deliverFile } = await createReceiver();

  await deliverFile('a', writeWatchFile('a', generateFixes(4).slice(0, 30)));

  expect(await storage.logbook.getFlight('a')).toMatchObject({ takeoffs: 0, pointCount: 30 });
  expect(link.replies).toEqual([ACKNOWLEDGEMENT]);
});

test('the last receipt is that of the latest new recording', async () => {
  const { receiver, deliverFile } = await createReceiver();

  await deliverFile('b', FILES.b);
  await deliverFile('a', FILES.a);
  await deliverFile('b', FILES.b);

  expect(await receiver.getLastReceipt()).toEqual({ recordingId: 'a', receivedAt: TEST_TIME });
});

test('a transfer that keeps arriving partial is requested once per launch', async () => {
  const { link, deliverFile } = await createReceiver();

  await deliverFile('a', PARTIAL_FILE);
  await deliverFile('a', PARTIAL_FILE);

  expect(link.replies).toEqual([RESEND_REQUEST]);
});

test('a partial transfer is requested again at the next launch', async () => {
  const { storage, link, deliverFile } = await createReceiver();
  await deliverFile('a', PARTIAL_FILE);

  await launchReceiver(storage, link).checkInbox();

  expect(link.replies).toEqual([RESEND_REQUEST, RESEND_REQUEST]);
});

test('a partial attempt that arrives after the complete one is not pending', async () => {
  const { deliverFile } = await createReceiver();
  await deliverFile('a', FILES.a);

  expect(await deliverFile('a', PARTIAL_FILE)).toEqual([]);
});

test('a flight that failed on a full disk is stored by the next check', async () => {
  const { storage, receiver, deliverFile } = await createReceiver();
  jest.spyOn(storage.userDatabase, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));
  await deliverFile('a', FILES.a);

  await receiver.checkInbox();

  expect(await getFlightIds(storage)).toEqual(['a']);
});

test('truncated, repeated and reordered deliveries store each flight exactly once', async () => {
  const attempts = (['a', 'b'] as const).flatMap((id) =>
    [FILES[id], FILES[id], FILES[id].slice(0, 500), ''].map((text) => ({ id, text }))
  );
  const shuffledAttempts = fc.shuffledSubarray(attempts, { minLength: attempts.length });
  const checkIndexes = fc.subarray([...attempts.keys()]);

  await assertProperty(
    fc.asyncProperty(shuffledAttempts, checkIndexes, async (deliveries, indexes) => {
      const { storage, link, receiver } = await createReceiver();
      for (const [index, { id, text }] of deliveries.entries()) {
        link.receiveFile(id, text);
        if (indexes.includes(index)) await receiver.checkInbox();
      }
      await receiver.checkInbox();

      expect(await getFlightIds(storage)).toEqual(['a', 'b']);
      expect(await link.listFiles()).toEqual([]);
    }),
    20
  );
});

const STEP_SPIES = {
  'reading the file': (_storage: TestStorage, link: FakeWatchLink) => jest.spyOn(link, 'readFile'),
  'the commit': (storage: TestStorage) => jest.spyOn(storage.userDatabase, 'runTransaction'),
  'writing the receipt': (storage: TestStorage) => jest.spyOn(storage.userDatabase, 'run'),
  'the acknowledgement': (_storage: TestStorage, link: FakeWatchLink) =>
    jest.spyOn(link, 'sendReply'),
  'deleting the file': (_storage: TestStorage, link: FakeWatchLink) =>
    jest.spyOn(link, 'deleteFile'),
};

type Step = keyof typeof STEP_SPIES;

/** A call that never settles runs no error handler, like a terminated process. */
async function deliverUntilCrash(step: Step) {
  const { storage, link, deliverFile } = await createReceiver();
  await new Promise<void>((resolve) => {
    STEP_SPIES[step](storage, link).mockImplementationOnce(() => {
      resolve();
      return new Promise<never>(() => undefined);
    });
    void deliverFile('a', FILES.a);
  });
  return { storage, link };
}

test('nothing is acknowledged before the commit', async () => {
  const { link } = await deliverUntilCrash('the commit');

  expect(link.replies).toEqual([]);
});

test.each(Object.keys(STEP_SPIES) as Step[])(
  'after a crash before %s, the next launch completes the transfer with one flight',
  async (step) => {
    const { storage, link } = await deliverUntilCrash(step);

    await launchReceiver(storage, link).checkInbox();

    expect(await getFlightIds(storage)).toEqual(['a']);
    expect(link.replies).toContainEqual(ACKNOWLEDGEMENT);
    expect(await link.listFiles()).toEqual([]);
  }
);
