import { render, screen } from '@testing-library/react-native';
import { SharingStatusMessage } from './SharingStatusMessage';

const REFUSED_STATUS = {
  phase: 'confirmed',
  isEdit: false,
  uploadProgress: 0,
  errorMessage: 'Refused',
} as const;

it.each([
  ['private', /Not shared/],
  ['friends', /Your changes weren’t sent/],
] as const)('titles a refusal that leaves the visibility %s', (visibility, expectedTitle) => {
  render(<SharingStatusMessage status={{ ...REFUSED_STATUS, visibility }} />);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
