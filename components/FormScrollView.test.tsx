import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { FormScrollView } from './FormScrollView';

it('keeps the caret 48 points above the keyboard without a footer', () => {
  render(<FormScrollView bottomInset={34} />);

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBe(48);
});

it('adds the part of the footer that stays above the keyboard to that distance', () => {
  render(<FormScrollView bottomInset={34} footer={<Text>Save</Text>} />);

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 134 } } });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBe(148);
});

it('lets the keyboard cover the bottom inset of the footer', () => {
  render(<FormScrollView bottomInset={34} footer={<Text>Save</Text>} />);

  expect(screen.UNSAFE_getAllByType(KeyboardStickyView).at(-1)?.props.offset).toEqual({
    opened: 34,
  });
});

it('lets the keyboard cover a tab bar under the footer', () => {
  render(<FormScrollView bottomInset={0} windowBottomDistance={83} footer={<Text>Save</Text>} />);

  expect(screen.UNSAFE_getAllByType(KeyboardStickyView).at(-1)?.props.offset).toEqual({
    opened: 83,
  });
});

it('scrolls to the focused input again once the keyboard is shown', () => {
  render(<FormScrollView bottomInset={0} />);
  const assureFocusedInputVisible = jest.fn();
  Object.assign(screen.UNSAFE_getByType(KeyboardAwareScrollView).instance, {
    assureFocusedInputVisible,
  });
  const [eventName, listener] = jest.mocked(KeyboardEvents.addListener).mock.lastCall!;

  listener({} as never);

  expect(eventName).toBe('keyboardDidShow');
  expect(assureFocusedInputVisible).toHaveBeenCalledTimes(1);
});
