import { assertOnline } from '../../stores/connection';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

export function useDeviceSignIn(): AsyncAction<[]> {
  const services = useServices();
  return useAsyncAction(async () => {
    assertOnline(services);
    const credential = await services.deviceSignIn.requestCredential();
    if (credential) await services.auth.signInWithDevice(credential);
  }, 'inline');
}
