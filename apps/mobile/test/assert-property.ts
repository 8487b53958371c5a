import * as fc from 'fast-check';

/** Checks a property on the same 100 inputs in every run. */
export function assertProperty<Input>(property: fc.Property<Input>) {
  return fc.assert(property, { seed: 1, numRuns: 100 });
}
