/** Returns `values` without `value` if they include it, and otherwise with it. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
