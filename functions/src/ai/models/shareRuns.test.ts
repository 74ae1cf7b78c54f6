import { expect, it, vi } from 'vitest';
import { shareRuns } from './shareRuns';

const SIZE = { width: 1, height: 1 };

it.each([
  ['the same input in one job', 1, true, 1],
  ['another input', 2, true, 2],
  ['the same input in another job', 1, false, 2],
])('counts the runs for %s', async (_name, secondValue, isSameJob, expectedRunCount) => {
  const model = vi.fn(async (input: Float32Array) => input);
  const { signal } = new AbortController();

  await shareRuns(model, signal)(Float32Array.of(1), SIZE);
  const secondSignal = isSameJob ? signal : new AbortController().signal;
  const output = await shareRuns(model, secondSignal)(Float32Array.of(secondValue), SIZE);

  expect([...output]).toEqual([secondValue]);
  expect(model).toHaveBeenCalledTimes(expectedRunCount);
});
