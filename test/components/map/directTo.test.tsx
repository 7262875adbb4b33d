import { fireEvent, screen } from '@testing-library/react-native';

import { createActiveNavStore } from '@/modules/guidance/activeNavStore';

import { getMapLayer, longPressMap } from '../../fakes/FakeMapRenderer';
import { openInfoPanel, searchWaypoint, startDirectTo } from '../../support/mapScreen';
import {
  createTestServices,
  flushPendingWork,
  pressByTestId,
  renderApp,
  restartApp,
  sendFix,
} from '../../support/renderApp';

async function renderInFlight(services = createTestServices()) {
  await renderApp(services);
  await sendFix(services);
  return services;
}

function getTarget() {
  return screen.getByTestId('direct-to-target');
}

describe('Direct-To', () => {
  test('a search result gives magnetic course, distance, ETE and ETA', async () => {
    await renderInFlight();

    await startDirectTo('EDDS');

    expect(screen.getByLabelText('Course: 360°M')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dist: 11.4 NM')).toBeOnTheScreen();
    expect(screen.getByLabelText('ETE: 7 min')).toBeOnTheScreen();
    expect(screen.getByText('ETA 12:06 UTC')).toBeOnTheScreen();
  });

  test('starts from an airport panel', async () => {
    await renderInFlight();
    await openInfoPanel('EDDS');

    await pressByTestId('panel-direct-to');

    expect(getTarget()).toHaveTextContent('EDDS');
  });

  test('leads to a long-pressed point', async () => {
    await renderInFlight();

    await longPressMap({ lat: 48, lon: 10 });
    await pressByTestId('panel-direct-to');

    expect(getMapLayer('direct-to')!.polylines![0].points.at(-1)).toEqual({
      lat: expect.closeTo(48),
      lon: expect.closeTo(10),
    });
  });

  test('cancel removes the bar and the course line', async () => {
    await renderInFlight();
    await startDirectTo('EDDS');

    await pressByTestId('cancel-direct-to');

    expect(screen.queryByTestId('direct-to-bar')).toBeNull();
    expect(getMapLayer('direct-to')!.polylines).toBeUndefined();
  });

  test('the target survives a restart', async () => {
    const services = await renderInFlight();
    await startDirectTo('EDDS');

    await restartApp(services);

    expect(getTarget()).toHaveTextContent('EDDS');
  });

  test('every value is a dash without a fix', async () => {
    await renderApp();

    await startDirectTo('EDDS');

    for (const name of ['course', 'distance', 'ete', 'eta']) {
      expect(screen.getByTestId(`direct-to-${name}`)).toHaveTextContent(/—$/);
    }
  });

  test.each([
    ['EDDS', 'airport-panel'],
    ['LBU', 'navaid-panel'],
  ])('the bar opens the panel of target %s', async (ident, panelTestId) => {
    await renderInFlight();
    await openInfoPanel(ident);
    await pressByTestId('panel-direct-to');

    await pressByTestId('show-target');
    await flushPendingWork();

    expect(screen.getByTestId(panelTestId)).toBeOnTheScreen();
  });
});

describe('Direct-To during an approach', () => {
  async function renderOnApproach() {
    const services = createTestServices();
    const { preferences } = await services.openStorage();
    createActiveNavStore(preferences)
      .getState()
      .startApproach({
        airportIdent: 'EDDS',
        runwayEnd: '25',
        threshold: { lat: 48.694, lon: 9.2438 },
        thresholdElevFt: 1181,
        courseTrueDeg: 254,
        thresholdCrossingHeightFt: 50,
        runwayLengthM: 3345,
        runwayWidthM: 45,
      });
    await renderInFlight(services);
  }

  test('keeps the approach when the pilot declines', async () => {
    await renderOnApproach();
    await startDirectTo('EDTY');

    await pressByTestId('dialog-cancel');
    await pressByTestId('close-search');

    expect(screen.getByTestId('open-approach')).toBeSelected();
  });

  test('replaces the approach when the pilot confirms', async () => {
    await renderOnApproach();
    await startDirectTo('EDTY');

    await pressByTestId('dialog-confirm');

    expect(getTarget()).toHaveTextContent('EDTY');
  });
});

describe('search', () => {
  test('a result from the search pill opens its panel', async () => {
    await renderInFlight();
    await pressByTestId('open-search');
    fireEvent.changeText(screen.getByTestId('search-input'), 'zurich');

    await pressByTestId('details-LSZH');

    expect(await screen.findByTestId('runway-28')).toBeOnTheScreen();
  });

  test('a query without a match says what to do', async () => {
    await renderInFlight();

    await searchWaypoint('qqqqq');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('a failed search can be retried', async () => {
    const { aviation } = await (await renderInFlight()).openStorage();
    jest.spyOn(aviation, 'searchWaypoints').mockRejectedValueOnce(new Error('I/O error'));
    await searchWaypoint('LSZH');

    fireEvent.press(await screen.findByText('Try again'));

    expect(await screen.findByTestId('direct-to-LSZH')).toBeOnTheScreen();
  });
});

describe('Nearest', () => {
  const NEAR_STUTTGART = { lat: 48.68, lon: 9.22 };

  async function getFirstRow() {
    return (await screen.findAllByTestId('waypoint-row'))[0];
  }

  test('a diversion takes two taps', async () => {
    await renderInFlight();

    await pressByTestId('open-nearest');
    await pressByTestId('direct-to-EDDS');

    expect(getTarget()).toHaveTextContent('EDDS');
  });

  test('a row gives longest runway, frequency, distance, bearing and time', async () => {
    await sendFix(await renderApp(), NEAR_STUTTGART);

    await pressByTestId('open-nearest');

    expect(await getFirstRow()).toHaveTextContent(
      /EDDS.*3,345 m · concrete07\/25 · TWR 118\.805.*0\.6 NM\d{3}°M · 0 min/
    );
  });

  test('the list follows the aircraft', async () => {
    const services = await renderInFlight();
    await pressByTestId('open-nearest');

    await sendFix(services, { lat: 47.46, lon: 8.55 });

    expect(await screen.findByTestId('direct-to-LSZH')).toBeOnTheScreen();
  });

  test('the list crosses the antimeridian', async () => {
    await sendFix(await renderApp(), { lat: -16.7, lon: 179.95 });

    await pressByTestId('open-nearest');

    expect(await getFirstRow()).toHaveTextContent(/NFNM/);
  });

  test('without a position it says that it measures from the map', async () => {
    await renderApp();

    await pressByTestId('open-nearest');
    await getFirstRow();

    expect(screen.getByText('No GPS. Nearest to the centre of the map.')).toBeOnTheScreen();
  });
});
