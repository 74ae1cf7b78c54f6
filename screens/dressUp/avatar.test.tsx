import { act, screen, waitFor } from '@testing-library/react-native';
import type { AiJobSnapshot } from '../../common/aiJobs';
import { startAiJobCallable } from '../../common/callables/aiJobs';
import { DEFAULT_AVATAR_TRAITS } from '../../common/sprite/defaultAvatar';
import type { HairStyle } from '../../common/sprite/schemas';
import {
  buildAvatar,
  buildFailureSnapshot,
  buildItem,
  buildResultSnapshot,
  encodeBase64,
  SPRITE_CONFIG,
} from '../../tests/support/app/builders';
import { enterText, pressControl, renderApp } from '../../tests/support/app/renderApp';
import { stubTransparentPick } from '../../tests/support/app/stubTransparentPick';

function buildAvatarSnapshot(hairStyle: HairStyle) {
  return buildResultSnapshot({
    kind: 'avatar',
    render: encodeBase64('render'),
    spriteConfig: { ...SPRITE_CONFIG, avatarTraits: { ...DEFAULT_AVATAR_TRAITS, hairStyle } },
  });
}

/** The server replies with `snapshots`, in order. */
async function openEmptyBuilder(...snapshots: AiJobSnapshot[]) {
  const device = await renderApp({
    account: { planTier: 'pro', planRenewsAt: Number.MAX_SAFE_INTEGER },
  });
  device.services.functions.handle(startAiJobCallable, () => snapshots.shift()!);
  await pressControl('Dress-Up', 'tab');
  await pressControl('Make it you');
  return device;
}

async function pickFacePhoto() {
  await pressControl('Pick from photos');
  await screen.findByRole('button', { name: 'Retake the selfie' });
}

async function openBuilder(...snapshots: AiJobSnapshot[]) {
  const device = await openEmptyBuilder(...snapshots);
  await pickFacePhoto();
  return device;
}

const waitForHairStyle = (name: string) => screen.findByRole('radio', { name, checked: true });

describe('the Avatar Builder', () => {
  it('names the range of a height outside it and starts no job', async () => {
    const { services } = await openBuilder();

    await enterText('Height', '250');
    await pressControl('Make my avatar, 10 tokens');

    expect(await screen.findByText('Enter a height from 100 to 220 cm.')).toBeOnTheScreen();
    expect(services.functions.listRequests(startAiJobCallable)).toEqual([]);
  });

  it('starts no job with the previous photo while a new one is decoded', async () => {
    const { services } = await openBuilder();
    services.imageProcessor.resizeImage.mockReturnValue(new Promise(() => undefined));

    await pressControl('Pick from photos');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Make my avatar, 10 tokens' })).toBeDisabled(),
    );
  });

  it('asks before it drops a typed value', async () => {
    await openEmptyBuilder();
    await enterText('Weight', '71');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('71');
  });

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
    const device = await openBuilder(
      ...(['bun', 'afro', 'locs'] as const).map(buildAvatarSnapshot),
    );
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
});

describe('free corrections', () => {
  it('saves a touch-up offline and without a plan', async () => {
    const device = await renderApp({ avatars: [buildAvatar()] });
    await pressControl('My Page', 'tab');
    act(() => device.services.connectivity.setOnline(false));
    await pressControl('Edit your avatar');

    await pressControl('Beard', 'radio');
    await pressControl('Save');

    await screen.findByText('Avatar saved');
    expect(device.listRecords('avatars')).toMatchObject([{ traits: { facialHair: 'beard' } }]);
  });

  it('saves a Pixel look with its pattern set aside', async () => {
    const pattern = { kind: 'stripes' as const, colors: ['#000000'], rows: ['0', '1'] };
    const item = buildItem({ appearance: { silhouette: 'tee', baseColor: '#ffffff', pattern } });
    const device = await renderApp({ items: [item] });
    await pressControl(/^Yellow tee/);
    await pressControl(/^Pixel look/);

    await pressControl('Hoodie', 'radio');
    await pressControl('Show the pattern', 'switch');
    await pressControl('Save');

    await screen.findByText('Saved for your next outfits');
    expect(device.listRecords('items')).toEqual([
      {
        ...item,
        appearance: { silhouette: 'hoodie', baseColor: '#ffffff' },
        hiddenPattern: pattern,
      },
    ]);
  });
});
