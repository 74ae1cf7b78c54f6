import { screen } from '@testing-library/react-native';
import { buildSnap } from '../../tests/support/app/builders';
import { OUTFIT, TEE } from '../../tests/support/app/closetRecords';
import { enterText, pressControl, renderApp } from '../../tests/support/app/renderApp';

it('opens the Sticker Maker', async () => {
  await renderApp({ outfits: [OUTFIT] });
  await pressControl('Outfits', 'radio');
  await pressControl(/^Gallery day/);

  await pressControl('Make sticker');

  expect(await screen.findByRole('heading', { name: 'Sticker Maker' })).toBeOnTheScreen();
});

it('skips an item that an interrupted deletion left in the outfit', async () => {
  await renderApp({ items: [TEE], outfits: [OUTFIT] });
  await pressControl('Outfits', 'radio');

  await pressControl(/^Gallery day/);

  expect(await screen.findByRole('button', { name: 'Yellow tee' })).toBeOnTheScreen();
  expect(screen.getByText('item')).toBeOnTheScreen();
});

it('deletes the outfit and keeps its items and snaps', async () => {
  const snap = buildSnap({ outfitId: OUTFIT.id, outfitName: OUTFIT.name, itemIds: ['tee'] });
  const device = await renderApp({ items: [TEE], outfits: [OUTFIT], snaps: [snap] });
  await pressControl('Outfits', 'radio');
  await pressControl(/^Gallery day/);

  await pressControl('Delete');
  await pressControl('Delete outfit');

  expect(await screen.findByText('Make your first outfit')).toBeOnTheScreen();
  expect(device.listRecords('items')).toEqual([TEE]);
  expect(device.listRecords('snaps')).toEqual([snap]);
});

it('shows a new name, a favourite and a wear on the outfit’s card', async () => {
  await renderApp({ items: [TEE], outfits: [OUTFIT] });
  await pressControl('Outfits', 'radio');
  await pressControl(/^Gallery day/);

  await pressControl(/^Edit Name/);
  await enterText('Name', 'Market run');
  await pressControl('Add to favourites');
  await pressControl('Wear today');
  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: 'Market run, Worn today, Favourite' }),
  ).toBeOnTheScreen();
});
