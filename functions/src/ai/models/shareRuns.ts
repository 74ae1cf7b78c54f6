import type { Size } from '../image/geometry';

type Model = (input: Float32Array, size: Size) => Promise<Float32Array>;

const lastRunsByJob = new WeakMap<
  AbortSignal,
  { model: Model; input: Buffer; output: Promise<Float32Array> }
>();

/**
 * Within the job of `signal`, a run of `model` with the same input as the last one shares its
 * output. A film thus finds its people and their clothes with one run of the slowest model.
 */
export function shareRuns(model: Model, signal: AbortSignal): Model {
  return (values, size) => {
    const input = Buffer.from(values.buffer, values.byteOffset, values.byteLength);
    const lastRun = lastRunsByJob.get(signal);
    if (lastRun?.model === model && lastRun.input.equals(input)) return lastRun.output;
    const output = model(values, size);
    lastRunsByJob.set(signal, { model, input, output });
    return output;
  };
}
