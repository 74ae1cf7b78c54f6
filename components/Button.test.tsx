import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

it('includes the token cost in its accessible name', () => {
  render(<Button label="Generate" icon="sparkles" tokenCost={10} onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Generate, 10 tokens' })).toBeOnTheScreen();
});

it.each([
  { state: 'enabled', props: {}, expectedCallCount: 1 },
  { state: 'busy', props: { isBusy: true }, expectedCallCount: 0 },
  { state: 'disabled', props: { isDisabled: true }, expectedCallCount: 0 },
])('calls onPress $expectedCallCount times while $state', ({ props, expectedCallCount }) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
