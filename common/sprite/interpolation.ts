/** `[input, output]` pairs in ascending order of input. */
export type Keyframes = readonly (readonly number[])[];

export function clampValue(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Piecewise-linear lookup that clamps `input` to the range of `keyframes`. */
export function interpolateKeyframes(keyframes: Keyframes, input: number): number {
  let index = 1;
  while (index < keyframes.length - 1 && input > keyframes[index][0]) index++;
  const start = keyframes[index - 1];
  const end = keyframes[index];
  const fraction = clampValue((input - start[0]) / (end[0] - start[0]), 0, 1);
  return interpolateLinear(start[1], end[1], fraction);
}
