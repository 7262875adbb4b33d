import { MS_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';
import type { IssuedReport, ReportKind } from '@/services/weather/WeatherSource';
import type { EpochMs } from '@/types/time';
import moment from 'moment';

const METAR_AGE_MS = 12 * MS_PER_MINUTE;
const TAF_INTERVAL_MS = 3 * MS_PER_HOUR;

const FAIR = {
  METAR: '27009KT 9999 FEW038 14/06 Q1018 NOSIG',
  TAF: '27010KT 9999 SCT040 TEMPO {4}/{7} 28015G25KT 4000 SHRA BKN020CB BECMG {8}/{10} 7000 BKN018 FM{13}00 VRB02KT 3000 BR OVC007 BECMG {16}/{18} 24008KT CAVOK',
};
const MARGINAL = {
  METAR: '24006KT 7000 BKN022 11/08 Q1016',
  TAF: '24007KT 7000 BKN022 PROB30 {3}/{8} 4000 -RA BKN009 BECMG {10}/{12} 9999 SCT035',
};
const STORMY = {
  METAR: '31018G32KT 280V350 4000 +TSRA SCT008 BKN015CB 17/15 Q1004 RERA BECMG 9999 NSW SCT030',
  TAF: '30015G28KT 6000 SHRA BKN025 PROB40 TEMPO {0}/{6} 2000 TSRAGR BKN008CB BECMG {7}/{9} 28008KT CAVOK',
};
const FOGGY = {
  METAR: '00000KT 0300 FZFG VV001 M02/M02 Q1031',
  TAF: 'VRB02KT 0300 FZFG VV001 BECMG {5}/{7} 3000 BR BKN006 BECMG {9}/{11} 06005KT CAVOK',
};

const WEATHER_BY_STATION: Record<string, typeof FAIR | null> = {
  EDNY: MARGINAL,
  LSZH: STORMY,
  EDDM: FOGGY,
  EDST: null,
};

function formatTime(time: EpochMs, pattern: string): string {
  return moment.utc(time).format(pattern);
}

/** In `body`, `{n}` stands for the day and hour n hours after `issuedAt`. */
export function createReport(
  ident: string,
  kind: ReportKind,
  body: string,
  issuedAt: EpochMs
): IssuedReport {
  const datedBody = body.replace(/\{(\d+)\}/g, (_, hours: string) =>
    formatTime(issuedAt + Number(hours) * MS_PER_HOUR, 'DDHH')
  );
  return { raw: `${kind} ${ident} ${formatTime(issuedAt, 'DDHHmm')}Z ${datedBody}`, issuedAt };
}

/** EDST has no station. Any station that is not listed has fair weather. */
export function createCannedReport(
  ident: string,
  kind: ReportKind,
  now: EpochMs
): IssuedReport | null {
  const weather = ident in WEATHER_BY_STATION ? WEATHER_BY_STATION[ident] : FAIR;
  if (!weather) return null;
  const issuedAt = kind === 'METAR' ? now - METAR_AGE_MS : now - (now % TAF_INTERVAL_MS);
  const body = kind === 'METAR' ? weather.METAR : `{0}/{24} ${weather.TAF}`;
  return createReport(ident, kind, body, issuedAt);
}
