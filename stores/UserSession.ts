import { AppError } from '../common/errors';
import type { AuthUser } from '../services/AuthService';
import type { FunctionCaller } from '../services/FunctionCaller';
import type { Services } from '../services/Services';
import { createUserFiles, type UserFiles } from '../services/storage/UserFiles';
import { createTaskQueue, type TaskQueue } from '../utils/createTaskQueue';

interface ReadableStore {
  getState(): unknown;
}

export type StoreFactory<Store extends ReadableStore> = (session: UserSession) => Store;

type QueueName = 'batch' | 'likes' | 'outfitLinks' | 'userFiles' | 'visibilityChanges';

/** The lifetime of one sign-in. It owns all user data in memory, which is released when it ends. */
export interface UserSession {
  user: AuthUser;
  services: Services;
  files: UserFiles;
  /** Returns this session's only instance of the store, creating it on first use. */
  getStore<Store extends ReadableStore>(createStore: StoreFactory<Store>): Store;
  /** Runs `task` after this session's earlier tasks in the queue `queueName` have settled. */
  enqueueTask<Result>(queueName: QueueName, task: () => Promise<Result>): Promise<Result>;
  hasEnded(): boolean;
  /** Registers `cleanUp`, such as an unsubscribe function, to run when the session ends. */
  onEnd(cleanUp: () => void): void;
  endSession(): void;
}

/** Stops background work of an ended session from calling the server as the next user. */
function guardFunctions(functions: FunctionCaller, hasEnded: () => boolean): FunctionCaller {
  const assertActive = (functionName: string): void => {
    if (hasEnded()) throw new AppError('unauthenticated', `Session ended during ${functionName}`);
  };
  return {
    async callFunction(definition, request, options) {
      assertActive(definition.name);
      const response = await functions.callFunction(definition, request, options);
      assertActive(definition.name);
      return response;
    },
  };
}

export function createUserSession(services: Services, user: AuthUser): UserSession {
  const storesByFactory = new Map<StoreFactory<ReadableStore>, ReadableStore>();
  const queuesByName: Partial<Record<QueueName, TaskQueue>> = {};
  const cleanUps: (() => void)[] = [];
  let isEnded = false;

  const session: UserSession = {
    user,
    services: { ...services, functions: guardFunctions(services.functions, () => isEnded) },
    files: createUserFiles(services.fileStore, user.uid),
    getStore<Store extends ReadableStore>(createStore: StoreFactory<Store>): Store {
      if (!storesByFactory.has(createStore)) storesByFactory.set(createStore, createStore(session));
      return storesByFactory.get(createStore) as Store;
    },
    enqueueTask(queueName, task) {
      queuesByName[queueName] ??= createTaskQueue();
      return queuesByName[queueName](task);
    },
    hasEnded: () => isEnded,
    onEnd(cleanUp) {
      if (isEnded) cleanUp();
      else cleanUps.push(cleanUp);
    },
    endSession() {
      isEnded = true;
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
    },
  };
  return session;
}
