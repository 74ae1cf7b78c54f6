import { checkHandleCallable } from '../common/callables/accounts';
import { getFunctionsBaseUrl } from '../dev/ports';

/** Waits for a function's reply. The CLI reports "ready" even when the functions failed to load. */
export async function assertFunctionsLoaded(appPort: number): Promise<void> {
  const url = `${getFunctionsBaseUrl('127.0.0.1', appPort)}/${checkHandleCallable.name}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  if (response.status !== 401) {
    throw new Error(
      `${url} replied with status ${response.status}, expected 401. See firebase-debug.log.`,
    );
  }
}
