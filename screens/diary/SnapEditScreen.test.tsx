import { screen } from '@testing-library/react-native';
import { buildSnap } from '../../tests/support/app/builders';
import { openMyPage, openSnapOfDay } from '../../tests/support/app/diarySteps';
import { buildDayOutfit } from '../../tests/support/app/plannerBuilders';
import { enterText, pressControl } from '../../tests/support/app/renderApp';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 28, 12) }));

async function openEditor(itemIds: string[]) {
  const device = await openMyPage({
    snaps: [buildSnap({ date: '2027-04-28', itemIds })],
    dayOutfits: [
      buildDayOutfit('2027-04-28', { status: 'worn', itemIds: ['tee'] }),
      buildDayOutfit('2027-04-01', { itemIds: ['knit'] }),
    ],
  });
  await openSnapOfDay('Wednesday 28 April 2027, 1 snap');
  await pressControl('Edit snap');
  return device;
}

it.each([
  ['takes the new day’s outfit in place of the old day’s', 'tee', 'knit'],
  ['keeps an outfit of its own', 'dress', 'dress'],
])('a moved snap %s', async (_title, itemId, expectedItemId) => {
  const device = await openEditor([itemId]);

  await pressControl(/^Day/);
  await pressControl('Thursday 1 April 2027', 'radio');
  await pressControl('Save');

  await screen.findByRole('heading', { name: 'Thu 1 April' });
  expect(device.listRecords('snaps')).toMatchObject([
    { date: '2027-04-01', itemIds: [expectedItemId] },
  ]);
});

it('saves a caption without its stray spaces', async () => {
  const device = await openEditor([]);

  await enterText('Caption', '  First   outing ');
  await pressControl('Save');

  await screen.findByText('First outing');
  expect(device.listRecords('snaps')).toMatchObject([{ caption: 'First outing' }]);
});
