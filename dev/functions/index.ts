import { initializeApp } from 'firebase-admin/app';
import { parseAiRecipientName } from '../../functions/src/ai/remote/aiServiceSettings';
import { createCallable } from '../../functions/src/createCallable';
import { createFunctions } from '../../functions/src/createFunctions';
import { createServerContext } from '../../functions/src/ServerContext';
import { createDevAccountDataDependencies } from './devAccountData';
import { createDevBillingDependencies, createDevBillingFunctions } from './devBilling';
import { createDevSocialDependencies } from './devSocial';
import { devUpdateAccountCallable } from './devCallables';
import { loadDevAiProvider } from './loadDevAiProvider';
import { retryLostLocks } from './retryLostLocks';
import { updateDevAccount } from './updateDevAccount';

const context = createServerContext(initializeApp());
retryLostLocks(context.firestore);

export = {
  ...createFunctions({
    context,
    loadAiProvider: (uid) => loadDevAiProvider(context.firestore, uid),
    aiRecipientName: parseAiRecipientName(process.env),
    aiSecretNames: [],
    ...createDevAccountDataDependencies(),
    ...createDevBillingDependencies(context),
    ...createDevSocialDependencies(context),
  }),
  ...createDevBillingFunctions(context),
  ...createCallable(devUpdateAccountCallable, (uid, update) =>
    updateDevAccount(context, uid, update),
  ),
};
