import { screen, waitFor } from '@testing-library/react-native';
import { buildSnap, SPRITE_CONFIG } from '../../tests/support/app/builders';
import { openMyPage } from '../../tests/support/app/diarySteps';
import {
  DRESS_UP_ITEMS,
  openDressUp,
  stubDressUpResult,
} from '../../tests/support/app/dressUpSteps';
import { enterText, launchApp, pressControl } from '../../tests/support/app/renderApp';
import { stubTransparentPick } from '../../tests/support/app/stubTransparentPick';
import { getTodayDate } from '../../utils/calendarDates';

async function generateOutfit() {
  const device = await openDressUp();
  await pressControl('Shuffle');
  await pressControl('Generate, 10 tokens');
  await screen.findByRole('heading', { name: 'Looking good!' });
  return device;
}

it('saves the result under the typed name', async () => {
  const device = await generateOutfit();

  await enterText('Outfit name', ' Gallery day ');
  await pressControl('Save');

  await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
  expect(device.listRecords('outfits')).toMatchObject([
    { name: 'Gallery day', itemIds: ['tee', 'jeans'] },
  ]);
});

it('keeps the name and backdrop of an unsaved result after a restart', async () => {
  const device = await generateOutfit();
  await enterText('Outfit name', 'Gallery day');
  await pressControl('Bedroom', 'radio');
  await waitFor(() =>
    expect(device.listRecords('aiJobs')).toMatchObject([
      { outfitChoices: { backdrop: 'bedroom' } },
    ]),
  );
  screen.unmount();

  await launchApp(device);
  await pressControl('View');
  await pressControl('Save');

  await waitFor(() =>
    expect(device.listRecords('outfits')).toMatchObject([
      { name: 'Gallery day', backdrop: 'bedroom' },
    ]),
  );
});

it('saves a transparent outfit photo as a PNG', async () => {
  const device = await openDressUp();
  await stubTransparentPick(device);
  await pressControl('From photo', 'radio');
  await pressControl('Pick one');
  await screen.findByRole('button', { name: 'Pick another photo' });
  await pressControl('Generate, 10 tokens');

  await pressControl('Save');

  await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
  expect(device.listRecords('outfits')[0].sourcePhotoPath).toMatch(/^outfits\/.+-photo\.png$/);
});

it('saves the result and opens it in the Sticker Maker', async () => {
  await generateOutfit();

  await pressControl('Make sticker');

  await screen.findByRole('heading', { name: 'Sticker Maker' });
  expect(await screen.findByRole('radio', { name: 'Yellow tee look' })).toBeChecked();
});

it('keeps the result until the user confirms discarding it', async () => {
  const device = await generateOutfit();

  await pressControl('Close');
  await screen.findByRole('heading', { name: 'Discard this outfit?' });
  expect(device.listRecords('aiJobs')).toHaveLength(1);
  await pressControl('Discard outfit');

  expect(await screen.findByRole('button', { name: 'Shuffle' })).toBeOnTheScreen();
  expect(device.listRecords('aiJobs')).toEqual([]);
});

it('gives the picture to the saved combination of the same items', async () => {
  const device = await openDressUp();
  await pressControl('Yellow tee', 'radio');
  await pressControl('Save without generating');
  await screen.findByText('Saved to your outfits');
  const [{ id }] = device.listRecords('outfits');
  await pressControl('Generate, 10 tokens');

  await pressControl('Save');

  await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
  expect(device.listRecords('outfits')).toMatchObject([
    { id, name: 'Yellow tee look', spriteConfig: SPRITE_CONFIG },
  ]);
});

it('links a closet item to a garment of the photo in one tap', async () => {
  const appearance = { silhouette: 'tee', baseColor: '#f0c030' } as const;
  const device = await openDressUp(DRESS_UP_ITEMS, {
    ...SPRITE_CONFIG,
    garments: [{ category: 'top', appearance }],
  });
  await pressControl('From photo', 'radio');
  await pressControl('Pick one');
  await screen.findByRole('button', { name: 'Pick another photo' });
  await pressControl('Generate, 10 tokens');

  await pressControl('Yellow tee', 'checkbox');
  await pressControl('Save');

  await waitFor(() => expect(device.listRecords('outfits')).toMatchObject([{ itemIds: ['tee'] }]));
});

it('gives the result to the photo snap that it was made from', async () => {
  const device = await openMyPage({ snaps: [buildSnap({ date: getTodayDate() })] });
  stubDressUpResult(device);
  await pressControl('List', 'radio');
  await pressControl(/^Today, /);
  await pressControl('Dress pixel me in this');
  await pressControl('Generate, 10 tokens');

  await enterText('Outfit name', 'Market run');
  await pressControl('Save');

  await waitFor(() =>
    expect(device.listRecords('snaps')).toMatchObject([{ outfitName: 'Market run' }]),
  );
});
