import { screen, userEvent } from '@testing-library/react-native';
import { buildOutfit, buildSnap } from '../../tests/support/app/builders';
import { JEANS, OUTFIT, TEE } from '../../tests/support/app/closetRecords';
import { enterText, pressControl, renderApp } from '../../tests/support/app/renderApp';

async function editField(label: string, text: string) {
  await pressControl(new RegExp(`^Edit ${label}`));
  await enterText(label, text);
}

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

  expect(await screen.findByText('£29.25')).toBeOnTheScreen();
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

  expect(
    await screen.findByText(/come out of this outfit. Generated pictures still show it/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Gallery day')).toBeOnTheScreen();
  expect(screen.queryByText('Gig night')).not.toBeOnTheScreen();
});

it('asks before dropping a price that cannot be saved', async () => {
  await renderApp({ items: [TEE] });
  await pressControl(/^Yellow tee/);
  await editField('Price', '1,250');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,250');
});
