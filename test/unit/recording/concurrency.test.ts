import { toTrackPoint } from '@/aviation/fixes';
import { MS_PER_HOUR } from '@/constants/time';
import { generateCircuitFlight } from '@/dev/simulation/generateFlight';
import { getAllFlights } from '@/services/logbook/logbookQueries';
import { createRecordingRepository } from '@/services/recording/RecordingRepository';
import { createTestPoints } from '@/test/support/createTestFlight';
import { openTestStorage, TEST_TIME } from '@/test/support/openTestStorage';
import { verifyEveryPause } from '@/test/support/verifyEveryPause';
import type { TrackPoint } from '@/types/track';

const createFixes = (startTime: number) =>
  generateCircuitFlight({ startTime, touchAndGoCount: 0 }).filter((_, index) => index % 4 === 0);
const flightPoints = createFixes(TEST_TIME).map(toTrackPoint);

function createParkedPoints(pointCount: number) {
  const { lat, lon, altMsl } = flightPoints[0];
  return createTestPoints(pointCount).map((point) => ({ ...point, lat, lon, altMsl, speedKt: 0 }));
}

async function openWithStoppedRecording(points: TrackPoint[]) {
  const storage = await openTestStorage();
  await storage.recorder.start('stopped', points);
  await storage.recorder.stop('stopped');
  return storage;
}

describe('at any pause of saving a recording', () => {
  test('a new recording stores its fixes at once, and keeps them', async () => {
    const newFixes = createFixes(TEST_TIME + MS_PER_HOUR).slice(0, 5);
    await verifyEveryPause({
      prepare: () => openWithStoppedRecording(flightPoints),
      task: ({ recorder }) => recorder.saveStopped(),
      interrupt: ({ recorder }) => recorder.start('new').then(() => recorder.appendFixes(newFixes)),
      async verify({ logbook, userDatabase }, { wasBlocked }) {
        expect(wasBlocked).toBe(false);
        expect(await createRecordingRepository(userDatabase).getPoints('new')).toHaveLength(5);
        expect(await logbook.getTrack('stopped')).toHaveLength(flightPoints.length);
      },
    });
  });

  test('a second save does not log the flight twice', async () => {
    await verifyEveryPause({
      prepare: () => openWithStoppedRecording(flightPoints),
      task: ({ recorder }) => recorder.saveStopped(),
      interrupt: ({ recorder }) => recorder.saveStopped(),
      async verify({ userDatabase }) {
        expect(await getAllFlights(userDatabase)).toMatchObject([
          { id: 'stopped', pointCount: flightPoints.length },
        ]);
      },
    });
  });

  test('discarding waits, so that the save cannot offer a recording that is gone', async () => {
    await verifyEveryPause({
      prepare: () => openWithStoppedRecording(createParkedPoints(20)),
      task: ({ recorder }) => recorder.saveStopped(),
      interrupt: ({ recorder }) => recorder.discard('stopped'),
      verify: async (_, { wasBlocked }) => expect(wasBlocked).toBe(true),
    });
  });
});

test('a recording is kept whole when it is discarded while its points are read', async () => {
  const { recorder, logbook } = await openWithStoppedRecording(createParkedPoints(2500));

  await Promise.all([recorder.keep('stopped'), recorder.discard('stopped')]);

  expect((await logbook.getFlight('stopped'))?.pointCount).toBe(2500);
});
