import { initializeApp } from 'firebase-admin/app';
import { createCallable } from '../../functions/src/createCallable';
import { createFunctions } from '../../functions/src/createFunctions';
import { createServerContext } from '../../functions/src/ServerContext';
import { devUpdateAccountCallable } from './devCallables';
import { loadDevAiProvider } from './loadDevAiProvider';
import { updateDevAccount } from './updateDevAccount';

const context = createServerContext(initializeApp());

export = {
  ...createFunctions({
    context,
    loadAiProvider: (uid) => loadDevAiProvider(context.firestore, uid),
    aiSecretNames: [],
  }),
  devUpdateAccount: createCallable(devUpdateAccountCallable, (uid, update) =>
    updateDevAccount(context, uid, update),
  ),
};
