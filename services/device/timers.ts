export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Resolves to whether `promise` was fulfilled or rejected within `timeoutMs`. Never rejects. */
export function waitForSettlement(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    const handleSettlement = (): void => {
      clearTimeout(timer);
      resolve(true);
    };
    promise.then(handleSettlement, handleSettlement);
  });
}
