import { waitFor } from '@testing-library/react-native';
import { redeemInviteCallable } from '../../common/callables/billing';
import { createTestDevice, TEST_USER } from '../../tests/support/app/createTestDevice';
import { createUserSession } from '../UserSession';
import { redeemSignUpInvite, saveSignUpInvite } from './signUpInvite';

it('keeps a code without a reply, and redeems it once after a restart', async () => {
  const { services } = createTestDevice();
  const onOutcome = jest.fn();
  const firstSession = createUserSession(services, TEST_USER);
  await saveSignUpInvite(firstSession, ' abc 234 ');
  void redeemSignUpInvite(firstSession, onOutcome);
  await waitFor(() => expect(onOutcome).toHaveBeenCalled());
  firstSession.endSession();
  services.functions.setHandler(redeemInviteCallable, () => ({}));

  await redeemSignUpInvite(createUserSession(services, TEST_USER), onOutcome);
  await redeemSignUpInvite(createUserSession(services, TEST_USER), onOutcome);

  expect(onOutcome.mock.calls).toEqual([['postponed'], ['redeemed']]);
  expect(services.functions.listRequests(redeemInviteCallable)).toEqual([{ inviteCode: 'ABC234' }]);
});
