import type { Fix } from '@/types/position';

import { generateCircuitFlight, generateCrossCountryFlight } from './generateFlight';

const SINSHEIM = { lat: 49.25, lon: 8.88 };
const LUDWIGSBURG = { lat: 48.93, lon: 9.19 };

function generateCrossCountryScenario(): Fix[] {
  return generateCrossCountryFlight({ startTime: 0, via: [SINSHEIM, LUDWIGSBURG] });
}

type Scenario = { label: string; generateFixes(): Fix[]; startSecond: number };

export const SCENARIOS = {
  enRoute: {
    label: 'En route to EDDS',
    generateFixes: generateCrossCountryScenario,
    startSecond: 1560,
  },
  crossCountry: {
    label: 'EDFM → EDDS from the apron',
    generateFixes: generateCrossCountryScenario,
    startSecond: 0,
  },
  circuits: {
    label: 'Circuits at EDTY',
    generateFixes: () => generateCircuitFlight({ startTime: 0 }),
    startSecond: 0,
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function isScenarioName(name: string): name is ScenarioName {
  return name in SCENARIOS;
}
