// The Network switch acts only on requests and on `Connectivity`, as a real network does.
import type { Connectivity } from '../../services/Connectivity';
import type { AppAddress } from '../connectEmulators';
import { getEmulatorPorts } from '../ports';
import type { DevSettingsStore } from './devSettings';

const SLOW_DELAY_MS = 2000;
/** A request to this scheme fails with a network error and reaches no host. */
const UNREACHABLE_URL = 'offline:';

function waitForChange(settings: DevSettingsStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = settings.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

/** Resolves once a request may leave the device, to false if it fails. */
async function waitForNetwork(settings: DevSettingsStore): Promise<boolean> {
  while (settings.getState().networkMode === 'stalled') await waitForChange(settings);
  if (settings.getState().networkMode === 'slow') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }
  return settings.getState().networkMode !== 'offline';
}

/** Aborts when the connection is next lost, which ends Firestore's open streams. */
function createConnectionSignalGetter(settings: DevSettingsStore): () => AbortSignal {
  let controller = new AbortController();
  settings.subscribe(({ networkMode }) => {
    if (networkMode !== 'offline' && networkMode !== 'stalled') return;
    controller.abort(new TypeError(`Connection lost: networkMode is ${networkMode}`));
    controller = new AbortController();
  });
  return () => controller.signal;
}

/** Delays, holds or fails each request to the emulators. Firestore also uses `XMLHttpRequest`. */
export function interceptRequests({ host, appPort }: AppAddress, settings: DevSettingsStore): void {
  const { auth, firestore, functions } = getEmulatorPorts(appPort);
  const isEmulatorUrl = (url: string): boolean =>
    [auth, firestore, functions].some((port) => url.startsWith(`http://${host}:${port}/`));
  const getConnectionSignal = createConnectionSignalGetter(settings);

  const networkFetch = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const url = input instanceof Request ? input.url : input.toString();
    if (!isEmulatorUrl(url)) return networkFetch(input, init);
    if (!(await waitForNetwork(settings))) return networkFetch(UNREACHABLE_URL);
    const signal = AbortSignal.any([getConnectionSignal(), ...(init?.signal ? [init.signal] : [])]);
    return networkFetch(input, { ...init, signal });
  };

  globalThis.XMLHttpRequest = class extends XMLHttpRequest {
    private isEmulatorRequest = false;

    override open(method: string, url: string | URL): void {
      this.isEmulatorRequest = isEmulatorUrl(url.toString());
      super.open(method, url);
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (!this.isEmulatorRequest) return super.send(body);
      void waitForNetwork(settings).then((isConnected) => {
        if (this.readyState !== this.OPENED) return;
        if (!isConnected) {
          super.abort();
          super.open('POST', UNREACHABLE_URL);
        }
        super.send(body);
        const signal = getConnectionSignal();
        const abortRequest = (): void => this.abort();
        signal.addEventListener('abort', abortRequest);
        this.addEventListener('loadend', () => signal.removeEventListener('abort', abortRequest));
      });
    }
  };
}

/** Only 'offline' is visible to the app: a phone reports a stalled connection as connected. */
export function applyNetworkSwitch(
  connectivity: Connectivity,
  settings: DevSettingsStore,
): Connectivity {
  return {
    isOnline: () => settings.getState().networkMode !== 'offline' && connectivity.isOnline(),
    subscribe(listener) {
      const unsubscribeFromDevice = connectivity.subscribe(listener);
      const unsubscribeFromSettings = settings.subscribe(({ networkMode }, previousSettings) => {
        if ((networkMode === 'offline') !== (previousSettings.networkMode === 'offline'))
          listener();
      });
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromSettings();
      };
    },
  };
}
