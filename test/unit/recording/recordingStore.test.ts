import { createFakeDevice } from '@/dev/fakes/createFakeDevice';
import { createRecordingStore } from '@/modules/recording/recordingStore';
import { createTestPoints } from '@/test/support/createTestFlight';
import { openTestStorage } from '@/test/support/openTestStorage';
import { verifyEveryPause } from '@/test/support/verifyEveryPause';

test.each(['stop', 'recover'] as const)(
  'a new recording starts at once at any pause of the save in %s',
  async (action) => {
    await verifyEveryPause({
      async prepare() {
        const { recorder } = await openTestStorage();
        await recorder.start('earlier', createTestPoints(20));
        await recorder.stop('earlier');
        return createRecordingStore(recorder, createFakeDevice('en-US'));
      },
      task: (store) => store.getState()[action](),
      interrupt: (store) => store.getState().start(),
      async verify(store, { wasBlocked }) {
        expect(wasBlocked).toBe(false);
        expect(store.getState().recording).not.toBeNull();
      },
    });
  }
);
