import type { Page } from '@playwright/test';

import { MS_PER_HOUR } from '@/constants/time';
import type { WeatherBehavior } from '@/dev/fakes/createFakeWeatherSource';
import { createReport } from '@/dev/samples/cannedWeather';
import type { ReportKind } from '@/services/weather/WeatherSource';

import type { Scene } from '../Scene';

async function addStations(page: Page, query: string): Promise<void> {
  await page.getByTestId('station-search').fill(query);
  await page.getByTestId('station-search').press('Enter');
  await page.getByTestId(`station-${query.slice(0, 4)}`).waitFor();
}

async function setBehavior(page: Page, behavior: WeatherBehavior): Promise<void> {
  await page.evaluate((value) => window.preview.services.weather.setBehavior(value), behavior);
}

async function setReport(
  page: Page,
  ident: string,
  kind: ReportKind,
  body: string,
  aheadHours = 0
): Promise<void> {
  const now = await page.evaluate(() => window.preview.services.clock.now());
  const report = createReport(ident, kind, body, now + aheadHours * MS_PER_HOUR);
  await page.evaluate((parameters) => window.preview.services.weather.setReport(...parameters), [
    ident,
    kind,
    report,
  ] as const);
}

async function scrollTo(page: Page, testId: string): Promise<void> {
  await page
    .getByTestId(testId)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function calculate(page: Page, name: string, texts: Record<string, string>): Promise<void> {
  await page.getByTestId(`calculator-${name}`).click();
  for (const [field, text] of Object.entries(texts)) {
    await page.getByTestId(`field-${field}`).fill(text);
  }
  await scrollTo(page, `calculator-${name}`);
}

export const scenes: Scene[] = [
  {
    name: 'weather',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await page.getByTestId('tab-planning').click();
      await capture('empty');
      await page.getByTestId('station-search').fill('zurich');
      await page.getByTestId('add-station-LSZH').waitFor();
      await capture('search');
      await page.getByTestId('station-search').fill('qqqqq');
      await page.getByTestId('station-search-empty').waitFor();
      await capture('search-empty');
      await page.getByTestId('station-search').fill('EDDS EDNY qqqqq');
      await page.getByTestId('add-stations').waitFor();
      await capture('search-idents');
      await addStations(page, 'EDDS edny, lszh EDDM');
      await page.getByTestId('forecast-bar').waitFor();
      await capture('list');
      await page.getByTestId('station-LSZH').click();
      await scrollTo(page, 'station-LSZH');
      await capture('list-hazards');
      await page.getByTestId('open-briefing').click();
      await page.getByTestId('taf-card').waitFor();
      await capture('detail');
      await scrollTo(page, 'runway-wind-card');
      await capture('detail-runways');
      await scrollTo(page, 'taf-card');
      await capture('detail-forecast');
      await scrollTo(page, 'daylight-card');
      await capture('detail-daylight');
    },
  },
  {
    name: 'weather-winter',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await page.getByTestId('tab-planning').click();
      await setReport(
        page,
        'EDDN',
        'METAR',
        'AUTO VRB03KT 1200 0600SW R28/0550V0900U -FZDZ BCFG BKN002 ///TCU M01/M01 Q0998 RESN WS R28 BLU TEMPO 0400 FZFG VV001'
      );
      await addStations(page, 'EDDN');
      await page.getByTestId('open-briefing').click();
      await page.getByTestId('taf-card').waitFor();
      await capture('detail');
      await scrollTo(page, 'raw-metar');
      await capture('facts');
    },
  },
  {
    name: 'weather-faults',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await page.getByTestId('tab-planning').click();
      await addStations(page, 'EDST');
      await page.getByTestId('nearest-station').waitFor();
      await capture('no-station');
      await setBehavior(page, 'timeout');
      await addStations(page, 'EDDF');
      await capture('loading');
      await setBehavior(page, 'refused');
      await addStations(page, 'EDDL');
      await capture('refused');
      await setBehavior(page, 'normal');
      await setReport(page, 'EDDK', 'METAR', 'AUTO /////KT //// R32/////');
      await setReport(page, 'EDDK', 'TAF', '{0}/{9} CNL');
      await addStations(page, 'EDDK');
      await capture('undecoded');
      await setReport(page, 'EDDH', 'METAR', '27009KT CAVOK 14/06 Q1018', 5);
      await addStations(page, 'EDDH');
      await capture('wrong-clock');
      await setBehavior(page, 'stale');
      await addStations(page, 'EDNY EDDS');
      await page.getByTestId('station-EDDS').getByTestId('metar-age-stale').waitFor();
      await capture('stale');
      await page.evaluate(() => window.preview.services.network.setOnline(false));
      await capture('offline');
      await scrollTo(page, 'station-EDDS');
      await capture('offline-list');
      await page.getByTestId('open-briefing').click();
      await capture('offline-detail');
    },
  },
  {
    name: 'weather-map',
    parameters: 'onboarded&scenario=none',
    async run(page, capture) {
      await page.getByTestId('open-direct-to').click();
      await page.getByTestId('search-input').fill('EDDS');
      await page.getByTestId('details-EDDS').first().click();
      await page.getByTestId('runway-wind-25').waitFor();
      await capture('runways');
      await scrollTo(page, 'airport-weather');
      await capture('reports');
    },
  },
  {
    name: 'computer',
    async run(page, capture) {
      await page.getByTestId('open-direct-to').click();
      await page.getByTestId('search-input').fill('EDNY');
      await page.getByTestId('direct-to-EDNY').click();
      await page.getByTestId('tab-planning').click();
      await addStations(page, 'EDDS');
      await page.getByTestId('planning-view-flightComputer').click();
      await capture('empty');
      await calculate(page, 'heading', {
        course: '90',
        tas: '120',
        windFrom: '45',
        windSpeed: '40',
        variation: '3',
      });
      await capture('heading');
      await scrollTo(page, 'field-variation');
      await capture('heading-fields');
      await calculate(page, 'heading', { windFrom: '360', windSpeed: '130', variation: '400' });
      await capture('impossible');
      await scrollTo(page, 'field-variation');
      await capture('field-error');
      await calculate(page, 'heading', { windFrom: '45', windSpeed: '40', variation: '3' });
      await calculate(page, 'wind', { heading: '350', track: '5', groundSpeed: '104' });
      await capture('wind');
      await calculate(page, 'airspeed', {
        cas: '105',
        altitude: '6500',
        qnh: '1018',
        temperature: '-4',
      });
      await capture('airspeed');
      await calculate(page, 'heading', {});
      await scrollTo(page, 'fill-result');
      await capture('fill-sources');
      await calculate(page, 'trip', { distance: '142' });
      await capture('trip');
      await calculate(page, 'fuel', { fuelFlow: '32,5', fuelOnBoard: '60' });
      await capture('fuel');
      await scrollTo(page, 'field-fuelOnBoard');
      await capture('fuel-fields');
      await calculate(page, 'runway', {
        runwayHeading: '250',
        surfaceWindFrom: '290',
        surfaceWindSpeed: '18',
        surfaceWindGust: '28',
      });
      await capture('runway');
      await calculate(page, 'conversion', { amount: '120' });
      await capture('conversion-speed');
      await page.getByTestId('dimension-fuel').click();
      await capture('conversion');
    },
  },
];
