import { act, screen } from '@testing-library/react-native';
import { buildAvatar } from '../../tests/support/app/builders';
import { pressControl, renderApp } from '../../tests/support/app/renderApp';

it('saves a touch-up offline and without a plan', async () => {
  const device = await renderApp({ avatars: [buildAvatar()] });
  await pressControl('My Page', 'tab');
  act(() => device.services.connectivity.setOnline(false));
  await pressControl('Edit your avatar');

  await pressControl('Face', 'radio');
  await pressControl('Beard', 'radio');
  await pressControl('Save');

  await screen.findByText('Avatar saved');
  expect(device.listRecords('avatars')).toMatchObject([{ traits: { facialHair: 'beard' } }]);
});

it('stores no key for a lipstick that was removed', async () => {
  const avatar = buildAvatar();
  const traits = { ...avatar.traits, lipstickColor: '#c62c3c' };
  const device = await renderApp({ avatars: [{ ...avatar, traits }] });
  await pressControl('My Page', 'tab');
  await pressControl('Edit your avatar');

  await pressControl('Face', 'radio');
  await pressControl('No lipstick', 'radio');
  await pressControl('Save');

  await screen.findByText('Avatar saved');
  expect(device.listRecords('avatars')[0].traits).toStrictEqual(avatar.traits);
});
