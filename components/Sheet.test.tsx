import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { TextField } from './TextField';

jest.useFakeTimers();

function NoteScreen({ isVisible = true, isDismissible = true, onClose = () => {} }) {
  const [note, setNote] = useState('');
  return (
    <>
      <Text>Closet</Text>
      <Sheet
        isVisible={isVisible}
        label="Add a note"
        isDismissible={isDismissible}
        onClose={onClose}
      >
        <TextField label="Note" value={note} onChangeText={setNote} />
      </Sheet>
    </>
  );
}

const HIDDEN = { includeHiddenElements: true };

afterEach(() => jest.restoreAllMocks());

it('hides the screen from screen readers only while it is open', () => {
  render(<NoteScreen />, { wrapper: SheetHost });
  expect(screen.queryByText('Closet')).toBeNull();

  screen.rerender(<NoteScreen isVisible={false} />);

  expect(screen.getByText('Closet')).toBeOnTheScreen();
});

it('unmounts its content after the exit animation', () => {
  render(<NoteScreen />, { wrapper: SheetHost });

  screen.rerender(<NoteScreen isVisible={false} />);
  expect(screen.getByLabelText('Note', HIDDEN)).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(280));

  expect(screen.queryByLabelText('Note', HIDDEN)).toBeNull();
});

it('updates a controlled input whose state is outside the sheet', () => {
  render(<NoteScreen />, { wrapper: SheetHost });

  fireEvent.changeText(screen.getByLabelText('Note'), 'Cold wash');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cold wash');
});

it.each([
  { isDismissible: true, expectedCallCount: 1 },
  { isDismissible: false, expectedCallCount: 0 },
])(
  'calls onClose $expectedCallCount times on a scrim press when isDismissible is $isDismissible',
  ({ isDismissible, expectedCallCount }) => {
    const onClose = jest.fn();
    render(<NoteScreen isDismissible={isDismissible} onClose={onClose} />, { wrapper: SheetHost });

    fireEvent.press(screen.getByTestId('sheet-scrim', HIDDEN));

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it("closes only the topmost sheet on Android's back button", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const closedSheets: string[] = [];
  render(
    <SheetHost>
      <NoteScreen onClose={() => closedSheets.push('lower')} />
      <NoteScreen onClose={() => closedSheets.push('upper')} />
    </SheetHost>,
  );

  const handledResults = addBackListener.mock.calls.map(([, listener]) =>
    listener({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(handledResults).toEqual([true]);
  expect(closedSheets).toEqual(['upper']);
});
