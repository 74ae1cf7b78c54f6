import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './TextField';

it('announces its error', () => {
  render(
    <TextField label="Email" value="mia" onChangeText={jest.fn()} error="Check the address" />,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Check the address');
});

it('reveals a password on request', () => {
  render(<TextField label="Password" isPassword value="secret" onChangeText={jest.fn()} />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('restores value when the owner rejects the typed text', () => {
  render(<TextField label="Height" value="165" onChangeText={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Height'), '165x');

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('165');
});
