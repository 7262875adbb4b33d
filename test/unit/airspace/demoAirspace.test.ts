import { assessAirspace } from '@/aviation/airspace/assessAirspace';
import { DEMO_AIRSPACE_TEXT } from '@/dev/samples/demoAirspace';
import { importDemoAirspace } from '@/dev/samples/importDemoAirspace';
import { SCENARIOS } from '@/dev/simulation/scenarios';
import { createAirspaceRepository } from '@/services/airspace/AirspaceRepository';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import { createTestServices } from '@/test/support/renderApp';

test('the default flight is warned of a TMA sector and then of the CTR', async () => {
  const file = await readAirspaceFile(DEMO_AIRSPACE_TEXT);
  const airspaces = file.airspaces.map((airspace) => ({ ...airspace, id: airspace.name }));
  const warnedNames = SCENARIOS.enRoute
    .generateFixes()
    .slice(SCENARIOS.enRoute.startSecond)
    .flatMap((fix) => assessAirspace(airspaces, fix, 0).entries)
    .map(({ airspace }) => airspace.name);
  expect([...new Set(warnedNames)]).toEqual(['Demo TMA Stuttgart A', 'Demo CTR Stuttgart']);
});

test('the demo is not imported again after its removal', async () => {
  const services = createTestServices();
  const repository = createAirspaceRepository(await services.openStorage());
  await importDemoAirspace(services);
  const [source] = await repository.listSources();
  await repository.removeSource(source.id);
  await importDemoAirspace(services);
  expect(await repository.listSources()).toEqual([]);
});
