import { screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import type { HairStyle } from '../../common/sprite/schemas';
import { openBuilder, openEmptyBuilder, pickFacePhoto } from '../../tests/support/app/avatarSteps';
import {
  buildFailureSnapshot,
  buildResultSnapshot,
  encodeBase64,
  SPRITE_CONFIG,
} from '../../tests/support/app/builders';
import { enterText, launchApp, pressControl } from '../../tests/support/app/renderApp';
import { stubTransparentPick } from '../../tests/support/app/stubTransparentPick';

function buildAvatarSnapshot(hairStyle: HairStyle) {
  return buildResultSnapshot({
    kind: 'avatar',
    render: encodeBase64('render'),
    spriteConfig: { ...SPRITE_CONFIG, avatarTraits: { ...DEFAULT_AVATAR_TRAITS, hairStyle } },
  });
}

const waitForHairStyle = (name: string) => screen.findByRole('radio', { name, checked: true });

it('returns to the tabs after Keep without asking', async () => {
  await openBuilder(buildAvatarSnapshot('bun'));
  await pressControl('Make my avatar, 10 tokens');

  await pressControl('Keep');

  expect(await screen.findByRole('button', { name: 'Shuffle' })).toBeOnTheScreen();
});

it('keeps a transparent face photo as a PNG', async () => {
  const device = await openEmptyBuilder(buildAvatarSnapshot('bun'));
  await stubTransparentPick(device);
  await pickFacePhoto();
  await pressControl('Make my avatar, 10 tokens');

  await pressControl('Keep');

  await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
  expect(device.listRecords('avatars')[0].facePhotoPath).toMatch(/^avatars\/.+\.png$/);
});

it('sends every declined result with a Retry and stores only the newest', async () => {
  const device = await openBuilder(...(['bun', 'afro', 'locs'] as const).map(buildAvatarSnapshot));
  await pressControl('Make my avatar, 10 tokens');

  await pressControl('Retry, 10 tokens');
  await waitForHairStyle('Afro');
  await pressControl('Retry, 10 tokens');
  await waitForHairStyle('Locs');

  expect(device.services.functions.listRequests(startAiJobCallable).at(-1)).toMatchObject({
    input: { rejectedTraits: [{ hairStyle: 'bun' }, { hairStyle: 'afro' }] },
  });
  await waitFor(() => expect(device.listRecords('aiJobs')).toHaveLength(1));
});

it('declines a discarded result in the next job', async () => {
  const { services } = await openBuilder(buildAvatarSnapshot('bun'), buildAvatarSnapshot('afro'));
  await pressControl('Make my avatar, 10 tokens');
  await waitForHairStyle('Bun');
  await pressControl('Back');
  await pressControl('Discard avatar');

  await pressControl('Make my avatar, 10 tokens');

  await waitForHairStyle('Afro');
  expect(services.functions.listRequests(startAiJobCallable).at(-1)).toMatchObject({
    input: { rejectedTraits: [{ hairStyle: 'bun' }] },
  });
});

it('can keep the touched-up result after its Retry fails', async () => {
  const device = await openBuilder(buildAvatarSnapshot('bun'), buildFailureSnapshot('aiFailed'));
  await enterText('Weight', '58,5');
  await pressControl('Make my avatar, 10 tokens');
  await pressControl('Braids', 'radio');

  await pressControl('Retry, 10 tokens');
  await pressControl('Back to the last one');
  await pressControl('Keep');

  await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
  expect(device.listRecords('avatars')).toMatchObject([
    { traits: { hairStyle: 'braids' }, bodyShape: { weightKg: 58.5 } },
  ]);
});

it('shows the kept touch-up after a restart', async () => {
  const device = await openBuilder(buildAvatarSnapshot('bun'));
  await pressControl('Curvy', 'radio');
  await pressControl('Make my avatar, 10 tokens');
  await pressControl('Braids', 'radio');
  await pressControl('Keep');
  await screen.findByRole('button', { name: 'Shuffle' });

  screen.unmount();
  await launchApp(device);
  await pressControl('My Page', 'tab');
  await pressControl('Edit your avatar');

  expect(await screen.findByRole('radio', { name: 'Braids' })).toBeChecked();
});
