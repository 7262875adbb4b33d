import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withPrivacyPolicyActivity from '@/plugins/withPrivacyPolicyActivity';
import { TRANSLATIONS } from '@/services/localization/translations';

const { mods } = withPrivacyPolicyActivity({ name: 'Flarepath' });

describe('the generated files', () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'flarepath-android-'));
  const getPath = (filePath: string) => path.join(platformProjectRoot, 'app/src/main', filePath);

  beforeAll(() =>
    mods.android.dangerous({ modRequest: { projectRoot: '.', platformProjectRoot } })
  );
  afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

  test('include the activity', () => {
    expect(existsSync(getPath('java/app/flarepath/PrivacyPolicyActivity.kt'))).toBe(true);
  });

  test.each([
    ['raw', 'en'],
    ['raw-de', 'de'],
    ['raw-zh', 'zh'],
  ] as const)('include the whole policy in res/%s', (directoryName, language) => {
    const html = readFileSync(getPath(`res/${directoryName}/privacy_policy.html`), 'utf8');
    const { title, summary, sections } = TRANSLATIONS[language].privacy;
    const sectionTexts = Object.values(sections).flatMap((section) => Object.values(section));

    const lines = html.replace(/<.*?>/g, '').trim().split('\n');

    expect(lines).toEqual([title, summary, ...sectionTexts]);
  });
});

test('a second prebuild declares the activity and its alias once', async () => {
  const application = { $: { 'android:name': '.MainApplication' } };
  const config = { modResults: { manifest: { application: [application] } }, modRequest: {} };

  await mods.android.manifest(await mods.android.manifest(config));

  expect(application).toMatchObject({
    activity: [{ $: { 'android:name': '.PrivacyPolicyActivity' } }],
    'activity-alias': [{ $: { 'android:targetActivity': '.PrivacyPolicyActivity' } }],
  });
});
