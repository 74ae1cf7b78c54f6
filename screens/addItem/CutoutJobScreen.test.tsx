import { act, screen, waitFor } from '@testing-library/react-native';
import { settleCutoutJobCallable, startAiJobCallable } from '../../common/callables/aiJobs';
import { listItemNames, openAddItem, pickPhotos } from '../../tests/support/app/addItemSteps';
import { readDisk } from '../../tests/support/app/backups';
import { buildAccount, buildItem } from '../../tests/support/app/builders';
import { enterText, launchApp, pressControl } from '../../tests/support/app/renderApp';

it('saves the ticked candidate with its edits', async () => {
  const { device } = await pickPhotos(['outfit']);
  await pressControl('Keep Red skirt', 'checkbox');
  await pressControl(/^Edit Navy tee/);
  await enterText('Name', '  Lucky   jacket ');
  await pressControl('Outer', 'radio');
  await pressControl('Green', 'radio');
  await pressControl('Done');

  await pressControl('Keep 1 item, 10 tokens');

  await screen.findByText('1 item added');
  expect(device.listRecords('items')).toMatchObject([
    { name: 'Lucky jacket', category: 'outer', colour: 'Green' },
  ]);
});

it('charges a merged top and bottom as one dress', async () => {
  const { device, server } = await pickPhotos(['outfit']);
  await pressControl(/^Edit Navy tee/);
  await pressControl(/Merge with Red skirt/);

  await pressControl('Keep 1 item, 10 tokens');

  await screen.findByText('1 item added');
  expect(device.services.functions.listRequests(settleCutoutJobCallable)).toMatchObject([
    { selections: [{ candidateIndexes: [0, 1] }] },
  ]);
  expect(device.listRecords('items')).toMatchObject([{ name: 'Navy dress', category: 'dress' }]);
  expect(server.getBalance()).toBe(90);
});

it('refunds the hold when the candidates are discarded', async () => {
  const { server } = await pickPhotos(['outfit']);
  await screen.findByText('We found 2 pieces');
  await pressControl('Close');

  await pressControl('Discard them');

  await screen.findByRole('button', { name: 'Add item' });
  await waitFor(() => expect(server.getBalance()).toBe(100));
});

it('refunds the hold when none is kept', async () => {
  const { device, server } = await pickPhotos(['tee']);
  await pressControl('Keep Navy tee', 'checkbox');

  await pressControl('Keep none');

  await screen.findByRole('button', { name: 'Add item' });
  await waitFor(() => expect(server.getBalance()).toBe(100));
  expect(listItemNames(device)).toEqual([]);
});

it('offers the edited candidates again after "Decide later" and a restart', async () => {
  const { device, app } = await pickPhotos(['outfit']);
  await pressControl('Keep Red skirt', 'checkbox');
  await pressControl('Close');
  await pressControl('Decide later');
  app.unmount();

  await launchApp(device);
  await pressControl('View');

  expect(await screen.findByRole('checkbox', { name: 'Keep Red skirt' })).not.toBeChecked();
});

it('retains the edited candidates during a visit to the Plan screen', async () => {
  const { device, server } = await pickPhotos(['outfit'], { account: { permanentTokens: 10 } });
  await pressControl(/^Edit Red skirt/);
  await enterText('Name', 'Sunday skirt');
  await pressControl('Done');
  await pressControl('Keep 2 items, 20 tokens');
  await screen.findByRole('heading', { name: 'Your first week is free' });

  await pressControl('See plans and packs');
  await screen.findByRole('button', { name: 'Start my free week' });
  act(() => server.setBalance(100));
  await pressControl('Close');
  await screen.findByRole('button', { name: 'Balance: 100 tokens' });
  await pressControl('Keep 2 items, 20 tokens');

  await screen.findByText('2 items added');
  expect(listItemNames(device).sort()).toEqual(['Navy tee', 'Sunday skirt']);
  expect(server.getBalance()).toBe(90);
});

it('loses no item or candidate while another account uses the device', async () => {
  const { device } = await pickPhotos(['outfit'], { items: [buildItem()] });
  const { auth, database } = device.services;
  await screen.findByText('We found 2 pieces');
  await pressControl('Close');
  await pressControl('Decide later');
  const filesBefore = readDisk(device).files;

  await act(() => auth.signOut());
  database.setDocument('users/zuri', buildAccount({ handle: 'zuri' }));
  database.setDocument('profiles/zuri', { handle: 'zuri', displayName: 'Zuri', portrait: null });
  await act(() => auth.signIn('zuri@example.com', 'correct horse'));
  await screen.findByText('Add your first item');
  await act(() => auth.signOut());
  await act(() => auth.signIn('mia@example.com', 'correct horse'));

  expect(await screen.findByRole('button', { name: /^Yellow tee,/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Balance: 90 tokens' })).toBeOnTheScreen();
  expect(readDisk(device).files).toEqual(filesBefore);
  await pressControl('View');
  expect(await screen.findByRole('heading', { name: 'We found 2 pieces' })).toBeOnTheScreen();
});

it('asks before discarding the photo of a failed cut-out', async () => {
  const { device } = await pickPhotos(['teapot']);
  await screen.findByText('No clothing found');

  await pressControl('Close');
  await screen.findByText('Discard this photo?');
  expect(device.disk.files.size).toBe(1);
  await pressControl('Discard photo');

  await waitFor(() => expect(device.disk.files.size).toBe(0));
});

it('can be closed as soon as the signal is lost, and carries on when it returns', async () => {
  const { device, server } = await openAddItem(['tee']);
  const { connectivity, functions } = device.services;
  functions.setHandler(startAiJobCallable, () => new Promise(() => undefined));
  await pressControl(/Pick photos/);
  await screen.findByText('Sending your photo');
  server.installHandlers();

  act(() => connectivity.setOnline(false));
  await screen.findByText(/We’ll carry on when you reconnect/);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  act(() => connectivity.setOnline(true));

  expect(await screen.findByText('We found 1 piece')).toBeTruthy();
});
