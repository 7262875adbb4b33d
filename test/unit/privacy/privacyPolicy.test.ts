import { readFileSync } from 'node:fs';

import { TRANSLATIONS } from '@/services/localization/translations';
import {
  FAA_SECTIONAL_TILES,
  OFM_AERO_TILES,
  OFM_BASE_TILES,
  STREET_TILES,
} from '@/services/tiles/tileSets';
import { LANGUAGES } from '@/types/settings';

const TILE_SETS = [STREET_TILES, FAA_SECTIONAL_TILES, OFM_BASE_TILES, OFM_AERO_TILES];

const getDomain = (url: string) => new URL(url).hostname.split('.').slice(-2).join('.');

test('docs/privacy.md is the English policy of the app', () => {
  const { title, summary, sections } = TRANSLATIONS.en.privacy;
  const blocks = Object.values(sections).flatMap((section) => [
    `## ${section.title}`,
    section.message,
  ]);

  expect(readFileSync('docs/privacy.md', 'utf8').trim().split('\n\n')).toEqual([
    `# ${title}`,
    summary,
    ...blocks,
  ]);
});

test.each(LANGUAGES)('the policy in %s names every tile server', (language) => {
  const { message } = TRANSLATIONS[language].privacy.sections.tiles;
  const domains = TILE_SETS.map(({ urlTemplate }) => getDomain(urlTemplate));

  expect(domains.filter((domain) => !message.includes(domain))).toEqual([]);
});
