import { act, fireEvent, screen } from '@testing-library/react-native';
import { claimHandleCallable, startTrialCallable } from '../../common/callables/accounts';
import {
  preparePurchaseCallable,
  redeemInviteCallable,
  verifyReceiptCallable,
} from '../../common/callables/billing';
import { AppError } from '../../common/errors';
import { createBillingServices } from '../../services/release/createBillingServices';
import { buildAccount } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { enterText, launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';

const PACK_BUTTON = 'Buy 100 tokens for £1.99';

async function openPlanScreen(device = createTestDevice()) {
  device.services.functions.handle(preparePurchaseCallable, () => ({ accountToken: 'uuid' }));
  device.services.functions.handle(verifyReceiptCallable, () => ({ outcome: 'granted' as const }));
  await launchApp(device);
  await pressControl(/^Balance/);
  return device.services;
}

/** Presses a button in one act() scope with the updates that the server's reply causes. */
async function pressWithinAct(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

describe('the Plan screen', () => {
  it("starts the free week with the release entry's unavailable store", async () => {
    const device = createTestDevice();
    const { functions, database } = device.services;
    Object.assign(device.services, createBillingServices());
    functions.handle(startTrialCallable, () => {
      const planRenewsAt = Date.now() + 7 * 24 * 60 * 60 * 1000;
      database.setDocument('users/mia', { planTier: 'trial', planRenewsAt, trialUsed: true });
      return {};
    });
    await openPlanScreen(device);
    expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
    expect(screen.getByText(/simply ends after 7 days, with no charge/)).toBeOnTheScreen();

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
    functions.handle(redeemInviteCallable, () => {
      throw new AppError('ownInviteCode', 'Own code');
    });
    await pressControl('Enter a friend’s code');
    await enterText('Invite code', 'k7p x4m');

    await pressControl('Use this code');

    expect(await screen.findByText(/That’s your own code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('k7p x4m');
  });

  it("lists the token history in the user's words", async () => {
    const { database } = await openPlanScreen();
    const entry = { kind: 'plan', delta: -10, reason: 'aiSpend', refId: null, createdAt: 0 };
    await act(async () => database.setDocument('users/mia/ledger/1', entry));

    await pressControl('Token history');

    expect(await screen.findByText('AI picture')).toBeOnTheScreen();
    expect(screen.getByText('−10')).toBeOnTheScreen();
  });
});

it.each([
  [' abc 234 ', /You got 30 tokens/],
  ['WRONG1', /invite code didn’t work/],
  ['not a code!', /invite code didn’t work/],
])('completes the sign-up with the invite code "%s"', async (typedCode, message) => {
  const { functions, database } = (await renderApp({ account: null })).services;
  functions.handle(claimHandleCallable, ({ handle }) => {
    database.setDocument('users/mia', buildAccount());
    database.setDocument('profiles/mia', { handle, displayName: handle, portrait: null });
    return { handle };
  });
  functions.handle(redeemInviteCallable, ({ inviteCode }) => {
    if (inviteCode !== 'ABC234') throw new AppError('unknownInviteCode', inviteCode);
    return {};
  });
  await enterText('Your ID', 'mia');
  await enterText('Invite code', typedCode);

  await pressWithinAct('Open my closet');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
});
