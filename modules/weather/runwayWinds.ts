import { normalizeBearing } from '@/aviation/angles';
import { getWindComponents, type Wind } from '@/aviation/flight-computer/wind';
import type { ReportedWind } from '@/services/weather/Conditions';
import type { Runway } from '@/types/airport';

/** Parallel runways differ by a fraction of a degree, and all count as into wind. */
const HEADWIND_TOLERANCE_KT = 0.3;
const MIN_HEADWIND_KT = 0.5;

/** Returns `null` for a calm or variable wind. */
export function toSteadyWind(wind: ReportedWind | null | undefined): Wind | null {
  if (!wind || wind.fromTrueDeg === null || wind.speedKt === 0) return null;
  return { fromDeg: wind.fromTrueDeg, speedKt: wind.speedKt };
}

function getHeadwindKt({ trueHdg }: Runway, wind: Wind): number {
  return trueHdg === null ? -Infinity : getWindComponents(wind, trueHdg).headwindKt;
}

/** The highest crosswind, with gusts and anywhere in the sector through which the wind varies. */
export function getMaxCrosswindKt(wind: ReportedWind, headingTrueDeg: number): number {
  const { fromTrueDeg, variation } = wind;
  const speedKt = wind.gustKt ?? wind.speedKt;
  if (fromTrueDeg === null) return speedKt;
  const directionsDeg = [fromTrueDeg];
  if (variation) {
    const { fromDeg, toDeg } = variation;
    const abeamDirectionsDeg = [headingTrueDeg + 90, headingTrueDeg + 270].filter(
      (abeamDeg) => normalizeBearing(abeamDeg - fromDeg) <= normalizeBearing(toDeg - fromDeg)
    );
    directionsDeg.push(fromDeg, toDeg, ...abeamDirectionsDeg);
  }
  return Math.max(
    ...directionsDeg.map((fromDeg) =>
      Math.abs(getWindComponents({ fromDeg, speedKt }, headingTrueDeg).crosswindKt)
    )
  );
}

export function sortByHeadwind(runways: Runway[], wind: Wind): Runway[] {
  return [...runways].sort(
    (first, second) => getHeadwindKt(second, wind) - getHeadwindKt(first, wind)
  );
}

export function isIntoWind(runway: Runway, runways: Runway[], wind: Wind): boolean {
  const headwindKt = getHeadwindKt(runway, wind);
  return (
    headwindKt >= MIN_HEADWIND_KT &&
    runways.every((other) => getHeadwindKt(other, wind) <= headwindKt + HEADWIND_TOLERANCE_KT)
  );
}

/** The true headings, with that of the runway into wind first. */
export function listRunwayHeadings(runways: Runway[], wind: Wind | null): number[] {
  const intoWind = runways.filter((runway) => wind && isIntoWind(runway, runways, wind));
  return [...intoWind, ...runways].flatMap(({ trueHdg }) => trueHdg ?? []);
}
