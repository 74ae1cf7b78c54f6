export interface TaskControls {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1, once per percent. */
  onProgress: (progress: number) => void;
}

/** Returns a function that counts processed bytes, and throws once `signal` is aborted. */
export function trackProgress(
  totalByteCount: number,
  { signal, onProgress }: TaskControls,
): (byteCount: number) => void {
  let processedByteCount = 0;
  let reportedPercent = 0;
  return (byteCount) => {
    if (signal.aborted) throw new Error('The task was cancelled');
    processedByteCount += byteCount;
    const percent = Math.min(100, Math.floor((100 * processedByteCount) / totalByteCount));
    if (percent > reportedPercent) {
      reportedPercent = percent;
      onProgress(percent / 100);
    }
  };
}
