import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { createFakeClock } from '@/dev/fakes/createFakeClock';
import { toFixes } from '@/dev/simulation/toFixes';
import { readTrackFile } from '@/services/tracks/readTrackFile';

import { getCorpusPath } from '../support/corpus';
import { createTestServices, pressByTestId, renderApp, sendFixes } from '../support/renderApp';

test('a real flight replayed through the location source is logged as LSZQ to LSZS', async () => {
  const text = readFileSync(getCorpusPath('tracks', 'cross-country-alps-lszq-lszs.csv'), 'utf8');
  const fixes = toFixes(await readTrackFile(text));
  const services = await renderApp(createTestServices({ clock: createFakeClock(fixes[0].t) }));

  await pressByTestId('start-recording');
  await sendFixes(services, fixes);
  await pressByTestId('stop-recording');
  await pressByTestId('dialog-confirm');
  await pressByTestId('tab-logbook');

  expect(await screen.findByText('LSZQ → LSZS')).toBeOnTheScreen();
  expect(screen.getByTestId('logbook-landings')).toHaveTextContent('1');
});
