import { screen } from '@testing-library/react-native';

import { sendFinalFix, startStuttgartApproach } from '../support/approachSteps';
import { renderApp } from '../support/renderApp';

test('check 4: at 90 kt the required vertical speed shows 477 ft/min', async () => {
  const services = await renderApp();
  await startStuttgartApproach();

  await sendFinalFix(services, { distanceNm: 4, speedKt: 90 });

  expect(screen.getByTestId('required-vs')).toHaveTextContent(/^477\sfpm$/);
});

test('check 5: 150 ft low at 3 NM gives full up deflection and one "glideslope"', async () => {
  const services = await renderApp();
  await startStuttgartApproach();

  for (const distanceNm of [3, 2.975, 2.95]) {
    await sendFinalFix(services, { distanceNm, abovePathFt: -150 });
  }

  expect(screen.getByTestId('vertical-bar')).toHaveAccessibleName('Glidepath: fly up, 2.5 dots');
  expect(services.speech.spokenTexts).toEqual(['glideslope']);
});
