import {
  getButtonGroupWidth,
  getOverlayGeometry,
  getPanelMaxHeight,
} from '@/app/screens/map/overlayGeometry';

const FRAMES = {
  column: { x: 12, y: 50, width: 366, height: 700 },
  body: { x: 0, y: 130, width: 366, height: 450 },
  buttons: { x: 316, y: 0, width: 50, height: 166 },
  messages: { x: 0, y: 0, width: 308, height: 0 },
};

test('the banners, the bars and the buttons cover the map', () => {
  expect(
    getOverlayGeometry(FRAMES, { hasSideColumn: false, hasPanel: false })?.coveredAreas
  ).toEqual([
    { x: 12, y: 50, width: 366, height: 122 },
    { x: 12, y: 630, width: 366, height: 120 },
    { x: 328, y: 180, width: 50, height: 166 },
  ]);
});

test.each([true, false])('a measured panel covers the map if it is open: %s', (hasPanel) => {
  const panel = { x: 0, y: 400, width: 390, height: 350 };

  const geometry = getOverlayGeometry({ ...FRAMES, panel }, { hasSideColumn: false, hasPanel });

  expect(geometry?.coveredAreas.includes(panel)).toBe(hasPanel);
});

test('a side column covers the map at its top and its bottom only', () => {
  const frames = {
    ...FRAMES,
    sideColumn: { x: 59, y: 8, width: 368, height: 312 },
    sideInstruments: { x: 0, y: 0, width: 368, height: 60 },
    sideBars: { x: 0, y: 232, width: 368, height: 80 },
  };

  expect(
    getOverlayGeometry(frames, { hasSideColumn: true, hasPanel: false })?.coveredAreas.slice(-2)
  ).toEqual([
    { x: 59, y: 8, width: 368, height: 60 },
    { x: 59, y: 240, width: 368, height: 80 },
  ]);
});

test.each([
  [400, 50],
  [150, 108],
  [80, 166],
])('in a height of %i pt the buttons are %i pt wide', (bodyHeight, expectedWidth) => {
  expect(getButtonGroupWidth(bodyHeight)).toBe(expectedWidth);
});

test('a panel on a small phone leaves room for a button below the banners', () => {
  expect(getPanelMaxHeight(FRAMES, 510)).toBe(258);
});

test('a panel on a tall screen covers at most 62% of it', () => {
  expect(getPanelMaxHeight(FRAMES, 1000)).toBe(620);
});
