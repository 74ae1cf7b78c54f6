import { act, screen } from '@testing-library/react-native';
import { buildSnap } from '../../tests/support/app/builders';
import { openMyPage, pressShutter } from '../../tests/support/app/diarySteps';
import { pressControl } from '../../tests/support/app/renderApp';

const snap = buildSnap({ date: '2027-04-27' });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 28, 12) }));

it('lists a day’s snaps, newest first', async () => {
  const snaps = [9, 18].map((hour) => ({
    ...snap,
    id: `snap-${hour}`,
    createdAt: new Date(2027, 3, 27, hour).getTime(),
  }));
  await openMyPage({ snaps });

  await pressControl('Tuesday 27 April 2027, 2 snaps');

  const [firstCard] = await screen.findAllByRole('button', { name: /, Photo, Private$/ });
  expect(firstCard).toHaveAccessibleName('18:00, Photo, Private');
});

it('adds a snap to the day while offline', async () => {
  const snaps = ['first', 'second'].map((id) => buildSnap({ id, date: '2027-04-28' }));
  const { services } = await openMyPage({ snaps });
  act(() => services.connectivity.setOnline(false));
  await pressControl(/28 April 2027.*, 2 snaps$/);

  await pressControl('Add a snap');
  await pressShutter();
  await pressControl('Save snap');

  expect(await screen.findByRole('button', { name: /, 3 snaps$/ })).toBeOnTheScreen();
});
