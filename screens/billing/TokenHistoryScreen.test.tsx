import { act, screen } from '@testing-library/react-native';
import { openPlanScreen } from '../../tests/support/app/billingSteps';
import { pressControl } from '../../tests/support/app/renderApp';

it("lists the token history in the user's words", async () => {
  const { database } = await openPlanScreen();
  const entry = { kind: 'plan', delta: -10, reason: 'aiSpend', refId: null, createdAt: 0 };
  await act(async () => database.setDocument('users/mia/ledger/1', entry));

  await pressControl('Token history');

  expect(await screen.findByText('AI picture')).toBeOnTheScreen();
  expect(screen.getByText('−10')).toBeOnTheScreen();
});
