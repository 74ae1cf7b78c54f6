import { screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../common/callables/aiJobs';
import {
  buildItem,
  buildResultSnapshot,
  encodeBase64,
  SPRITE_CONFIG,
} from '../tests/support/app/builders';
import { enterText, press, renderApp } from '../tests/support/app/renderApp';

const items = [
  buildItem({ id: 'tee' }),
  buildItem({ id: 'old', name: 'Old tee', isArchived: true }),
  buildItem({ id: 'jeans', name: 'Blue jeans', category: 'bottom' }),
];

async function openDressUp() {
  const phone = await renderApp({ items });
  phone.services.functions.handle(startAiJobCallable, () =>
    buildResultSnapshot({
      kind: 'dressUp',
      render: encodeBase64('render'),
      spriteConfig: SPRITE_CONFIG,
    }),
  );
  await press('Dress-Up', 'tab');
  return phone;
}

async function generateOutfit() {
  const phone = await openDressUp();
  await press('Shuffle');
  await press('Generate, 10 tokens');
  await screen.findByRole('heading', { name: 'Looking good!' });
  return phone;
}

describe('Dress-Up', () => {
  it('leaves archived items out of a picker', async () => {
    await openDressUp();

    await press('Top: empty');

    expect(await screen.findByRole('radio', { name: 'Yellow tee' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Old tee' })).toBeNull();
  });

  it('starts no job while every slot is empty', async () => {
    const { services } = await openDressUp();

    await press('Generate, 10 tokens');

    expect(await screen.findByText(/pick at least one piece/)).toBeOnTheScreen();
    expect(services.functions.listRequests(startAiJobCallable)).toEqual([]);
  });

  it('saves the result under the typed name', async () => {
    const phone = await generateOutfit();

    await enterText('Outfit name', ' Gallery day ');
    await press('Save');

    await waitFor(() => expect(phone.listRecords('aiJobs')).toEqual([]));
    expect(phone.listRecords('outfits')).toMatchObject([
      { name: 'Gallery day', itemIds: ['tee', 'jeans'] },
    ]);
  });

  it('keeps the result until the user confirms discarding it', async () => {
    const phone = await generateOutfit();

    await press('Close');
    await screen.findByRole('heading', { name: 'Discard this outfit?' });
    expect(phone.listRecords('aiJobs')).toHaveLength(1);
    await press('Discard outfit');

    expect(await screen.findByRole('button', { name: 'Shuffle' })).toBeOnTheScreen();
    expect(phone.listRecords('aiJobs')).toEqual([]);
  });
});
