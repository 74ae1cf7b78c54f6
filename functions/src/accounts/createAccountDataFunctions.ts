import { onCall, onRequest, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { z } from 'zod';
import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
  exchangeGoogleCodeCallable,
  exportAccountDataCallable,
  SIGN_IN_RELAY_NAME,
  type GoogleCodeExchange,
} from '../../../common/callables/accountData';
import { claimHandleCallable } from '../../../common/callables/accounts';
import type { CallableDefinition } from '../../../common/callables/defineCallable';
import type { ErrorCode } from '../../../common/errors';
import type { Clock } from '../Clock';
import { createCallable, createHttpsError } from '../createCallable';
import type { FunctionMap } from '../FunctionMap';
import { logError } from '../logError';
import type { ServerContext } from '../ServerContext';
import { createAddressLimiter } from './createAddressLimiter';
import {
  checkAccountDeletion,
  deleteAccount,
  resumeAccountDeletions,
  type DeletionDependencies,
} from './deleteAccount';
import { exportAccountData } from './exportAccountData';
import { getSignInReturnUrl } from './getSignInReturnUrl';
import { claimHandle } from './handles';
import { readIdentityHistory } from './identityHistory';

export interface AccountDataDependencies extends DeletionDependencies {
  /** Resolves to Google's ID token. */
  exchangeGoogleCode: (exchange: GoogleCodeExchange) => Promise<string>;
  /** The Functions secrets that each dependency reads from its environment. */
  accountSecretNames: Record<'identity' | 'apple' | 'google', string[]>;
}

const DELETION_TIMEOUT_SECONDS = 540;

/** Creates a callable for signed-out callers. Any failure reaches them as `failureCode`. */
function createPublicCallable<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  clock: Clock,
  definition: CallableDefinition<RequestSchema, ResponseSchema>,
  handler: (request: z.output<RequestSchema>) => Promise<z.input<ResponseSchema>>,
  failureCode: ErrorCode,
  options: CallableOptions = {},
): FunctionMap {
  const admitRequest = createAddressLimiter(clock);
  const callable = onCall(options, async ({ data, rawRequest }): Promise<unknown> => {
    if (!admitRequest(rawRequest.ip)) throw createHttpsError('rateLimited');
    const request = definition.requestSchema.safeParse(data);
    if (!request.success) throw createHttpsError('invalidRequest');
    return handler(request.data).catch((error: unknown) => {
      logError(`Callable ${definition.name} failed`, error);
      throw createHttpsError(failureCode);
    });
  });
  return { [definition.name]: callable };
}

function createSignInRelay(clock: Clock): FunctionMap {
  const admitRequest = createAddressLimiter(clock);
  const relay = onRequest((request, response) => {
    response.set('Cache-Control', 'no-store');
    if (!admitRequest(request.ip)) {
      response
        .status(429)
        .type('text')
        .send('That’s a lot of tries. Wait a minute, then try again.');
      return;
    }
    const reply: unknown = request.method === 'POST' ? request.body : request.query;
    response.redirect(303, getSignInReturnUrl(reply, request.get('User-Agent')));
  });
  return { [SIGN_IN_RELAY_NAME]: relay };
}

export function createAccountDataFunctions(
  context: ServerContext,
  dependencies: AccountDataDependencies,
): FunctionMap {
  const { accountSecretNames: secretNames, exchangeGoogleCode, getIdentityHashKey } = dependencies;
  return {
    ...createSignInRelay(context.clock),
    ...createPublicCallable(
      context.clock,
      exchangeGoogleCodeCallable,
      async (exchange) => ({ idToken: await exchangeGoogleCode(exchange) }),
      'signInRefused',
      { secrets: secretNames.google },
    ),
    ...createCallable(
      claimHandleCallable,
      async (uid, { handle }) => {
        const history = await readIdentityHistory(context, getIdentityHashKey(), uid);
        return claimHandle(context, uid, handle, history);
      },
      { secrets: secretNames.identity },
    ),
    ...createCallable(exportAccountDataCallable, (uid) => exportAccountData(context, uid), {
      memory: '512MiB',
      concurrency: 4,
    }),
    ...createCallable(
      deleteAccountCallable,
      (uid, { requestId, appleAuthorization }, idToken) =>
        deleteAccount(context, dependencies, {
          uid,
          requestId,
          signedInAt: idToken.auth_time * 1000,
          appleAuthorization,
        }),
      {
        timeoutSeconds: DELETION_TIMEOUT_SECONDS,
        secrets: [...secretNames.identity, ...secretNames.apple],
      },
    ),
    ...createPublicCallable(
      context.clock,
      checkAccountDeletionCallable,
      async ({ requestId }) => ({ isDeleted: await checkAccountDeletion(context, requestId) }),
      'unknown',
    ),
    resumeAccountDeletions: onSchedule(
      { schedule: 'every 10 minutes', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      () => resumeAccountDeletions(context),
    ),
  };
}
