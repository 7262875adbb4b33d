import fc from 'fast-check';

import { decodeTaf } from '@/services/weather/decodeTaf';
import { buildForecastTimeline } from '@/services/weather/forecastTimeline';
import { assertProperty } from '@/test/support/assertProperty';

const ISSUED_AT = Date.parse('2027-01-10T11:00:00Z');
const RUN_COUNT = 1000;

const group = fc.oneof(
  fc.constantFrom('BECMG', 'TEMPO', 'PROB30', 'CAVOK', 'NSW', 'NIL', 'RMK', '-RA', 'BKN008'),
  fc.stringMatching(/^(FM[0-3][0-9]{5}|[0-3][0-9]{3}\/[0-3][0-9]{3}|T[XN]M?[0-9/]{0,7}Z)$/),
  fc.stringMatching(/^(VRB|BKN|VV|WS|P)?[0-9/]{0,6}(KT|SM|MPS|CB)?$/),
  fc.string()
);
const forecast = fc.array(group, { size: 'medium' }).map((groups) => ({
  raw: `TAF EDDS 101100Z 1012/1022 ${groups.join(' ')}`,
  issuedAt: ISSUED_AT,
}));

test('no sequence of groups makes decodeTaf throw or return NaN', () => {
  assertProperty(
    fc.property(forecast, (report) => {
      JSON.stringify(decodeTaf(report), (_key, value) => {
        expect(value).not.toBeNaN();
        return value;
      });
    }),
    RUN_COUNT
  );
});

test('the timeline of any decoded forecast stays within its validity', () => {
  assertProperty(
    fc.property(forecast, (report) => {
      const taf = decodeTaf(report);
      if (!taf) return;
      const { prevailing, temporary } = buildForecastTimeline(taf, ISSUED_AT);
      for (const { startAt, endAt } of [...prevailing, ...temporary]) {
        expect(startAt).toBeGreaterThanOrEqual(taf.startAt);
        expect(endAt).toBeGreaterThan(startAt);
        expect(endAt).toBeLessThanOrEqual(taf.endAt);
      }
    }),
    RUN_COUNT
  );
});
