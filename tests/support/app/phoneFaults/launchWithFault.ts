import type { Services } from '../../../../services/Services';
import { startBackgroundWork } from '../../../../stores/startBackgroundWork';
import { createUserSession } from '../../../../stores/UserSession';
import { TEST_USER, type TestDevice } from '../createTestDevice';

export interface Fault {
  kind: 'kill' | 'diskFull';
  /** The number of steps that succeed first. A step is a write, a request or a reply. */
  stepCount: number;
}

const WRITE_METHOD_NAMES = {
  keyValueStore: ['writeValue', 'deleteKeys'],
  fileStore: [
    'writeBytes',
    'writeText',
    'copyFile',
    'openWriter',
    'moveFile',
    'deleteFile',
    'deleteDirectory',
  ],
  functions: ['callFunction'],
  mediaStore: ['put', 'delete'],
} as const;

/** Starts a session with its background work. After a kill, none of its steps runs or returns. */
export function launchWithFault(device: TestDevice) {
  let fault: Fault | null = null;
  let stepCount = 0;
  let isKilled = false;

  function killApp() {
    isKilled = true;
    session.endSession();
  }

  async function countStep() {
    if (fault?.stepCount === stepCount++) {
      if (fault.kind === 'kill') killApp();
      else device.disk.isFull = true;
    }
    if (isKilled) await new Promise(() => undefined);
  }

  const services: Record<string, any> = { ...device.services };
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHOD_NAMES)) {
    const service = services[serviceName];
    services[serviceName] = { ...service };
    for (const methodName of methodNames) {
      services[serviceName][methodName] = async (...methodArguments: unknown[]) => {
        await countStep();
        const result = await service[methodName](...methodArguments);
        if (serviceName === 'functions') await countStep();
        return result;
      };
    }
  }
  const session = createUserSession(services as Services, TEST_USER);
  startBackgroundWork(session);

  return {
    session,
    killApp,
    getStepCount: () => stepCount,
    /** Counts steps from now on, up to `newFault` if there is one. */
    armFault(newFault: Fault | null) {
      fault = newFault;
      stepCount = 0;
    },
  };
}
