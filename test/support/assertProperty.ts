import fc from 'fast-check';

const SEED = 20270110;

/** Runs a property with a fixed seed, so that a failure reproduces. */
export function assertProperty<Values>(property: fc.IRawProperty<Values>, runCount = 200) {
  return fc.assert(property, { seed: SEED, numRuns: runCount });
}
