import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, View } from 'react-native';

import { NativeMapRenderer } from '@/adapters/map/NativeMapRenderer';
import { toPosition } from '@/aviation/mercator';
import type { MapLayer, MapScene } from '@/types/mapScene';

const mockHandle = { animateCamera: jest.fn(), getCamera: jest.fn(), redraw: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View: MockView } = jest.requireActual('react-native');
  const createComponent = (testID: string) =>
    function MockComponent({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockHandle);
      return <MockView {...props} testID={testID} />;
    };
  return {
    __esModule: true,
    default: createComponent('map'),
    Marker: createComponent('marker'),
    Polygon: createComponent('polygon'),
    Polyline: createComponent('polyline'),
    UrlTile: createComponent('tiles'),
  };
});

const SIZE = { width: 400, height: 800 };
const CAMERA = { center: { lat: 0, lon: 9 }, zoom: 10, headingTrueDeg: 30 };
const POINTS = [CAMERA.center, { lat: 1, lon: 9 }, { lat: 1, lon: 10 }];

/** 800 pt at 152.87 m each, seen under 30°. */
const ZOOM_10_ALTITUDE_M = 228_213;

const STREET_LAYER = {
  id: 'street',
  urlTemplate: 'https://tiles.example/{z}/{x}/{y}.png',
  cacheDirectory: 'file:///cache/street',
  minZoom: 7,
  maxZoom: 12,
  tileSizePx: 256,
  opacity: 1,
};
const BACKGROUND = {
  tileLayers: [STREET_LAYER],
  tintColor: '#00000080',
  isNight: false,
  isOffline: false,
};
const LINE = { id: 'line', points: POINTS, color: 'magenta', width: 4 };
const AREA = { id: 'area', ring: POINTS, fillColor: 'red', strokeColor: 'blue', strokeWidth: 1 };
const MARKER = {
  id: 'ownship',
  position: CAMERA.center,
  content: <View testID="content" />,
  width: 30,
  height: 30,
  contentKey: 'blue',
};

function renderMap(initialScene: Partial<MapScene> = {}) {
  const handlers = {
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onGestureStart: jest.fn(),
    onCameraChange: jest.fn(),
  };
  const createElement = (changes: Partial<MapScene>) => (
    <NativeMapRenderer
      scene={{ camera: CAMERA, background: BACKGROUND, layers: [], logoInset: 90, ...changes }}
      {...handlers}
    />
  );
  render(createElement(initialScene));
  fireEvent(screen.getByTestId('map-container'), 'layout', { nativeEvent: { layout: SIZE } });
  fireEvent(screen.getByTestId('map'), 'mapReady');
  const updateScene = (changes: Partial<MapScene>) => screen.rerender(createElement(changes));
  return { ...handlers, updateScene };
}

const getProps = (testId: string) => screen.getByTestId(testId).props;
const emitMapEvent = (name: string, ...args: unknown[]) =>
  act(async () => fireEvent(screen.getByTestId('map'), name, ...args));

function setNativeCamera(camera: object) {
  mockHandle.getCamera.mockResolvedValue({ center: { latitude: 0, longitude: 10 }, ...camera });
}

