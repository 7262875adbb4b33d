// The International Standard Atmosphere below the tropopause (36,089 ft), for dry air.
const SEA_LEVEL_PRESSURE_HPA = 1013.25;
const SEA_LEVEL_TEMPERATURE_K = 288.15;
const SEA_LEVEL_SPEED_OF_SOUND_KT = 661.4786;
const ZERO_CELSIUS_K = 273.15;
const LAPSE_RATE_K_PER_FT = 0.0019812;
const PRESSURE_EXPONENT = 5.25588;
const ZERO_KELVIN_ALTITUDE_FT = SEA_LEVEL_TEMPERATURE_K / LAPSE_RATE_K_PER_FT;

function getPressureRatio(pressureAltitudeFt: number): number {
  return (1 - pressureAltitudeFt / ZERO_KELVIN_ALTITUDE_FT) ** PRESSURE_EXPONENT;
}

function getTemperatureRatio(temperatureC: number): number {
  return (temperatureC + ZERO_CELSIUS_K) / SEA_LEVEL_TEMPERATURE_K;
}

export function getPressureAltitudeFt(altitudeFt: number, qnhHpa: number): number {
  const qnhRatio = qnhHpa / SEA_LEVEL_PRESSURE_HPA;
  return altitudeFt + ZERO_KELVIN_ALTITUDE_FT * (1 - qnhRatio ** (1 / PRESSURE_EXPONENT));
}

export function getDensityAltitudeFt(pressureAltitudeFt: number, temperatureC: number): number {
  const densityRatio = getPressureRatio(pressureAltitudeFt) / getTemperatureRatio(temperatureC);
  return ZERO_KELVIN_ALTITUDE_FT * (1 - densityRatio ** (1 / (PRESSURE_EXPONENT - 1)));
}

/** Includes compressibility. Returns `null` from Mach 1, where the formula ends. */
export function getTrueAirspeedKt(
  casKt: number,
  pressureAltitudeFt: number,
  temperatureC: number
): number | null {
  const impactRatio = (1 + 0.2 * (casKt / SEA_LEVEL_SPEED_OF_SOUND_KT) ** 2) ** 3.5 - 1;
  const totalPressureRatio = impactRatio / getPressureRatio(pressureAltitudeFt) + 1;
  const mach = Math.sqrt(5 * (totalPressureRatio ** (2 / 7) - 1));
  if (mach >= 1) return null;
  return mach * SEA_LEVEL_SPEED_OF_SOUND_KT * Math.sqrt(getTemperatureRatio(temperatureC));
}
