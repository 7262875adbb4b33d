import { useState } from 'react';

import { type PositionState, usePosition } from './positionStore';

/** State that starts as the selected value at mount, or as the first one known after that. */
export function useFirstKnownValue<Value>(
  selector: (state: PositionState) => Value | null
): [Value | null, (value: Value) => void] {
  const [value, setValue] = useState<Value | null>(null);
  const firstValue = usePosition((state) => (value === null ? selector(state) : null));
  if (firstValue !== null) setValue(firstValue);
  return [value, setValue];
}