function selectPlatform(platform: 'ios' | 'android') {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
  });
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  selectPlatform(platform);

  it('animates to a new camera', () => {
    renderMap().updateScene({ camera: { ...CAMERA, headingTrueDeg: 45 } });
    expect(mockHandle.animateCamera.mock.calls).toEqual([
      [expect.objectContaining({ heading: 45, zoom: 10, pitch: 0 }), { duration: 300 }],
    ]);
  });

  it('keeps initialCamera constant', () => {
    renderMap().updateScene({ camera: { ...CAMERA, headingTrueDeg: 45 } });
    expect(getProps('map').initialCamera.heading).toBe(30);
  });

  it('does not report a move that the app made', async () => {
    const { onCameraChange } = renderMap();
    await emitMapEvent('regionChangeStart', {}, { isGesture: false });
    await emitMapEvent('regionChangeComplete');
    expect(onCameraChange).not.toHaveBeenCalled();
  });

  it('does not animate to the camera that it reported', async () => {
    const { onCameraChange, updateScene } = renderMap();
    setNativeCamera({ heading: 10, zoom: 11, altitude: 100_000 });
    await emitMapEvent('panDrag');
    await emitMapEvent('regionChangeComplete');
    updateScene({ camera: onCameraChange.mock.calls[0][0] });
    expect(mockHandle.animateCamera).not.toHaveBeenCalled();
  });

  it('does not report a move that the app made after a gesture that moved nothing', async () => {
    const { onCameraChange, updateScene } = renderMap();
    setNativeCamera({ heading: 45, zoom: 10, altitude: ZOOM_10_ALTITUDE_M });
    await emitMapEvent('doublePress');
    updateScene({ camera: { ...CAMERA, headingTrueDeg: 45 } });
    await emitMapEvent('regionChangeComplete');
    expect(onCameraChange).not.toHaveBeenCalled();
  });

  it('reports one gesture start for a whole drag', async () => {
    const { onGestureStart } = renderMap();
    await emitMapEvent('panDrag');
    await emitMapEvent('panDrag');
    expect(onGestureStart).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['press', 'onPress'],
    ['longPress', 'onLongPress'],
  ] as const)('reports the position of a %s', async (eventName, handlerName) => {
    const map = renderMap();
    await emitMapEvent(eventName, { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
    expect(map[handlerName]).toHaveBeenCalledWith({ lat: 1, lon: 2 });
  });

  it('reports a press on a marker once, at the touched position', async () => {
    const { onPress } = renderMap();
    await emitMapEvent('touchStart', { nativeEvent: { locationX: 120, locationY: 300 } });
    await emitMapEvent('press', { nativeEvent: { action: 'marker-press' } });
    await emitMapEvent('markerPress');
    const expectedPosition = toPosition({ x: 120, y: 300 }, { ...SIZE, camera: CAMERA });
    expect(onPress.mock.calls).toEqual([[expectedPosition]]);
  });

  it('caches tiles for at least seven days', () => {
    renderMap();
    expect(getProps('tiles').tileCachePath).toBe('file:///cache/street');
    expect(getProps('tiles').tileCacheMaxAge).toBeGreaterThanOrEqual(7 * 86_400);
  });

  it('reads only the cache when offline', () => {
    renderMap({ background: { ...BACKGROUND, isOffline: true } });
    expect(getProps('tiles').offlineMode).toBe(true);
  });

  it('passes one colour per point', () => {
    const pointColors = ['red', 'green', 'blue'];
    renderMap({ layers: [{ id: 'track', polylines: [{ ...LINE, pointColors }] }] });
    expect(getProps('polyline').strokeColors).toEqual(pointColors);
  });
});

/** Changes the layer below a line, and returns whether the line was mounted again. */
function isLineRemountedAfterChangeBelow() {
  const course: MapLayer = { id: 'course', polylines: [LINE] };
  const { updateScene } = renderMap({ layers: [{ id: 'airspace', polygons: [AREA] }, course] });
  const { coordinates } = getProps('polyline');
  updateScene({ layers: [{ id: 'airspace', polygons: [AREA, { ...AREA, id: 'new' }] }, course] });
  return getProps('polyline').coordinates !== coordinates;
}

