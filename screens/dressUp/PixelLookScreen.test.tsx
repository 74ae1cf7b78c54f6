import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildItem } from '../../tests/support/app/builders';
import { pressControl, renderApp } from '../../tests/support/app/renderApp';

it('saves a Pixel look with its pattern set aside', async () => {
  const pattern = { kind: 'stripes' as const, colors: ['#000000'], rows: ['0', '1'] };
  const item = buildItem({ appearance: { silhouette: 'tee', baseColor: '#ffffff', pattern } });
  const device = await renderApp({ items: [item] });
  await pressControl(/^Yellow tee/);
  await pressControl(/^Pixel look/);

  await pressControl('Hoodie', 'radio');
  await pressControl('Plain', 'radio');
  await pressControl('Save');

  await screen.findByText('Saved for your next outfits');
  expect(device.listRecords('items')).toEqual([
    {
      ...item,
      secondColor: null,
      appearance: { silhouette: 'hoodie', baseColor: '#ffffff' },
      hiddenPattern: pattern,
    },
  ]);
});

it('adds a pattern in a second colour', async () => {
  const device = await renderApp({ items: [buildItem()] });
  await pressControl(/^Yellow tee/);
  await pressControl(/^Pixel look/);

  await pressControl('Dots', 'radio');
  await fireEvent.press(within(screen.getByLabelText('Second colour')).getByLabelText('Red'));
  await pressControl('Save');

  await screen.findByText('Saved for your next outfits');
  expect(device.listRecords('items')).toMatchObject([
    {
      name: 'Yellow polka-dot tee',
      secondColor: 'Red',
      appearance: { pattern: { texture: 'dots', colors: ['#C4283C'] } },
    },
  ]);
});
