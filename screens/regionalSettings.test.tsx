import { screen } from '@testing-library/react-native';
import { buildItem } from '../tests/support/app/builders';
import { createTestDevice, type TestDeviceOptions } from '../tests/support/app/createTestDevice';
import { launchApp, pressControl } from '../tests/support/app/renderApp';

async function launchInUnitedStates(options?: TestDeviceOptions) {
  const device = createTestDevice(options);
  Object.assign(device.services.region.settings, {
    regionCode: 'US',
    languageTag: 'en-US',
    firstWeekday: 0,
    uses24HourClock: false,
    currencyCode: 'USD',
    measurementSystem: 'us',
  });
  await launchApp(device);
}

it('starts the calendar on Sunday in the United States', async () => {
  await launchInUnitedStates();

  await pressControl('My Page', 'tab');

  const initials = await screen.findAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
  expect(initials.map(({ props }) => props.children).join('')).toBe('SMTWTFS');
});

it('shows the value of the closet in dollars in the United States', async () => {
  const items = [buildItem({ id: 'coat', price: 1200 }), buildItem({ id: 'tee', price: 19.5 })];
  await launchInUnitedStates({ items });
  await pressControl('My Page', 'tab');

  await pressControl('Stats');

  expect(await screen.findByText('$1,219.50')).toBeOnTheScreen();
});

it('asks for feet and pounds in the United States', async () => {
  await launchInUnitedStates({
    account: { planTier: 'pro', planRenewsAt: Number.MAX_SAFE_INTEGER },
  });
  await pressControl('Dress-Up', 'tab');

  await pressControl('Make it you');

  expect(await screen.findByRole('radio', { name: 'ft, lb' })).toBeChecked();
});
