import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildItem, buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { openToday, pressShutter, waitUntilSaved } from '../../tests/support/app/diarySteps';
import { buildDayOutfit } from '../../tests/support/app/plannerBuilders';
import { launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';

const items = [
  buildItem({ id: 'tee' }),
  buildItem({ id: 'jeans', name: 'Jeans', category: 'bottom', colour: 'Black', appearance: null }),
];
const galleryDay = { outfitId: 'outfit-1', outfitName: 'Gallery day' };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 28, 7) }));

it('logs the suggestion that is in view with one tap', async () => {
  const plan = buildDayOutfit('2027-04-28', galleryDay);
  const device = await openToday({ items, outfits: [buildOutfit()], dayOutfits: [plan] });
  await screen.findByRole('button', { name: 'Wear this: Gallery day' });
  fireEvent.scroll(screen.getByTestId('suggestion-carousel'), {
    nativeEvent: { contentOffset: { x: 700 } },
  });

  await pressControl('Wear this: Yellow tee look');

  await screen.findByText('Wearing today');
  expect(device.listRecords('dayOutfits')).toMatchObject([
    { id: '2027-04-28', status: 'worn', itemIds: ['tee', 'jeans'] },
  ]);
});

it.each([
  [1, 'Monday 26 April 2027'],
  [0, 'Sunday 25 April 2027'],
])('starts the week strip on the region’s firstWeekday %i', async (firstWeekday, expectedDay) => {
  const device = createTestDevice();
  device.services.region.settings.firstWeekday = firstWeekday;
  await launchApp(device);

  await pressControl('Today', 'tab');

  const [firstDay] = await screen.findAllByRole('button', { name: /2027, nothing/ });
  expect(firstDay).toHaveAccessibleName(`${expectedDay}, nothing logged`);
});

it('logs yesterday in four taps from the Closet, on the first day of the week', async () => {
  jest.setSystemTime(new Date(2027, 3, 26, 7));
  const device = await renderApp({ outfits: [buildOutfit()] });

  await pressControl('Today', 'tab');
  await pressControl('Sunday 25 April 2027, nothing logged');
  await pressControl(/^Gallery day/, 'radio');
  await pressControl('Wore it');

  await waitUntilSaved();
  expect(device.listRecords('dayOutfits')).toMatchObject([{ id: '2027-04-25', status: 'worn' }]);
});

it('keeps the choice when the disk is full', async () => {
  const device = await openToday({ outfits: [buildOutfit()] });
  await pressControl('Thursday 29 April 2027, nothing planned');
  await pressControl(/^Gallery day/, 'radio');
  device.disk.isFull = true;

  await pressControl('Plan for Thursday');

  await screen.findByText(/storage|space/i);
  expect(screen.getByRole('radio', { name: /^Gallery day/ })).toBeChecked();
});

it('adds a second snap to a day', async () => {
  await openToday({ snaps: [buildSnap({ date: '2027-04-27' })] });
  await pressControl('Tuesday 27 April 2027, 1 snap');

  await pressControl('Add a snap');
  await pressShutter();
  await pressControl('Save snap');

  expect(await screen.findByRole('button', { name: /27 April 2027, 2 snaps$/ })).toBeOnTheScreen();
});

describe('the daily reminder', () => {
  async function enableReminder() {
    await pressControl('My Page', 'tab');
    await pressControl('Settings');
    await pressControl(/^Daily reminder/, 'switch');
  }

  it('moves to tomorrow once today is logged', async () => {
    const { reminders } = (await renderApp({ items })).services;
    const getNextDate = () => new Date(reminders.pendingReminders[0].deliveryTime);
    await enableReminder();
    await waitFor(() => expect(getNextDate()).toEqual(new Date(2027, 3, 28, 8)));
    act(() => reminders.openReminder());

    await pressControl(/^Wear this/);

    await waitFor(() => expect(getNextDate()).toEqual(new Date(2027, 3, 29, 8)));
  });

  it('explains a refused permission', async () => {
    const { services } = await renderApp();
    services.permissions.statuses.notifications = 'denied';

    await enableReminder();

    await screen.findByText(/^Notifications are off/);
    expect(services.reminders.pendingReminders).toEqual([]);
  });

  it('is cancelled by signing out', async () => {
    const { services } = await renderApp();
    await enableReminder();
    await waitFor(() => expect(services.reminders.pendingReminders).toHaveLength(14));

    await act(() => services.auth.signOut());

    await waitFor(() => expect(services.reminders.pendingReminders).toEqual([]));
  });
});
