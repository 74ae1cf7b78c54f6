import { useState } from 'react';

/** Keeps a deleted record on screen while its screen slides away. `value` must be referentially stable. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
