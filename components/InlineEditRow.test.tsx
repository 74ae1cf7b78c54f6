import { fireEvent, render, screen } from '@testing-library/react-native';
import { InlineEditRow } from './InlineEditRow';

function editName(text: string) {
  const onSave = jest.fn();
  render(
    <InlineEditRow
      label="Name"
      value="Bomber"
      onSave={onSave}
      getValidationError={(name) => (name === '' ? 'Enter a name' : null)}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Edit Name: Bomber' }));
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  return onSave;
}

it('saves the trimmed text on blur', () => {
  const onSave = editName(' Cherry bomber ');

  fireEvent(screen.getByLabelText('Name'), 'blur');

  expect(onSave.mock.calls).toEqual([['Cherry bomber']]);
});

it('saves the text when it unmounts during an edit', () => {
  const onSave = editName('Cherry bomber');

  screen.unmount();

  expect(onSave.mock.calls).toEqual([['Cherry bomber']]);
});

it('does not save unchanged text', () => {
  const onSave = editName('Bomber ');

  fireEvent(screen.getByLabelText('Name'), 'blur');

  expect(onSave).not.toHaveBeenCalled();
});

it('shows the validation error instead of saving invalid text', () => {
  const onSave = editName('  ');

  fireEvent(screen.getByLabelText('Name'), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(onSave).not.toHaveBeenCalled();
});
