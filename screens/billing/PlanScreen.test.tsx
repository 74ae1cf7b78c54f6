import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { startTrialCallable } from '../../common/callables/accounts';
import { redeemInviteCallable, verifyReceiptCallable } from '../../common/callables/billing';
import { AppError } from '../../common/errors';
import { createBillingServices } from '../../services/release/createBillingServices';
import { openPlanScreen, pressWithinAct } from '../../tests/support/app/billingSteps';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { enterText, launchApp, pressControl } from '../../tests/support/app/renderApp';

const PACK_BUTTON = 'Buy 100 tokens for £1.99';

function createDeviceWithoutStorefront() {
  const device = createTestDevice();
  Object.assign(device.services, createBillingServices());
  return device;
}

it("explains the release entry's unavailable storefront", async () => {
  await openPlanScreen(createDeviceWithoutStorefront());

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
  expect(screen.getByText(/simply ends after 7 days, with no charge/)).toBeOnTheScreen();
});

it('starts the free week while the storefront is unavailable', async () => {
  const { functions, database } = await openPlanScreen(createDeviceWithoutStorefront());
  functions.setHandler(startTrialCallable, () => {
    const planRenewsAt = Date.now() + 7 * 24 * 60 * 60 * 1000;
    database.setDocument('users/mia', { planTier: 'trial', planRenewsAt, trialUsed: true });
    return {};
  });
  await screen.findByText('The store isn’t available');

  await pressWithinAct('Start my free week');

  expect(await screen.findByRole('heading', { name: '7 free days left' })).toBeOnTheScreen();
});

it('shows a refused payment', async () => {
  const { billing } = await openPlanScreen();
  billing.purchase.mockRejectedValue(new AppError('purchaseRefused', 'Declined'));

  await pressControl(PACK_BUTTON);

  expect(await screen.findByText(/declined the payment/)).toBeOnTheScreen();
});

it('shows a pending payment until the store approves it', async () => {
  const { billing } = await openPlanScreen();
  billing.purchase.mockResolvedValue({ status: 'pending' });
  await pressControl(PACK_BUTTON);
  await screen.findByText(/Payment pending/);

  await act(async () => billing.deliverPurchase('tokens_100'));

  expect(await screen.findByText('100 tokens added.')).toBeOnTheScreen();
  expect(screen.queryByText(/Payment pending/)).toBeNull();
});

it('disables buying while offline', async () => {
  const { connectivity } = await openPlanScreen();

  await act(async () => connectivity.setOnline(false));

  expect(await screen.findByText(/Reconnect to get a plan/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: PACK_BUTTON })).toBeDisabled();
});

it('keeps a refused invite code beside its error', async () => {
  const { functions } = await openPlanScreen();
  functions.setHandler(redeemInviteCallable, () => {
    throw new AppError('ownInviteCode', 'Own code');
  });
  await pressControl('Enter a friend’s code');
  await enterText('Invite code', 'k7p x4m');

  await pressControl('Use this code');

  expect(await screen.findByText(/That’s your own code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('k7p x4m');
});

it('grants an unverified purchase at the next launch', async () => {
  const device = createTestDevice();
  const { functions, database } = await openPlanScreen(device);
  functions.setHandler(verifyReceiptCallable, () => {
    throw new AppError('serverUnreachable', 'Test outage');
  });
  await pressControl(PACK_BUTTON);
  await screen.findByText(/Your purchase is safe/);
  screen.unmount();
  functions.setHandler(verifyReceiptCallable, () => {
    database.setDocument('users/mia', { permanentTokens: 200 });
    return { outcome: 'granted' as const };
  });

  await launchApp(device);

  expect(await screen.findByRole('button', { name: 'Balance: 200 tokens' })).toBeOnTheScreen();
});

it('says that restored purchases were already granted', async () => {
  const { billing, functions } = await openPlanScreen();
  billing.restore.mockResolvedValue([{ store: 'appStore', productId: 'pro_monthly', token: 'a' }]);
  functions.setHandler(verifyReceiptCallable, () => ({ outcome: 'alreadyGranted' as const }));

  await pressControl(/^Restore purchases/);

  expect(await screen.findByText('Your purchases are up to date.')).toBeOnTheScreen();
  expect(screen.getByText('0 plan · 100 permanent')).toBeOnTheScreen();
});

it('shows the end of the free week without a change on the server', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const planRenewsAt = Date.now() + 600_000;
  const account = {
    planTier: 'trial',
    planRenewsAt,
    renewalTier: null,
    trialUsed: true,
    planTokens: 100,
    permanentTokens: 0,
  } as const;
  await openPlanScreen(createTestDevice({ account }));
  await screen.findByText(/^100\splan\s·/);
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(planRenewsAt);

  await act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );
  dateSpy.mockRestore();

  expect(screen.getByRole('heading', { name: 'Your plan has ended' })).toBeOnTheScreen();
  expect(screen.getByText(/^0\splan\s·/)).toBeOnTheScreen();
});

it('promises the inviter nothing past the limit', async () => {
  await openPlanScreen(createTestDevice({ account: { hasReachedInviteLimit: true } }));

  expect(await screen.findByText('Your friend gets 30 tokens')).toBeOnTheScreen();
});
