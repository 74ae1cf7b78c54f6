import { screen, waitFor } from '@testing-library/react-native';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import { openBuilder, openEmptyBuilder, pickFacePhoto } from '../../tests/support/app/avatarSteps';
import {
  buildFailureSnapshot,
  buildResultSnapshot,
  encodeBase64,
  SPRITE_CONFIG,
} from '../../tests/support/app/builders';
import { enterText, launchApp, pressControl } from '../../tests/support/app/renderApp';
import { stubTransparentPick } from '../../tests/support/app/stubTransparentPick';

const SKIN_TONES = { Ivory: '#fbd2b2', Honey: '#d9a273', Bronze: '#b0744c' };
type SkinTone = keyof typeof SKIN_TONES;

/** The result opens on the skin tones, so `skinTone` tells results apart. */
function buildAvatarSnapshot(skinTone: SkinTone = 'Ivory') {
  const looks = (['bun', 'bob', 'quiff'] as const).map((hairStyle) => ({
    ...DEFAULT_AVATAR_TRAITS,
    skinColor: SKIN_TONES[skinTone],
    hairStyle,
  }));
  return buildResultSnapshot({
    kind: 'avatar',
    render: encodeBase64('render'),
    spriteConfig: { ...SPRITE_CONFIG, avatarTraits: looks[0] },
    looks,
  });
}

const waitForSkinTone = (name: SkinTone) => screen.findByRole('radio', { name, checked: true });
const repeatSkinColor = (name: SkinTone) => Array(3).fill({ skinColor: SKIN_TONES[name] });

async function selectTouchUpOption(tab: string, option: string) {
  await pressControl(tab, 'radio');
  await pressControl(option, 'radio');
}

it('keeps the second look with a skin tone that was chosen on the first', async () => {
  const device = await openBuilder(buildAvatarSnapshot());
  await pressControl('Make my avatar, 10 tokens');

  await pressControl('Umber', 'radio');
  await pressControl('Look 2', 'radio');
  await pressControl('Keep');

  await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
  expect(device.listRecords('avatars')).toMatchObject([
    { traits: { hairStyle: 'bob', skinColor: '#7c4b34' } },
  ]);
});

it('shows the selected look and its touch-up again after a restart', async () => {
  const device = await openBuilder(buildAvatarSnapshot());
  await pressControl('Make my avatar, 10 tokens');
  await pressControl('Look 3', 'radio');
  await selectTouchUpOption('Glasses', 'Cat-eye');
  await waitFor(() =>
    expect(device.listRecords('aiJobs')[0].touchUps?.looks[2].glasses).toBe('catEye'),
  );

  screen.unmount();
  await launchApp(device);
  await pressControl('View');
  await pressControl('Glasses', 'radio');

  expect(screen.getByRole('radio', { name: 'Look 3' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Cat-eye' })).toBeChecked();
});

it('sends the touch-ups with a Retry', async () => {
  const { services } = await openBuilder(buildAvatarSnapshot(), buildAvatarSnapshot('Honey'));
  await pressControl('Make my avatar, 10 tokens');
  await selectTouchUpOption('Face', 'Goatee');

  await pressControl('Retry, 10 tokens');

  await waitForSkinTone('Honey');
  expect(services.functions.listRequests(startAiJobCallable).at(-1)).toMatchObject({
    input: { corrections: { names: ['facialHair'], traits: { facialHair: 'goatee' } } },
  });
});

it('shows a result of format 1, which has a single look', async () => {
  await openBuilder(
    buildResultSnapshot({
      kind: 'avatar',
      render: encodeBase64('render'),
      spriteConfig: SPRITE_CONFIG,
    }),
  );

  await pressControl('Make my avatar, 10 tokens');

  expect(await screen.findByRole('button', { name: 'Keep' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Look 1' })).toBeNull();
});

it('returns to the tabs after Keep without asking', async () => {
  await openBuilder(buildAvatarSnapshot());
  await pressControl('Make my avatar, 10 tokens');

  await pressControl('Keep');

  expect(await screen.findByRole('button', { name: 'Shuffle' })).toBeOnTheScreen();
});

it('keeps a transparent face photo as a PNG', async () => {
  const device = await openEmptyBuilder(buildAvatarSnapshot());
  await stubTransparentPick(device);
  await pickFacePhoto();
  await pressControl('Make my avatar, 10 tokens');

  await pressControl('Keep');

  await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
  expect(device.listRecords('avatars')[0].facePhotoPath).toMatch(/^avatars\/.+\.png$/);
});

it('sends every declined result with a Retry and stores only the newest', async () => {
  const device = await openBuilder(
    ...(['Ivory', 'Honey', 'Bronze'] as const).map(buildAvatarSnapshot),
  );
  await pressControl('Make my avatar, 10 tokens');
  await waitForSkinTone('Ivory');

  await pressControl('Retry, 10 tokens');
  await waitForSkinTone('Honey');
  await pressControl('Retry, 10 tokens');
  await waitForSkinTone('Bronze');

  expect(device.services.functions.listRequests(startAiJobCallable).at(-1)).toMatchObject({
    input: { rejectedTraits: [...repeatSkinColor('Ivory'), ...repeatSkinColor('Honey')] },
  });
  await waitFor(() => expect(device.listRecords('aiJobs')).toHaveLength(1));
});

it('declines a discarded result in the next job', async () => {
  const { services } = await openBuilder(buildAvatarSnapshot(), buildAvatarSnapshot('Honey'));
  await pressControl('Make my avatar, 10 tokens');
  await waitForSkinTone('Ivory');
  await pressControl('Back');
  await pressControl('Discard avatar');

  await pressControl('Make my avatar, 10 tokens');

  await waitForSkinTone('Honey');
  expect(services.functions.listRequests(startAiJobCallable).at(-1)).toMatchObject({
    input: { rejectedTraits: repeatSkinColor('Ivory') },
  });
});

it('can keep the touched-up result after its Retry fails', async () => {
  const device = await openBuilder(buildAvatarSnapshot(), buildFailureSnapshot('aiFailed'));
  await enterText('Weight', '58,5');
  await pressControl('Make my avatar, 10 tokens');
  await selectTouchUpOption('Hair', 'Braids');

  await pressControl('Retry, 10 tokens');
  await pressControl('Back to the last one');
  await pressControl('Keep');

  await waitFor(() => expect(device.listRecords('aiJobs')).toEqual([]));
  expect(device.listRecords('avatars')).toMatchObject([
    { traits: { hairStyle: 'braids' }, bodyShape: { weightKg: 58.5 } },
  ]);
});

it('shows the kept touch-up after a restart', async () => {
  const device = await openBuilder(buildAvatarSnapshot());
  await pressControl('Curvy', 'radio');
  await pressControl('Make my avatar, 10 tokens');
  await pressControl('Umber', 'radio');
  await pressControl('Keep');
  await screen.findByRole('button', { name: 'Shuffle' });

  screen.unmount();
  await launchApp(device);
  await pressControl('My Page', 'tab');
  await pressControl('Edit your avatar');

  expect(await screen.findByRole('radio', { name: 'Umber' })).toBeChecked();
});
