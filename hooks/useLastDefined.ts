import { useState } from 'react';

/**
 * Returns the last defined `value`, such as a deleted record while its screen slides away.
 * `value` must be referentially stable.
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
