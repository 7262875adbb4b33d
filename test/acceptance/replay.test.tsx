import { screen } from '@testing-library/react-native';

import { getMapLayer } from '../fakes/FakeMapRenderer';
import { renderReplay, scrubTo } from '../support/replay';

function countColors(lineName: string) {
  const lines = getMapLayer('replay-track')!.polylines!.filter(({ id }) => id.startsWith(lineName));
  return new Set(lines.flatMap(({ pointColors }) => pointColors)).size;
}

test("check 9: scrubbed to the middle, the replay shows that point's values, both lines and the legend", async () => {
  await renderReplay();
  await scrubTo(0.5);

  expect(screen.getByTestId('replay-balloon')).toHaveTextContent('1,500 ft · 90 kt');
  expect(countColors('altitude')).toBeGreaterThan(1);
  expect(countColors('speed')).toBeGreaterThan(1);
  expect(screen.getByLabelText('Altitude: 1,000 – 2,000 ft')).toBeVisible();
  expect(screen.getByLabelText('Speed: 90 – 109 kt')).toBeVisible();
});
