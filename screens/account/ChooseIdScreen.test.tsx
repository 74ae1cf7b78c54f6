import { screen, waitFor } from '@testing-library/react-native';
import {
  checkAccountDeletionCallable,
  deleteAccountCallable,
} from '../../common/callables/accountData';
import { checkHandleCallable, claimHandleCallable } from '../../common/callables/accounts';
import { redeemInviteCallable } from '../../common/callables/billing';
import { AppError } from '../../common/errors';
import { pressWithinAct } from '../../tests/support/app/billingSteps';
import { buildAccount } from '../../tests/support/app/builders';
import { enterText, pressControl, renderApp } from '../../tests/support/app/renderApp';

it('claims " @Mia " as mia', async () => {
  const { services } = await renderApp({ account: null });
  services.functions.setHandler(claimHandleCallable, ({ handle }) => ({ handle }));

  await enterText('Your ID', ' @Mia ');
  await pressControl('Open my closet');

  await waitFor(() =>
    expect(services.functions.listRequests(claimHandleCallable)).toEqual([{ handle: 'mia' }]),
  );
});

it('says while typing that an ID is taken', async () => {
  const { services } = await renderApp({ account: null });
  services.functions.setHandler(checkHandleCallable, () => ({ isAvailable: false }));

  await enterText('Your ID', 'mia');

  expect(await screen.findByText('That ID is taken. Try another.')).toBeOnTheScreen();
});

it('deletes a user who has not claimed a handle', async () => {
  const { services } = await renderApp({ account: null });
  services.functions.setHandler(deleteAccountCallable, () => ({}));
  await pressControl('Delete my account');

  await enterText('Password', 'correct horse');
  await pressControl('Delete forever');

  expect(await screen.findByText('Your data is deleted')).toBeOnTheScreen();
});

it('shows in the sheet that the deletion did not reach the server', async () => {
  const { functions } = (await renderApp({ account: null })).services;
  functions.setHandler(deleteAccountCallable, () => {
    throw new AppError('serverUnreachable', 'Test outage');
  });
  functions.setHandler(checkAccountDeletionCallable, () => ({ isDeleted: false }));
  await pressControl('Delete my account');

  await enterText('Password', 'correct horse');
  await pressControl('Delete forever');

  expect(await screen.findByText(/We can’t reach Pixdrobe/)).toBeOnTheScreen();
});

it.each([
  [' abc 234 ', /You got 30 tokens/],
  ['WRONG1', /invite code didn’t work/],
  ['not a code!', /invite code didn’t work/],
])('completes the sign-up with the invite code "%s"', async (typedCode, message) => {
  const { functions, database } = (await renderApp({ account: null })).services;
  functions.setHandler(claimHandleCallable, ({ handle }) => {
    database.setDocument('users/mia', buildAccount());
    database.setDocument('profiles/mia', { handle, displayName: handle, portrait: null });
    return { handle };
  });
  functions.setHandler(redeemInviteCallable, ({ inviteCode }) => {
    if (inviteCode !== 'ABC234') throw new AppError('unknownInviteCode', inviteCode);
    return {};
  });
  await enterText('Your ID', 'mia');
  await enterText('Invite code', typedCode);

  await pressWithinAct('Open my closet');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
});
