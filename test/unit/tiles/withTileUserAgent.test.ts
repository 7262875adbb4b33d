import withTileUserAgent from '@/plugins/withTileUserAgent';

const CONFIG = { name: 'Flarepath', version: '1.2.0', android: { package: 'app.flarepath' } };
const STATEMENT = 'System.setProperty("http.agent", "Flarepath/1.2.0 (app.flarepath; Android)")';
const SOURCE = 'override fun onCreate() {\n    super.onCreate()\n}';

async function applyPlugin(contents: string) {
  const { mods } = withTileUserAgent({ ...CONFIG });
  const result = await mods.android.mainApplication({ modResults: { contents }, modRequest: {} });
  return result.modResults.contents;
}

describe('withTileUserAgent', () => {
  it('sets a User-Agent that names the app when the process starts', async () => {
    expect(await applyPlugin(SOURCE)).toContain(`super.onCreate()\n    ${STATEMENT}\n`);
  });

  it('adds nothing on a second prebuild', async () => {
    const once = await applyPlugin(SOURCE);
    expect(await applyPlugin(once)).toBe(once);
  });

  it('fails the build when MainApplication has no onCreate', async () => {
    await expect(applyPlugin('class MainApplication')).rejects.toThrow('super.onCreate()');
  });
});