describe('on Apple Maps', () => {
  selectPlatform('ios');

  it('converts the zoom to an altitude', () => {
    renderMap();
    expect(getProps('map').initialCamera.altitude).toBeCloseTo(ZOOM_10_ALTITUDE_M, -2);
  });

  it('converts the altitude after a pinch to a zoom', async () => {
    const { onCameraChange } = renderMap();
    setNativeCamera({ heading: 10, altitude: ZOOM_10_ALTITUDE_M / 2 });
    await emitMapEvent('touchMove', { nativeEvent: { touches: [{}, {}] } });
    await emitMapEvent('regionChangeComplete');
    expect(onCameraChange).toHaveBeenCalledWith({
      center: { lat: 0, lon: 10 },
      zoom: expect.closeTo(11),
      headingTrueDeg: 10,
    });
  });

  it("replaces Apple's map with the lowest tile layer", () => {
    renderMap();
    expect(getProps('tiles').shouldReplaceMapContent).toBe(true);
  });

  it("turns a marker's content against the heading during a rotation", async () => {
    renderMap({ layers: [{ id: 'ownship', markers: [{ ...MARKER, rotationTrueDeg: 100 }] }] });
    setNativeCamera({ heading: 60, altitude: ZOOM_10_ALTITUDE_M });
    await emitMapEvent('panDrag');
    await emitMapEvent('regionChange');
    expect(screen.getByTestId('content').parent?.parent).toHaveStyle({
      transform: [{ rotate: '40deg' }],
    });
  });

  it('mounts a line again when a layer below it changes', () => {
    expect(isLineRemountedAfterChangeBelow()).toBe(true);
  });

  it('leaves a line mounted when only a layer above it changes', () => {
    const course: MapLayer = { id: 'course', polylines: [LINE] };
    const { updateScene } = renderMap({ layers: [course, { id: 'upper', polygons: [AREA] }] });
    const { coordinates } = getProps('polyline');
    updateScene({ layers: [course, { id: 'upper', polygons: [AREA] }] });
    expect(getProps('polyline').coordinates).toBe(coordinates);
  });
});

describe('on Google Maps', () => {
  selectPlatform('android');

  it("hides Google's map", () => {
    renderMap();
    expect(getProps('map').mapType).toBe('none');
  });

  it('reports the zoom and heading after a gesture', async () => {
    const { onCameraChange } = renderMap();
    setNativeCamera({ heading: 10, zoom: 12.5 });
    await emitMapEvent('regionChangeStart', {}, { isGesture: true });
    await emitMapEvent('regionChangeComplete');
    expect(onCameraChange).toHaveBeenCalledWith({
      center: { lat: 0, lon: 10 },
      zoom: 12.5,
      headingTrueDeg: 10,
    });
  });

  it('keeps tiles below the polygons, which are all at zIndex 0', () => {
    renderMap();
    expect(getProps('tiles').zIndex).toBeLessThan(0);
  });

  it('omits minimumZ', () => {
    renderMap();
    expect(getProps('tiles').minimumZ).toBeUndefined();
  });

  it('turns a flat marker about its centre', () => {
    renderMap({ layers: [{ id: 'ownship', markers: [{ ...MARKER, rotationTrueDeg: 100 }] }] });
    expect(getProps('marker')).toMatchObject({
      flat: true,
      rotation: 100,
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  it.each([
    ['blue', 0],
    ['grey', 1],
  ])('with the new contentKey %s, redraws a blue marker %d times', (contentKey, expectedCount) => {
    const { updateScene } = renderMap({ layers: [{ id: 'ownship', markers: [MARKER] }] });
    mockHandle.redraw.mockClear();
    updateScene({ layers: [{ id: 'ownship', markers: [{ ...MARKER, contentKey }] }] });
    expect(mockHandle.redraw).toHaveBeenCalledTimes(expectedCount);
  });

  it('draws dashes in pixels, with butt caps', () => {
    renderMap({ layers: [{ id: 'airspace', polylines: [{ ...LINE, isDashed: true }] }] });
    expect(getProps('polyline')).toMatchObject({
      lineCap: 'butt',
      lineDashPattern: [7 * PixelRatio.get(), 5 * PixelRatio.get()],
    });
  });

  it('leaves a line mounted when a layer below it changes', () => {
    expect(isLineRemountedAfterChangeBelow()).toBe(false);
  });
});
