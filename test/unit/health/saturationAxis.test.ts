import { createSaturationAxis } from '@/modules/health/saturationAxis';

test.each([
  [97, [88, 100]],
  [80, [79, 100]],
])('the axis for a lowest reading of %i%% spans %j', (minPercent, expectedDomain) => {
  expect(createSaturationAxis(minPercent, String).domain).toEqual(expectedDomain);
});
