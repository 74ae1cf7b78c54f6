import { screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import {
  buildItem,
  buildResultSnapshot,
  encodeBase64,
  SPRITE_CONFIG,
} from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { enterText, launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';
import { stubTransparentPick } from '../../tests/support/app/stubTransparentPick';

const items = [
  buildItem({ id: 'tee' }),
  buildItem({ id: 'old', name: 'Old tee', isArchived: true }),
  buildItem({ id: 'jeans', name: 'Blue jeans', category: 'bottom' }),
];

async function openDressUp(closetItems = items) {
  const device = await renderApp({ items: closetItems });
  device.services.functions.handle(startAiJobCallable, () =>
    buildResultSnapshot({
      kind: 'dressUp',
      render: encodeBase64('render'),
      spriteConfig: SPRITE_CONFIG,
    }),
  );
  await pressControl('Dress-Up', 'tab');
  return device;
}

async function generateOutfit() {
  const device = await openDressUp();
  await pressControl('Shuffle');
  await pressControl('Generate, 10 tokens');
  await screen.findByRole('heading', { name: 'Looking good!' });
  return device;
}

describe('Dress-Up', () => {
  it('leaves archived items out of a picker', async () => {
    await openDressUp();

    await pressControl('Top: empty');

    expect(await screen.findByRole('radio', { name: 'Yellow tee' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Old tee' })).toBeNull();
  });

  it('offers no Generate while the avatar cannot be read', async () => {
    const device = createTestDevice({ items });
    const { keyValueStore } = device.services;
    const { listKeys } = keyValueStore;
    keyValueStore.listKeys = (prefix) =>
      prefix.endsWith('/avatars/') ? Promise.reject(new Error('Unreadable')) : listKeys(prefix);
    await launchApp(device);

    await pressControl('Dress-Up', 'tab');

    expect(await screen.findByText('We couldn’t open your avatar')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Generate, 10 tokens' })).toBeNull();
  });

  it('searches a picker with many items', async () => {
    const tees = Array.from({ length: 11 }, (_, index) => buildItem({ id: `tee-${index}` }));
    await openDressUp([...tees, buildItem({ id: 'knit', name: 'Café knit' })]);
    await pressControl('Top: empty');

    await enterText('Search your closet', 'cafe');

    expect(await screen.findByRole('radio', { name: 'Café knit' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio', { name: 'Yellow tee' })).toEqual([]);
  });

  it('keeps the item of "Dress up with this" through a shuffle', async () => {
    await renderApp({ items: [...items, buildItem({ id: 'knit', name: 'Red knit' })] });
    await pressControl(/^Red knit/);

    await pressControl('Dress up with this');
    await pressControl('Shuffle');

    expect(screen.getByRole('checkbox', { name: 'Lock Red knit' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Bottom: Blue jeans' })).toBeOnTheScreen();
  });

  it('starts no job while every slot is empty', async () => {
    const { services } = await openDressUp();

    await pressControl('Generate, 10 tokens');

    expect(await screen.findByText(/pick at least one piece/)).toBeOnTheScreen();
    expect(services.functions.listRequests(startAiJobCallable)).toEqual([]);
  });

  it('saves the result under the typed name', async () => {
    const device = await generateOutfit();

    await enterText('Outfit name', ' Gallery day ');
    await pressControl('Save');

    await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
    expect(device.listRecords('outfits')).toMatchObject([
      { name: 'Gallery day', itemIds: ['tee', 'jeans'] },
    ]);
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
});
