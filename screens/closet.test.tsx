import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { getUserKeyPrefix } from '../services/storage/RecordRepository';
import { buildItem, buildOutfit, buildSnap } from '../tests/support/app/builders';
import { createTestPhone, TEST_USER } from '../tests/support/app/createTestPhone';
import { enterText, launchApp, press, renderApp } from '../tests/support/app/renderApp';

const TEE = buildItem({ id: 'tee', name: 'Yellow tee' });
const JEANS = buildItem({ id: 'jeans', name: 'Old jeans', category: 'bottom', colour: 'Blue' });
const OUTFIT = buildOutfit({ name: 'Gallery day', itemIds: ['tee', 'jeans'] });

async function editField(label: string, text: string) {
  await press(new RegExp(`^Edit ${label}`));
  await enterText(label, text);
}

describe('the Closet', () => {
  it('shows a failed read as an error, and recovers on a retry', async () => {
    const phone = createTestPhone({ items: [TEE] });
    phone.disk.isUnreadable = true;
    await launchApp(phone);
    await screen.findByText('We couldn’t open your closet');
    phone.disk.isUnreadable = false;

    await press('Try again');

    expect(
      await screen.findByRole('button', { name: 'Yellow tee, Not worn yet' }),
    ).toBeOnTheScreen();
  });

  it('mentions an unreadable item', async () => {
    const phone = createTestPhone({ items: [TEE] });
    phone.disk.values.set(`${getUserKeyPrefix(TEST_USER.uid)}items/corrupt`, '{');

    await launchApp(phone);

    expect(await screen.findByText('1 item can’t be read.')).toBeOnTheScreen();
  });

  it('opens the camera for the first item', async () => {
    await renderApp();

    await press('Take a photo');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('starts a cut-out job for a picked photo', async () => {
    const phone = await renderApp();

    await press('Pick from photos');

    await waitFor(() =>
      expect(phone.listRecords('aiJobs')).toMatchObject([{ context: { kind: 'cutout' } }]),
    );
  });

  it('opens the Stickers segment', async () => {
    await renderApp();

    await press('Stickers', 'radio');

    expect(await screen.findByText('No stickers yet')).toBeOnTheScreen();
  });

  it('filters by color', async () => {
    await renderApp({ items: [TEE, JEANS] });

    await press('Organise');
    await press('Blue', 'radio');
    await press('Show 1 item');

    expect(await screen.findByText('Old jeans')).toBeOnTheScreen();
    expect(screen.queryByText('Yellow tee')).not.toBeOnTheScreen();
  });

  it('clears a search without matches', async () => {
    await renderApp({ items: [TEE] });
    await press('Search');
    await enterText('Search items', 'tuxedo');

    await press('Clear filters');

    expect(await screen.findByText('Yellow tee')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes the search on the back button', async () => {
      await renderApp({ items: [TEE] });
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      await press('Search');
      await enterText('Search items', 'tee');
      const [[, handleBackPress]] = addBackListener.mock.calls;

      act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

      expect(screen.getByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
    });
  }

  it('archives the selected items', async () => {
    await renderApp({ items: [TEE, JEANS, buildItem({ id: 'cap', name: 'Cap' })] });
    await userEvent.longPress(await screen.findByRole('button', { name: /^Yellow tee/ }));
    await press(/^Old jeans/, 'checkbox');

    await press('Archive');

    expect(await screen.findByRole('button', { name: '2 archived items' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
  });

  it('deletes every item that matches the filter', async () => {
    const phone = await renderApp({ items: [TEE, JEANS] });
    await userEvent.longPress(await screen.findByRole('button', { name: /^Yellow tee/ }));
    await press('Tops', 'radio');
    await press('Select none');
    await press('Select all');

    await press('Delete');
    await press('Delete item');

    await waitFor(() => expect(phone.listRecords('items')).toEqual([JEANS]));
  });

  it('restores an item from the archive', async () => {
    const phone = await renderApp({ items: [{ ...TEE, isArchived: true }] });
    await press('1 archived item');
    await press(/^Yellow tee/);

    await press('Restore to closet');

    await waitFor(() => expect(phone.listRecords('items')).toEqual([TEE]));
  });
});

describe('Item Detail', () => {
  it('saves the category, color and notes', async () => {
    const phone = await renderApp({ items: [TEE] });
    await press(/^Yellow tee/);

    await press(/^Category/);
    await press('Outer', 'radio');
    await press(/^Colour/);
    await press('Navy', 'radio');
    await press('Edit Notes');
    await userEvent.type(screen.getByLabelText('Notes'), ' Wash\ncold ', { skipBlur: true });
    await press('Save Notes');

    await screen.findByRole('button', { name: /^Edit Notes: / });
    expect(phone.listRecords('items')).toMatchObject([
      { category: 'outer', colour: 'Navy', notes: 'Wash\ncold' },
    ]);
  });

  it('undoes archiving', async () => {
    const phone = await renderApp({ items: [TEE] });
    await press(/^Yellow tee/);
    await press(/^Archive/);
    await screen.findByRole('button', { name: 'Restore to closet' });

    await press('Undo');

    await screen.findByRole('button', { name: 'Dress up with this' });
    expect(phone.listRecords('items')).toEqual([TEE]);
  });

  it.each([
    [/^Pixel look/, 'Pixel look'],
    [/^Make sticker/, 'Sticker Maker'],
  ])('opens the screen of %s', async (rowName, heading) => {
    await renderApp({ items: [TEE] });
    await press(/^Yellow tee/);

    await press(rowName);

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  it('shows the cost per wear of a typed price', async () => {
    const snaps = [
      buildSnap({ id: 'first', date: '2026-03-01', itemIds: ['tee'] }),
      buildSnap({ id: 'second', date: '2026-03-02', itemIds: ['tee'] }),
    ];
    await renderApp({ items: [TEE], snaps });
    await press('Yellow tee, Worn twice');

    await editField('Price', '58,5');

    expect(await screen.findByText('29.25')).toBeOnTheScreen();
  });

  it('offers to retry an edit that was not saved', async () => {
    const phone = await renderApp({ items: [TEE] });
    await press(/^Yellow tee/);
    phone.disk.isFull = true;
    await editField('Name', 'Sun tee');
    await screen.findByText(/Not saved. Your phone is out of space/);
    phone.disk.isFull = false;

    await press('Retry');

    expect(await screen.findByRole('heading', { name: 'Sun tee' })).toBeOnTheScreen();
  });

  it('lists the affected outfits before a deletion', async () => {
    const otherOutfit = buildOutfit({ id: 'other', name: 'Gig night', itemIds: ['jeans'] });
    await renderApp({ items: [TEE, JEANS], outfits: [OUTFIT, otherOutfit] });
    await press(/^Yellow tee/);

    await press('Delete');

    expect(await screen.findByText(/It will come out of this outfit/)).toBeOnTheScreen();
    expect(screen.getByText('Gallery day')).toBeOnTheScreen();
    expect(screen.queryByText('Gig night')).not.toBeOnTheScreen();
  });
});

describe('Stats', () => {
  it('opens the list of never worn items', async () => {
    const unwornItems = ['a', 'b', 'c', 'd', 'e'].map((id) => buildItem({ id, name: `Cap ${id}` }));
    await renderApp({ items: [TEE, ...unwornItems], snaps: [buildSnap({ itemIds: ['tee'] })] });
    await press('My Page', 'tab');
    await press('Stats');

    await press('See all 5');

    expect(await screen.findByRole('button', { name: 'Cap e, Not worn yet' })).toBeOnTheScreen();
  });
});

describe('the outfit screen', () => {
  it('opens the Sticker Maker', async () => {
    await renderApp({ outfits: [OUTFIT] });
    await press('Outfits', 'radio');
    await press(/^Gallery day/);

    await press('Make sticker');

    expect(await screen.findByRole('heading', { name: 'Sticker Maker' })).toBeOnTheScreen();
  });

  it('skips an item that an interrupted deletion left in the outfit', async () => {
    await renderApp({ items: [TEE], outfits: [OUTFIT] });
    await press('Outfits', 'radio');

    await press(/^Gallery day/);

    expect(await screen.findByRole('button', { name: 'Yellow tee' })).toBeOnTheScreen();
    expect(screen.getByText('item')).toBeOnTheScreen();
  });

  it('deletes the outfit and keeps its items and snaps', async () => {
    const snap = buildSnap({ outfitId: OUTFIT.id, outfitName: OUTFIT.name, itemIds: ['tee'] });
    const phone = await renderApp({ items: [TEE], outfits: [OUTFIT], snaps: [snap] });
    await press('Outfits', 'radio');
    await press(/^Gallery day/);

    await press('Delete');
    await press('Delete outfit');

    expect(await screen.findByText('Make your first outfit')).toBeOnTheScreen();
    expect(phone.listRecords('items')).toEqual([TEE]);
    expect(phone.listRecords('snaps')).toEqual([snap]);
  });
});
