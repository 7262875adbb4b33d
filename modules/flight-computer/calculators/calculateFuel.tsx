import { getEnduranceMin, getFuelBurn, getTripTimeMin } from '@/aviation/flight-computer/trip';
import type { Quantity } from '@/services/formatting/quantity';

import { getGroundSpeedSource } from './calculateHeading';
import type { Calculation, CalculatorContext } from '../Calculation';
import { computeIfKnown } from '../computeIfKnown';
import { FuelTypeControl } from '../FuelTypeControl';

/** Anything less would be shown as zero. */
const MIN_SHORTFALL_L = 0.2;

export function calculateFuel(context: CalculatorContext): Calculation {
  const { t, formatter, fields } = context;
  const { getValue, getCodec } = fields;
  const flowLPerHour = getValue('fuelFlow');
  const onBoardL = getValue('fuelOnBoard');
  const reserveMin = getValue('reserve');

  const timeMin = computeIfKnown(getTripTimeMin, getValue('distance'), getValue('groundSpeed'));
  const tripL = computeIfKnown(getFuelBurn, flowLPerHour, timeMin);
  const reserveL = computeIfKnown(getFuelBurn, flowLPerHour, reserveMin);
  const requiredL = tripL === null || reserveL === null ? null : tripL + reserveL;
  const enduranceMin = computeIfKnown(getEnduranceMin, onBoardL, flowLPerHour);
  const timeToReserveMin =
    enduranceMin === null || reserveMin === null ? null : Math.max(0, enduranceMin - reserveMin);
  const shortfallL = requiredL === null || onBoardL === null ? 0 : requiredL - onBoardL;

  function formatFuel(amountL: number | null): Quantity {
    const amount = computeIfKnown(getCodec('fuelOnBoard').toDisplayedUnit, amountL);
    return formatter.formatFuel(amount, formatter.units.fuel);
  }

  return {
    results: [
      { label: t('flightComputer.result.fuelRequired'), quantity: formatFuel(requiredL) },
      { label: t('flightComputer.result.tripFuel'), quantity: formatFuel(tripL) },
      {
        label: t('flightComputer.result.endurance'),
        quantity: formatter.formatDuration(enduranceMin),
      },
      {
        label: t('flightComputer.result.timeToReserve'),
        quantity: formatter.formatDuration(timeToReserveMin),
      },
    ],
    problem:
      shortfallL >= MIN_SHORTFALL_L
        ? t('flightComputer.problem.fuelShort', { amount: formatFuel(shortfallL).text })
        : null,
    fieldNames: ['distance', 'groundSpeed', 'fuelFlow', 'reserve', 'fuelOnBoard'],
    resultSource: getGroundSpeedSource(context),
    extraInputs: formatter.units.fuel === 'kg' && <FuelTypeControl />,
  };
}
