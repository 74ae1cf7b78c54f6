import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

/** Opens the keyboard over a 300-point viewport, for a 100-point input at `inputTop`. */
function showKeyboard(inputTop: number) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content: unknown, onSuccess: (...bounds: number[]) => void) =>
      onSuccess(0, inputTop, 200, 100),
  } as never);
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.props.innerViewRef.current = {};
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.instance;
}

afterEach(() => jest.clearAllMocks());

it('scrolls to a covered input on iOS, and leaves that to Android', () => {
  const { scrollTo } = showKeyboard(500);

  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 332 }]] : []);
});

it('does not scroll to a visible input', () => {
  const { scrollTo } = showKeyboard(100);

  expect(scrollTo).not.toHaveBeenCalled();
});
