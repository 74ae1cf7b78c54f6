import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ListCell } from './ListCell';

const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 100, height: 100 } } };

function NameList({ names }: { names: string[] }) {
  return (
    <FlashList
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['moved to a lower index', ['jeans']],
  ['was removed', ['tee']],
])('accepts a late layout event of a cell that %s', (_change, remainingNames) => {
  render(<NameList names={['tee', 'jeans']} />);
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell)[1].findByType(View).props;

  screen.rerender(<NameList names={remainingNames} />);

  expect(() => act(() => onLayout(layoutEvent))).not.toThrow();
});
