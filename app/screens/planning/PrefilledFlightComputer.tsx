import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeclinationDeg, toMagneticBearing } from '@/aviation/declination';
import { getBearingTrueDeg, getDistanceNm } from '@/aviation/geodesy';
import { MIN_TRACK_SPEED_KT } from '@/constants/limits';
import type { FillSource } from '@/modules/flight-computer/Calculation';
import { FlightComputerView } from '@/modules/flight-computer/FlightComputerView';
import { selectDirectToTarget, useActiveNav } from '@/modules/guidance/activeNavStore';
import { usePosition, usePositionStore } from '@/modules/position/positionStore';
import { listRunwayHeadings, toSteadyWind } from '@/modules/weather/runwayWinds';
import { useAirportWeather } from '@/modules/weather/useStationWeather';

type Props = { weatherIdent: string | null };

/** Reads the fix when the pilot taps, so that fixes do not re-render the calculators. */
function useDirectToSource(): FillSource | null {
  const { t } = useTranslation();
  const target = useActiveNav(selectDirectToTarget);
  const hasFix = usePosition((state) => state.fix !== null);
  const positionStore = usePositionStore();
  if (!target || !hasFix) return null;
  return {
    kind: 'leg',
    label: t('flightComputer.fill.leg', { ident: target.ident ?? '' }).trim(),
    getValues() {
      const { fix, declinationDeg } = positionStore.getState();
      if (!fix) return {};
      const isMoving = fix.speedKt !== null && fix.speedKt >= MIN_TRACK_SPEED_KT;
      return {
        course: getBearingTrueDeg(fix, target),
        variation: declinationDeg,
        distance: getDistanceNm(fix, target),
        ...(isMoving && { groundSpeed: fix.speedKt, track: fix.trackTrueDeg }),
      };
    },
  };
}

/** A stale METAR is not offered. What a METAR lacks clears its field. */
function useMetarSource(ident: string | null): FillSource | null {
  const { t } = useTranslation();
  const { airport, weather } = useAirportWeather(ident);
  const { metar, now } = weather;
  if (!metar?.decoded || metar.isStale) return null;
  const { wind, qnhHpa, temperatureC } = metar.decoded.conditions;
  return {
    kind: 'metar',
    label: t('flightComputer.fill.metar', { ident }),
    getValues() {
      const windFromTrueDeg = wind?.fromTrueDeg ?? null;
      const declinationDeg = airport && getDeclinationDeg(airport, now);
      const runwayTrueDeg = listRunwayHeadings(airport?.runways ?? [], toSteadyWind(wind)).at(0);
      return {
        windFrom: windFromTrueDeg,
        windSpeed: wind?.speedKt ?? null,
        surfaceWindFrom: toMagneticBearing(windFromTrueDeg, declinationDeg),
        surfaceWindSpeed: wind?.speedKt ?? null,
        surfaceWindGust: wind?.gustKt ?? null,
        runwayHeading: toMagneticBearing(runwayTrueDeg ?? null, declinationDeg),
        altitude: airport?.elevFt ?? null,
        qnh: qnhHpa,
        temperature: temperatureC,
      };
    },
  };
}

export function PrefilledFlightComputer({ weatherIdent }: Props): ReactElement {
  const sources = [useDirectToSource(), useMetarSource(weatherIdent)];
  return <FlightComputerView fillSources={sources.filter((source) => source !== null)} />;
}
