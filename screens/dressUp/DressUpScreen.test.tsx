import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { buildCombination, buildItem, buildOutfit, FIGURE } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import {
  DRESS_UP_ITEMS,
  openDressUp,
  stubDressUpResult,
} from '../../tests/support/app/dressUpSteps';
import { enterText, launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';
import type { Outfit } from '../../types/records';
import { convertToGarment } from '../../utils/dressUp/outfitSlots';

it('leaves archived items out of the rail', async () => {
  await openDressUp();

  expect(await screen.findByRole('radio', { name: 'Yellow tee' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Old tee' })).toBeNull();
});

it('offers no Generate while the avatar cannot be read', async () => {
  const device = createTestDevice({ items: DRESS_UP_ITEMS });
  const { keyValueStore } = device.services;
  const { listKeys } = keyValueStore;
  keyValueStore.listKeys = (prefix) =>
    prefix.endsWith('/avatars/') ? Promise.reject(new Error('Unreadable')) : listKeys(prefix);
  await launchApp(device);

  await pressControl('Dress-Up', 'tab');

  expect(await screen.findByText('We couldn’t open your avatar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Generate, 10 tokens' })).toBeNull();
});

it('searches a rail with many items', async () => {
  const tees = Array.from({ length: 11 }, (_, index) => buildItem({ id: `tee-${index}` }));
  await openDressUp([...tees, buildItem({ id: 'knit', name: 'Café knit' })]);
  await pressControl('Search Tops');

  await enterText('Search your closet', 'cafe');

  const [result, ...otherResults] = await screen.findAllByRole('radio', { name: /knit|tee/ });
  await userEvent.press(result);

  expect(otherResults).toEqual([]);
  expect(await screen.findByRole('button', { name: 'Top: Café knit' })).toBeOnTheScreen();
});

it('starts with the item of "Dress up with this" in its slot', async () => {
  await renderApp({ items: [buildItem({ name: 'Cherry bomber', category: 'outer' })] });
  await pressControl(/^Cherry bomber/);

  await pressControl('Dress up with this');

  expect(await screen.findByRole('button', { name: /^Outer: Cherry bomber/ })).toBeOnTheScreen();
});

it('keeps the item of "Dress up with this" through a shuffle', async () => {
  await renderApp({ items: [...DRESS_UP_ITEMS, buildItem({ id: 'knit', name: 'Red knit' })] });
  await pressControl(/^Red knit/);

  await pressControl('Dress up with this');
  await pressControl('Shuffle');

  expect(screen.getByRole('checkbox', { name: 'Lock Red knit' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Bottom: Blue jeans' })).toBeOnTheScreen();
});

it('starts no job while every slot is empty', async () => {
  const { services } = await openDressUp();

  await pressControl('Generate, 10 tokens');

  expect(await screen.findByText('Tap a piece to put it on first.')).toBeOnTheScreen();
  expect(services.functions.listRequests(startAiJobCallable)).toEqual([]);
});

it('sketches a tapped item at once, also offline', async () => {
  const { services } = await openDressUp();
  act(() => services.connectivity.setOnline(false));

  await pressControl('Yellow tee', 'radio');

  expect(screen.getByLabelText('Sketch of your avatar in Yellow tee')).toBeOnTheScreen();
});

it('saves a combination once, with its pose', async () => {
  const device = await openDressUp();
  await pressControl('Yellow tee', 'radio');
  await pressControl('Pose: Stand');
  await pressControl('Peace', 'radio');

  await pressControl('Save without generating');
  await screen.findByText('Saved to your outfits');
  await pressControl('Save without generating');

  await screen.findByText('Already saved as Yellow tee look');
  expect(device.listRecords('outfits')).toMatchObject([
    { itemIds: ['tee'], renderPath: null, posture: { pose: 'peace' } },
  ]);
});

describe('with the items of a saved outfit', () => {
  /** Opens `outfit` with the button `actionLabel`, adds the jeans and presses Save. */
  async function saveWithJeans(outfit: Outfit, actionLabel: string) {
    const device = await renderApp({ items: DRESS_UP_ITEMS, outfits: [outfit] });
    await pressControl('Outfits', 'radio');
    await pressControl(/^Gallery day/);
    await pressControl(actionLabel);
    await pressControl('Bottoms', 'radio');
    await pressControl('Blue jeans', 'radio');
    await pressControl('Save without generating');
    return device;
  }

  it('replaces an edited combination', async () => {
    const device = await saveWithJeans(buildCombination({ itemIds: ['tee'] }), 'Edit');

    await screen.findByText('Gallery day saved');
    expect(device.listRecords('outfits')).toMatchObject([
      { id: 'outfit-1', itemIds: ['tee', 'jeans'] },
    ]);
  });

  it('leaves a duplicated outfit as it is', async () => {
    const outfit = buildOutfit({ itemIds: ['tee'] });

    const device = await saveWithJeans(outfit, 'Duplicate');

    await waitFor(() => expect(device.listRecords('outfits')).toHaveLength(2));
    expect(device.listRecords('outfits')).toContainEqual(outfit);
  });

  it('asks before an edit deletes a paid picture', async () => {
    const outfit = buildOutfit({ itemIds: ['tee'] });

    const device = await saveWithJeans(outfit, 'Edit');

    await screen.findByRole('heading', { name: 'Keep the old picture?' });
    expect(device.listRecords('outfits')).toEqual([outfit]);
  });
});

describe('Generate in an edit of a paid outfit', () => {
  const outfit = buildOutfit({
    itemIds: ['tee'],
    spriteConfig: { ...FIGURE, garments: [convertToGarment(DRESS_UP_ITEMS[0])] },
  });

  async function openEdit() {
    const device = await renderApp({ items: DRESS_UP_ITEMS, outfits: [outfit] });
    stubDressUpResult(device);
    await pressControl('Outfits', 'radio');
    await pressControl(/^Gallery day/);
    await pressControl('Edit');
    return device;
  }

  it('does not charge for the same picture again', async () => {
    const { services } = await openEdit();

    await pressControl('Generate, 10 tokens');

    await screen.findByText('You already have this picture: Gallery day');
    expect(services.functions.listRequests(startAiJobCallable)).toEqual([]);
  });

  it.each([
    ['Generate a new outfit', [['tee'], ['tee', 'jeans']]],
    ['Replace the picture', [['tee', 'jeans']]],
  ])('follows the answer "%s"', async (answerLabel, expectedItemIds) => {
    const device = await openEdit();
    await pressControl('Bottoms', 'radio');
    await pressControl('Blue jeans', 'radio');
    await pressControl('Generate, 10 tokens');

    await pressControl(answerLabel);
    await pressControl('Save');

    await screen.findByText('Outfit saved to your closet');
    expect(
      device
        .listRecords('outfits')
        .map(({ itemIds }) => itemIds)
        .sort(),
    ).toEqual(expectedItemIds);
  });
});
