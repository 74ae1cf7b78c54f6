import { fireEvent, render, screen } from '@testing-library/react-native';
import { ConfirmationSheet } from './ConfirmationSheet';
import { SheetHost } from './SheetHost';

const DELETION_PROPS = {
  title: 'Delete this sticker?',
  confirmLabel: 'Delete sticker',
  error: 'Your phone is full.',
  onConfirm: () => {},
  onCancel: () => {},
};

function reopenFailedSheet() {
  render(<ConfirmationSheet isVisible {...DELETION_PROPS} />, { wrapper: SheetHost });
  screen.rerender(<ConfirmationSheet isVisible={false} {...DELETION_PROPS} />);
  screen.rerender(<ConfirmationSheet isVisible {...DELETION_PROPS} />);
}

it('hides the error of an earlier opening', () => {
  reopenFailedSheet();

  expect(screen.queryByText('Your phone is full.')).toBeNull();
});

it('shows the same error when the action fails again', () => {
  reopenFailedSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Delete sticker' }));

  expect(screen.getByText('Your phone is full.')).toBeOnTheScreen();
});
