import { fireEvent, render, screen } from '@testing-library/react-native';
import { ItemTile } from './ItemTile';

function renderFailedTile() {
  render(<ItemTile category="top" label="Tee" imageUri="file:///missing.png" />);
  fireEvent(screen.getByTestId('tile-image'), 'error', { nativeEvent: { error: 'Not found' } });
}

it('removes an image that fails to load', () => {
  renderFailedTile();

  expect(screen.queryByTestId('tile-image')).toBeNull();
});

it('loads the next image when a list recycles a failed tile', () => {
  renderFailedTile();

  screen.rerender(<ItemTile category="top" label="Shirt" imageUri="file:///shirt.png" />);

  expect(screen.getByTestId('tile-image')).toBeOnTheScreen();
});
