import { createPlaybackStore } from '@/modules/replay/playbackStore';
import { createReplayTrack, getFrame } from '@/modules/replay/replayTrack';
import { createTestFlight, createTestPoints } from '@/test/support/createTestFlight';

const POINTS = createTestPoints(600);
const START_TIME = POINTS[0].t;

const createTrack = (points = POINTS) => createReplayTrack(createTestFlight(), points);

describe('a frame', () => {
  test('reads the nearest stored point', () => {
    expect(getFrame(createTrack(), START_TIME + 10_600).point).toBe(POINTS[11]);
  });

  test('lies between two points', () => {
    const { position } = getFrame(createTrack(), START_TIME + 500);
    expect(position.lat).toBeCloseTo((POINTS[0].lat + POINTS[1].lat) / 2, 8);
  });

  test('turns the short way through north', () => {
    const track = createTrack([
      { ...POINTS[0], trackDeg: 350 },
      { ...POINTS[1], trackDeg: 20 },
    ]);
    expect(getFrame(track, START_TIME + 500).trackTrueDeg).toBe(5);
  });

  test('crosses the antimeridian the short way', () => {
    const track = createTrack([
      { ...POINTS[0], lon: 179.999 },
      { ...POINTS[1], lon: -179.997 },
    ]);
    expect(getFrame(track, START_TIME + 500).position.lon).toBeCloseTo(-179.999, 6);
  });

  test('has no direction while the aircraft stands', () => {
    const track = createTrack(POINTS.map((point) => ({ ...point, speedKt: 1 })));
    expect(getFrame(track, START_TIME).trackTrueDeg).toBeNull();
  });

  test('within a gap has no point and stays at the last position', () => {
    const track = createTrack([...POINTS.slice(0, 100), ...POINTS.slice(200)]);
    const { point, position } = getFrame(track, START_TIME + 190_000);
    expect([point, position.lat]).toEqual([null, POINTS[99].lat]);
  });
});

describe('playback', () => {
  test('opens at the first point for an earlier start time', () => {
    expect(createPlaybackStore(createTrack(), START_TIME - 1000).getState().time).toBe(START_TIME);
  });

  function startPlayback() {
    const store = createPlaybackStore(createTrack());
    store.getState().togglePlaying();
    return { ...store.getState(), getState: store.getState };
  }

  test.each([1, 4, 16] as const)('advances %i times as fast as the clock', (rate) => {
    const { setRate, advanceTime, getState } = startPlayback();
    setRate(rate);
    advanceTime(1000);
    expect(getState().time).toBe(START_TIME + rate * 1000);
  });

  test('stops at the last point', () => {
    const { advanceTime, getState } = startPlayback();
    advanceTime(1_000_000);
    expect(getState()).toMatchObject({ isPlaying: false, time: POINTS[599].t });
  });

  test('starts again from the beginning after the end', () => {
    const { advanceTime, togglePlaying, getState } = startPlayback();
    advanceTime(1_000_000);
    togglePlaying();
    expect(getState()).toMatchObject({ isPlaying: true, time: START_TIME });
  });

  test('waits while the scrub bar is held', () => {
    const { setScrubbing, advanceTime, getState } = startPlayback();
    setScrubbing(true);
    advanceTime(1000);
    expect(getState().time).toBe(START_TIME);
  });
});
