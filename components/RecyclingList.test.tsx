import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from './RecyclingList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 100, height: 120 } } };

const createList = (names: string[]) => (
  <RecyclingList
    data={names}
    keyExtractor={(name) => name}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

function getCellLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) element = element.parent!;
  return element.props.onLayout;
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['was removed', ['coat']],
  ['moved to a lower index', ['scarf']],
])('accepts a late layout event of a cell that %s', (_description, remainingNames) => {
  render(createList(['coat', 'hat', 'scarf']));
  const handleLayout = getCellLayoutHandler('scarf');

  screen.rerender(createList(remainingNames));

  expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
});
