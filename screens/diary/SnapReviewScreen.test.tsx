import { screen } from '@testing-library/react-native';
import { buildItem } from '../../tests/support/app/builders';
import {
  launchSnapCamera,
  launchWithFilmServer,
  pressShutter,
  waitUntilSaved,
} from '../../tests/support/app/diarySteps';
import { pressControl } from '../../tests/support/app/renderApp';

describe('a Normal snap', () => {
  it('starts private', async () => {
    await launchSnapCamera();

    await pressShutter();

    expect(await screen.findByRole('radio', { name: 'Private' })).toBeChecked();
  });

  it('is saved privately with the chosen items', async () => {
    const device = await launchSnapCamera({ items: [buildItem()] });
    await pressShutter();

    await pressControl('Choose an outfit');
    await pressControl('Yellow tee', 'checkbox');
    await pressControl('Done');
    await pressControl('Save snap');

    await waitUntilSaved();
    expect(device.listRecords('snaps')).toMatchObject([
      { visibility: 'private', itemIds: ['item-1'] },
    ]);
  });

  it('is offered no archived item', async () => {
    const archivedItem = buildItem({ id: 'item-2', name: 'Old coat', isArchived: true });
    await launchSnapCamera({ items: [buildItem(), archivedItem] });
    await pressShutter();

    await pressControl('Choose an outfit');

    await screen.findByRole('checkbox', { name: 'Yellow tee' });
    expect(screen.queryByRole('checkbox', { name: 'Old coat' })).toBeNull();
  });

  it('asks before it is discarded', async () => {
    await launchSnapCamera();
    await pressShutter();

    await pressControl('Retake');
    await pressControl('Discard');

    expect(await screen.findByRole('button', { name: 'Take snap' })).toBeOnTheScreen();
  });
});

describe('a film', () => {
  it('is made from a reviewed photo, which is not saved beside it', async () => {
    const device = await launchWithFilmServer();
    await pressShutter();
    await pressControl('Choose an outfit');
    await pressControl('Gallery day', 'radio');

    await pressControl('Make an AI Film');
    await pressControl('Make film, 10 tokens');
    await screen.findByRole('heading', { name: 'Today’s film' });
    await pressControl('Save snap');

    await screen.findByRole('heading', { name: 'My Page' });
    expect(device.listRecords('snaps')).toMatchObject([{ mode: 'aiFilm' }]);
  });
});
