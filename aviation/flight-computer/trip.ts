const MINUTES_PER_HOUR = 60;

/** `groundSpeedKt` must be above zero. */
export function getTripTimeMin(distanceNm: number, groundSpeedKt: number): number {
  return (distanceNm / groundSpeedKt) * MINUTES_PER_HOUR;
}

/** `timeMin` must be above zero. */
export function getTripSpeedKt(distanceNm: number, timeMin: number): number {
  return (distanceNm / timeMin) * MINUTES_PER_HOUR;
}

export function getTripDistanceNm(groundSpeedKt: number, timeMin: number): number {
  return (groundSpeedKt * timeMin) / MINUTES_PER_HOUR;
}

/** The result has the fuel unit of `flowPerHour`. */
export function getFuelBurn(flowPerHour: number, timeMin: number): number {
  return (flowPerHour * timeMin) / MINUTES_PER_HOUR;
}

/** `flowPerHour` must be above zero, and in the fuel unit of `fuelAmount`. */
export function getEnduranceMin(fuelAmount: number, flowPerHour: number): number {
  return (fuelAmount / flowPerHour) * MINUTES_PER_HOUR;
}
