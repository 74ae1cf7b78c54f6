import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { getUserKeyPrefix } from '../../services/storage/RecordRepository';
import { buildItem, buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { createTestDevice, TEST_USER } from '../../tests/support/app/createTestDevice';
import { enterText, launchApp, pressControl, renderApp } from '../../tests/support/app/renderApp';

const TEE = buildItem({ id: 'tee', name: 'Yellow tee' });
const JEANS = buildItem({ id: 'jeans', name: 'Old jeans', category: 'bottom', colour: 'Blue' });
const OUTFIT = buildOutfit({ name: 'Gallery day', itemIds: ['tee', 'jeans'] });

async function editField(label: string, text: string) {
  await pressControl(new RegExp(`^Edit ${label}`));
  await enterText(label, text);
}

describe('the Closet', () => {
  it('shows a failed read as an error, and recovers on a retry', async () => {
    const device = createTestDevice({ items: [TEE] });
    device.disk.isUnreadable = true;
    await launchApp(device);
    await screen.findByText('We couldn’t open your closet');
    device.disk.isUnreadable = false;

    await pressControl('Try again');

    expect(
      await screen.findByRole('button', { name: 'Yellow tee, Not worn yet' }),
    ).toBeOnTheScreen();
  });

  it('mentions an unreadable item', async () => {
    const device = createTestDevice({ items: [TEE] });
    device.disk.values.set(`${getUserKeyPrefix(TEST_USER.uid)}items/corrupt`, '{');

    await launchApp(device);

    expect(await screen.findByText('1 item can’t be read.')).toBeOnTheScreen();
  });

  it('opens the camera for the first item', async () => {
    await renderApp();

    await pressControl('Take a photo');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('starts a cut-out job for a picked photo', async () => {
    const device = await renderApp();

    await pressControl('Pick from photos');

    await waitFor(() =>
      expect(device.listRecords('aiJobs')).toMatchObject([{ context: { kind: 'cutout' } }]),
    );
  });

  it('opens the Stickers segment', async () => {
    await renderApp();

    await pressControl('Stickers', 'radio');

    expect(await screen.findByText('No stickers yet')).toBeOnTheScreen();
  });

  it('filters by color', async () => {
    await renderApp({ items: [TEE, JEANS] });

    await pressControl('Organise');
    await pressControl('Blue', 'radio');
    await pressControl('Show 1 item');

    expect(await screen.findByText('Old jeans')).toBeOnTheScreen();
    expect(screen.queryByText('Yellow tee')).not.toBeOnTheScreen();
  });

  it('clears a search without matches', async () => {
    await renderApp({ items: [TEE] });
    await pressControl('Search');
    await enterText('Search items', 'tuxedo');

    await pressControl('Clear filters');

    expect(await screen.findByText('Yellow tee')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes the search on the back button', async () => {
      await renderApp({ items: [TEE] });
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      await pressControl('Search');
      await enterText('Search items', 'tee');
      const [[, handleBackPress]] = addBackListener.mock.calls;

      act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

      expect(screen.getByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
    });
  }

  it('archives the selected items', async () => {
    await renderApp({ items: [TEE, JEANS, buildItem({ id: 'cap', name: 'Cap' })] });
    await userEvent.longPress(await screen.findByRole('button', { name: /^Yellow tee/ }));
    await pressControl(/^Old jeans/, 'checkbox');

    await pressControl('Archive');

    expect(await screen.findByRole('button', { name: '2 archived items' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
  });

  it('deletes every item that matches the filter', async () => {
    const device = await renderApp({ items: [TEE, JEANS] });
    await userEvent.longPress(await screen.findByRole('button', { name: /^Yellow tee/ }));
    await pressControl('Tops', 'radio');
    await pressControl('Select none');
    await pressControl('Select all');

    await pressControl('Delete');
    await pressControl('Delete item');

    await waitFor(() => expect(device.listRecords('items')).toEqual([JEANS]));
  });

  it('restores an item from the archive', async () => {
    const device = await renderApp({ items: [{ ...TEE, isArchived: true }] });
    await pressControl('1 archived item');
    await pressControl(/^Yellow tee/);

    await pressControl('Restore to closet');

    await waitFor(() => expect(device.listRecords('items')).toEqual([TEE]));
  });
});

describe('Item Detail', () => {
  it('saves the category, color and notes', async () => {
    const device = await renderApp({ items: [TEE] });
    await pressControl(/^Yellow tee/);

    await pressControl(/^Category/);
    await pressControl('Outer', 'radio');
    await pressControl(/^Colour/);
    await pressControl('Navy', 'radio');
    await pressControl('Edit Notes');
    await userEvent.type(screen.getByLabelText('Notes'), ' Wash\ncold ', { skipBlur: true });
    await pressControl('Save Notes');

    await screen.findByRole('button', { name: /^Edit Notes: / });
    expect(device.listRecords('items')).toMatchObject([
      { category: 'outer', colour: 'Navy', notes: 'Wash\ncold' },
    ]);
  });

  it('undoes archiving', async () => {
    const device = await renderApp({ items: [TEE] });
    await pressControl(/^Yellow tee/);
    await pressControl(/^Archive/);
    await screen.findByRole('button', { name: 'Restore to closet' });

    await pressControl('Undo');

    await screen.findByRole('button', { name: 'Dress up with this' });
    expect(device.listRecords('items')).toEqual([TEE]);
  });

  it.each([
    [/^Pixel look/, 'Pixel look'],
    [/^Make sticker/, 'Sticker Maker'],
  ])('opens the screen of %s', async (rowName, heading) => {
    await renderApp({ items: [TEE] });
    await pressControl(/^Yellow tee/);

    await pressControl(rowName);

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('shows the cost per wear of a typed price', async () => {
    const snaps = [
      buildSnap({ id: 'first', date: '2026-03-01', itemIds: ['tee'] }),
      buildSnap({ id: 'second', date: '2026-03-02', itemIds: ['tee'] }),
    ];
    await renderApp({ items: [TEE], snaps });
    await pressControl('Yellow tee, Worn twice');

    await editField('Price', '58,5');

    expect(await screen.findByText('29.25')).toBeOnTheScreen();
  });

  it('offers to retry an edit that was not saved', async () => {
    const device = await renderApp({ items: [TEE] });
    await pressControl(/^Yellow tee/);
    device.disk.isFull = true;
    await editField('Name', 'Sun tee');
    await screen.findByText(/Not saved. Your phone is out of space/);
    device.disk.isFull = false;

    await pressControl('Retry');

    expect(await screen.findByRole('heading', { name: 'Sun tee' })).toBeOnTheScreen();
  });

  it('lists the affected outfits before a deletion', async () => {
    const otherOutfit = buildOutfit({ id: 'other', name: 'Gig night', itemIds: ['jeans'] });
    await renderApp({ items: [TEE, JEANS], outfits: [OUTFIT, otherOutfit] });
    await pressControl(/^Yellow tee/);

    await pressControl('Delete');

    expect(await screen.findByText(/It will come out of this outfit/)).toBeOnTheScreen();
    expect(screen.getByText('Gallery day')).toBeOnTheScreen();
    expect(screen.queryByText('Gig night')).not.toBeOnTheScreen();
  });
});

describe('Stats', () => {
  it('opens the list of never worn items', async () => {
    const unwornItems = ['a', 'b', 'c', 'd', 'e'].map((id) => buildItem({ id, name: `Cap ${id}` }));
    await renderApp({ items: [TEE, ...unwornItems], snaps: [buildSnap({ itemIds: ['tee'] })] });
    await pressControl('My Page', 'tab');
    await pressControl('Stats');

    await pressControl('See all 5');

    expect(await screen.findByRole('button', { name: 'Cap e, Not worn yet' })).toBeOnTheScreen();
  });
});

describe('the outfit screen', () => {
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
});
