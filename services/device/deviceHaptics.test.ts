import * as ExpoHaptics from 'expo-haptics';
import { deviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

it('plays the system notification for an error', () => {
  deviceHaptics.playEffect('error');

  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith('error');
});
