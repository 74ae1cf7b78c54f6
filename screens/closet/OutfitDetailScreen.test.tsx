import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAvatar, buildSnap, FIGURE } from '../../tests/support/app/builders';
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

it('shares the picture as a PNG once its view is laid out', async () => {
  const { services } = await renderApp({ outfits: [OUTFIT] });
  await pressControl('Outfits', 'radio');
  await pressControl(/^Gallery day/);

  await pressControl('Share as picture');
  fireEvent(await screen.findByTestId('hidden-capture', { includeHiddenElements: true }), 'layout');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledTimes(1));
  expect(services.imageProcessor.captureView).toHaveBeenCalledWith(expect.anything(), {
    widthPx: 1080,
    heightPx: 1440,
    format: 'png',
  });
});

it('shares the animation as a GIF', async () => {
  const { services } = await renderApp({ outfits: [OUTFIT] });
  await pressControl('Outfits', 'radio');
  await pressControl(/^Gallery day/);

  await pressControl('Share as animation');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(expect.any(String), 'image/gif'),
  );
});

it('redraws the picture with the current avatar, without the server', async () => {
  const traits = { ...FIGURE.avatarTraits, hairColor: '#c83c78' };
  const device = await renderApp({ outfits: [OUTFIT], avatars: [buildAvatar({ traits })] });
  act(() => device.services.connectivity.setOnline(false));
  await pressControl('Outfits', 'radio');
  await pressControl(/^Gallery day/);

  await pressControl('Redraw for free');

  await waitFor(() => expect(screen.queryByText('Your avatar has changed.')).toBeNull());
  expect(device.listRecords('outfits')[0].spriteConfig?.avatarTraits.hairColor).toBe('#c83c78');
});

it('plans the outfit for tomorrow, and says so in the Closet', async () => {
  jest.useFakeTimers({ now: new Date(2027, 3, 28, 12) });
  await renderApp({ outfits: [OUTFIT] });
  await pressControl('Outfits', 'radio');
  await pressControl(/^Gallery day/);

  await pressControl('Plan');
  await pressControl('Plan for Thursday');
  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: /^Gallery day.*Planned for Thursday/ }),
  ).toBeOnTheScreen();
});
