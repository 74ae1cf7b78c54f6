import { screen } from '@testing-library/react-native';
import { openToday } from '../../tests/support/app/diarySteps';
import { buildDayOutfit, buildTrip } from '../../tests/support/app/plannerBuilders';
import { enterText, pressControl } from '../../tests/support/app/renderApp';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 14, 12) }));

async function openTrip() {
  const device = await openToday({
    trips: [buildTrip({ extraTexts: ['Passport'], packedKeys: ['text:passport'] })],
    dayOutfits: [buildDayOutfit('2027-01-21', { itemIds: ['item-1'] })],
  });
  await pressControl(/^Lisbon/);
  return device;
}

it('keeps its ticks when the dates change', async () => {
  await openTrip();

  await pressControl(/, edit trip$/);
  await pressControl('Friday 22 January 2027', 'checkbox');
  await pressControl('Tuesday 26 January 2027', 'checkbox');
  await pressControl('Save');

  await screen.findByRole('button', { name: '22–26 January, edit trip' });
  expect(screen.getByRole('checkbox', { name: 'Passport, Extra' })).toBeChecked();
});

it('does not add an extra twice', async () => {
  const device = await openTrip();

  await pressControl('Add extra');
  await enterText('Something that isn’t in your closet', ' passport ');
  await pressControl('Add to list');

  expect(device.listRecords('trips')).toMatchObject([{ extraTexts: ['Passport'] }]);
});

it('leaves the plans in the calendar when it is deleted', async () => {
  const device = await openTrip();

  await pressControl('Delete trip');
  await pressControl('Delete');

  await screen.findByRole('heading', { name: 'Today' });
  expect(device.listRecords('trips')).toEqual([]);
  expect(device.listRecords('dayOutfits')).toHaveLength(1);
});
