import { act, screen, waitFor } from '@testing-library/react-native';
import type { AiJobSnapshot } from '../common/aiJobs';
import { startAiJobCallable } from '../common/callables/aiJobs';
import { DEFAULT_AVATAR_TRAITS } from '../common/sprite/defaultAvatar';
import type { HairStyle } from '../common/sprite/schemas';
import {
  buildAvatar,
  buildFailureSnapshot,
  buildItem,
  buildResultSnapshot,
  encodeBase64,
  SPRITE_CONFIG,
} from '../tests/support/app/builders';
import { enterText, press, renderApp } from '../tests/support/app/renderApp';
import { stubTransparentPick } from '../tests/support/app/stubTransparentPick';

function buildAvatarSnapshot(hairStyle: HairStyle) {
  return buildResultSnapshot({
    kind: 'avatar',
    render: encodeBase64('render'),
    spriteConfig: { ...SPRITE_CONFIG, avatarTraits: { ...DEFAULT_AVATAR_TRAITS, hairStyle } },
  });
}

/** The server replies with `snapshots`, in order. */
async function openEmptyBuilder(...snapshots: AiJobSnapshot[]) {
  const phone = await renderApp({
    account: { planTier: 'pro', planRenewsAt: Number.MAX_SAFE_INTEGER },
  });
  phone.services.functions.handle(startAiJobCallable, () => snapshots.shift()!);
  await press('Dress-Up', 'tab');
  await press('Make it you');
  return phone;
}

async function pickFacePhoto() {
  await press('Pick from photos');
  await screen.findByRole('button', { name: 'Retake the selfie' });
}

async function openBuilder(...snapshots: AiJobSnapshot[]) {
  const phone = await openEmptyBuilder(...snapshots);
  await pickFacePhoto();
  return phone;
}

const waitForHairStyle = (name: string) => screen.findByRole('radio', { name, checked: true });

describe('the Avatar Builder', () => {
  it('names the range of a height outside it and starts no job', async () => {
    const { services } = await openBuilder();

    await enterText('Height', '250');
    await press('Make my avatar, 10 tokens');

    expect(await screen.findByText('Enter a height from 100 to 220 cm.')).toBeOnTheScreen();
    expect(services.functions.listRequests(startAiJobCallable)).toEqual([]);
  });

  it('starts no job with the previous photo while a new one is decoded', async () => {
    const { services } = await openBuilder();
    services.imageProcessor.resizeImage.mockReturnValue(new Promise(() => undefined));

    await press('Pick from photos');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Make my avatar, 10 tokens' })).toBeDisabled(),
    );
  });

  it('asks before it drops a typed value', async () => {
    await openEmptyBuilder();
    await enterText('Weight', '71');

    await press('Back');
    await press('Keep editing');

    expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('71');
  });

  it('returns to the tabs after Keep without asking', async () => {
    await openBuilder(buildAvatarSnapshot('bun'));
    await press('Make my avatar, 10 tokens');

    await press('Keep');

    expect(await screen.findByRole('button', { name: 'Shuffle' })).toBeOnTheScreen();
  });

  it('keeps a transparent face photo as a PNG', async () => {
    const phone = await openEmptyBuilder(buildAvatarSnapshot('bun'));
    await stubTransparentPick(phone);
    await pickFacePhoto();
    await press('Make my avatar, 10 tokens');

    await press('Keep');

    await waitFor(() => expect(phone.listRecords('aiJobs')).toEqual([]));
    expect(phone.listRecords('avatars')[0].facePhotoPath).toMatch(/^avatars\/.+\.png$/);
  });

  it('sends every declined result with a Retry and stores only the newest', async () => {
    const phone = await openBuilder(...(['bun', 'afro', 'locs'] as const).map(buildAvatarSnapshot));
    await press('Make my avatar, 10 tokens');

    await press('Retry, 10 tokens');
    await waitForHairStyle('Afro');
    await press('Retry, 10 tokens');
    await waitForHairStyle('Locs');

    expect(phone.services.functions.listRequests(startAiJobCallable).at(-1)).toMatchObject({
      input: { rejectedTraits: [{ hairStyle: 'bun' }, { hairStyle: 'afro' }] },
    });
    await waitFor(() => expect(phone.listRecords('aiJobs')).toHaveLength(1));
  });

  it('declines a discarded result in the next job', async () => {
    const { services } = await openBuilder(buildAvatarSnapshot('bun'), buildAvatarSnapshot('afro'));
    await press('Make my avatar, 10 tokens');
    await waitForHairStyle('Bun');
    await press('Back');
    await press('Discard avatar');

    await press('Make my avatar, 10 tokens');

    await waitForHairStyle('Afro');
    expect(services.functions.listRequests(startAiJobCallable).at(-1)).toMatchObject({
      input: { rejectedTraits: [{ hairStyle: 'bun' }] },
    });
  });

  it('can keep the touched-up result after its Retry fails', async () => {
    const phone = await openBuilder(buildAvatarSnapshot('bun'), buildFailureSnapshot('aiFailed'));
    await enterText('Weight', '58,5');
    await press('Make my avatar, 10 tokens');
    await press('Braids', 'radio');

    await press('Retry, 10 tokens');
    await press('Back to the last one');
    await press('Keep');

    await waitFor(() => expect(phone.listRecords('aiJobs')).toEqual([]));
    expect(phone.listRecords('avatars')).toMatchObject([
      { traits: { hairStyle: 'braids' }, bodyShape: { weightKg: 58.5 } },
    ]);
  });
});

describe('free corrections', () => {
  it('saves a touch-up offline and without a plan', async () => {
    const phone = await renderApp({ avatars: [buildAvatar()] });
    await press('My Page', 'tab');
    act(() => phone.services.connectivity.setOnline(false));
    await press('Edit your avatar');

    await press('Beard', 'radio');
    await press('Save');

    await screen.findByText('Avatar saved');
    expect(phone.listRecords('avatars')).toMatchObject([{ traits: { facialHair: 'beard' } }]);
  });

  it('saves a Pixel look with its pattern set aside', async () => {
    const pattern = { kind: 'stripes' as const, colors: ['#000000'], rows: ['0', '1'] };
    const item = buildItem({ appearance: { silhouette: 'tee', baseColor: '#ffffff', pattern } });
    const phone = await renderApp({ items: [item] });
    await press(/^Yellow tee/);
    await press(/^Pixel look/);

    await press('Hoodie', 'radio');
    await press('Show the pattern', 'switch');
    await press('Save');

    await screen.findByText('Saved for your next outfits');
    expect(phone.listRecords('items')).toEqual([
      {
        ...item,
        appearance: { silhouette: 'hoodie', baseColor: '#ffffff' },
        hiddenPattern: pattern,
      },
    ]);
  });
});
