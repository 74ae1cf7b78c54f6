import { screen } from '@testing-library/react-native';
import { buildItem, buildSnap } from '../../tests/support/app/builders';
import { TEE } from '../../tests/support/app/closetRecords';
import { pressControl, renderApp } from '../../tests/support/app/renderApp';

it('opens the list of never worn items', async () => {
  const unwornItems = ['a', 'b', 'c', 'd', 'e'].map((id) => buildItem({ id, name: `Cap ${id}` }));
  await renderApp({ items: [TEE, ...unwornItems], snaps: [buildSnap({ itemIds: ['tee'] })] });
  await pressControl('My Page', 'tab');
  await pressControl('Stats');

  await pressControl('See all 5');

  expect(await screen.findByRole('button', { name: 'Cap e, Not worn yet' })).toBeOnTheScreen();
});
