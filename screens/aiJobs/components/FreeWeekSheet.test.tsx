import { act, screen, waitFor } from '@testing-library/react-native';
import { startTrialCallable } from '../../../common/callables/accounts';
import { startAiJobCallable } from '../../../common/callables/aiJobs';
import { AppError } from '../../../common/errors';
import { TRIAL_DURATION_MS } from '../../../common/tokens';
import { pickPhotos } from '../../../tests/support/app/addItemSteps';
import type { TestDevice } from '../../../tests/support/app/createTestDevice';
import { pressControl } from '../../../tests/support/app/renderApp';

const START_LABEL = 'Start free week and continue';

/** The fake cut-out server spends only permanent tokens. */
function grantTrial({ services }: TestDevice) {
  services.database.setDocument('users/mia', {
    planTier: 'trial',
    planRenewsAt: Date.now() + TRIAL_DURATION_MS,
    trialUsed: true,
    permanentTokens: 100,
  });
  return {};
}

it('starts the free week, asks for consent and sends the first photo', async () => {
  const account = { permanentTokens: 0, aiConsentVersion: null };
  const { device } = await pickPhotos(['outfit'], { account });
  device.services.functions.setHandler(startTrialCallable, () => grantTrial(device));

  await pressControl(START_LABEL);
  await pressControl('Agree');

  expect(await screen.findByText('We found 2 pieces')).toBeOnTheScreen();
});

it('waits for an account update that arrives after the reply', async () => {
  const { device } = await pickPhotos(['outfit'], { account: { permanentTokens: 0 } });
  device.services.functions.setHandler(startTrialCallable, () => ({}));
  await pressControl(START_LABEL);
  await screen.findByRole('button', { name: START_LABEL, busy: true });

  act(() => void grantTrial(device));

  expect(await screen.findByText('We found 2 pieces')).toBeOnTheScreen();
});

it('starts a batch that costs more than the free week grants', async () => {
  const { device } = await pickPhotos(Array(11).fill('tee'), { account: { permanentTokens: 0 } });
  const { functions } = device.services;
  functions.setHandler(startTrialCallable, () => grantTrial(device));
  await screen.findByText(/This needs about 110, so it could use them all/);

  await pressControl(START_LABEL);

  await waitFor(() => expect(functions.listRequests(startAiJobCallable)).not.toEqual([]));
});

it('shows a refusal and sends nothing', async () => {
  const { device } = await pickPhotos(['tee'], { account: { permanentTokens: 0 } });
  device.services.functions.setHandler(startTrialCallable, () => {
    throw new AppError('trialAlreadyUsed', 'Test refusal');
  });

  await pressControl(START_LABEL);

  await screen.findByText('You’ve already had your free week.');
  expect(device.services.functions.listRequests(startAiJobCallable)).toEqual([]);
});

it('names the shortfall once the free week is used', async () => {
  await pickPhotos(['tee'], { account: { permanentTokens: 5, trialUsed: true } });

  expect(await screen.findByRole('heading', { name: 'You need 5 more tokens' })).toBeOnTheScreen();
});
