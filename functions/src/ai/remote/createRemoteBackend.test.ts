import sharp from 'sharp';
import { assert, describe, expect, it } from 'vitest';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../../../common/sprite/defaultAvatar';
import { FACE_TRAITS } from '../../../../tests/support/aiService/defaultReplies';
import {
  createCompletionReply,
  createImageReply,
} from '../../../../tests/support/aiService/replies';
import {
  MODELS_DIRECTORY,
  readDemoPhoto,
  startRemoteProvider,
} from '../../../../tests/support/aiService/startRemoteProvider';
import { segmentPeople } from '../film/segmentPeople';
import { createVisionModels } from '../models/visionModels';

const SIGNAL = new AbortController().signal;

describe('detectOutfit', () => {
  it('finds no outfit in a photo without a person', async () => {
    const { backend, server } = await startRemoteProvider();
    const reply = createCompletionReply({ hasPerson: false, garments: [] });
    server.enqueueReplies('chat/completions', reply);

    const outfit = backend.detectOutfit(await readDemoPhoto('one-garment.jpg'), SIGNAL);

    await expect(outfit).resolves.toBeNull();
  });

  it('dresses the avatar from a photo without an image edit', async () => {
    const { aiProvider, server } = await startRemoteProvider();
    const figure = {
      avatarTraits: DEFAULT_AVATAR_TRAITS,
      bodyShape: DEFAULT_BODY_SHAPE,
      pose: 'stand',
      expression: 'smile',
    } as const;
    const source = { photo: await readDemoPhoto('full-body.jpg') };

    const { spriteConfig } = await aiProvider.dressUp({ figure, source }, SIGNAL);

    expect(spriteConfig.garments).toMatchObject([{ appearance: { silhouette: 'tee' } }]);
    expect(server.requests.map(({ endpoint }) => endpoint)).toEqual(['chat/completions']);
  });
});

describe('describeGarments', () => {
  async function createGarments() {
    const image = await readDemoPhoto('one-garment.jpg');
    return [
      { category: 'top' as const, image },
      { category: 'shoes' as const, image },
    ];
  }

  it("returns one appearance per image, with a silhouette of the image's category", async () => {
    const { backend } = await startRemoteProvider();

    const appearances = await backend.describeGarments(await createGarments(), SIGNAL);

    expect(appearances.map(({ silhouette }) => silhouette)).toEqual(['tee', 'sneaker']);
  });

  it('rejects a reply with fewer appearances than images', async () => {
    const { backend, server } = await startRemoteProvider();
    server.enqueueReplies('chat/completions', createCompletionReply({ appearances: [] }));

    await expect(backend.describeGarments(await createGarments(), SIGNAL)).rejects.toMatchObject({
      code: 'aiFailed',
      message: 'appearances has 0 entries, expected 2',
    });
  });
});

describe('describeFace', () => {
  it("returns the service's traits without its nulls", async () => {
    const { backend } = await startRemoteProvider();

    const looks = await backend.describeFace(await readDemoPhoto('face.jpg'), SIGNAL);

    expect(looks).toStrictEqual([FACE_TRAITS]);
  });

  it('returns no look when the service finds no face', async () => {
    const { backend, server } = await startRemoteProvider();
    server.enqueueReplies('chat/completions', createCompletionReply({ traits: null }));

    expect(await backend.describeFace(await readDemoPhoto('no-garment.jpg'), SIGNAL)).toEqual([]);
  });

  it('names an invalid trait without quoting its value', async () => {
    const { backend, server } = await startRemoteProvider();
    const traits = { ...FACE_TRAITS, skinColor: 'olive' };
    server.enqueueReplies('chat/completions', createCompletionReply({ traits }));

    await expect(backend.describeFace(await readDemoPhoto('face.jpg'), SIGNAL)).rejects.toThrow(
      'reply face_traits has the error invalid_format at "traits.skinColor"',
    );
  });

  it('sends the same request for any body shape', async () => {
    const { aiProvider, server } = await startRemoteProvider();
    const request = { photo: await readDemoPhoto('face.jpg'), rejectedTraits: [] };
    const otherBodyShape = { heightCm: 201, weightKg: 133, bodyType: 'curvy' as const };

    await aiProvider.avatar({ ...request, bodyShape: DEFAULT_BODY_SHAPE }, SIGNAL);
    await aiProvider.avatar({ ...request, bodyShape: otherBodyShape }, SIGNAL);

    expect(server.requests).toHaveLength(2);
    expect(JSON.stringify(server.requests[0])).toBe(JSON.stringify(server.requests[1]));
  });
});

describe('readPlace', () => {
  const models = createVisionModels({ modelsDirectory: MODELS_DIRECTORY });

  async function containsFace(image: Buffer) {
    return (await segmentPeople(models, image)).faceMask.includes(255);
  }

  it("snaps the service's picture to 192x256 pixels of at most 72 colors", async () => {
    const { backend } = await startRemoteProvider();

    const { ownScene: scene } = await backend.readPlace(
      await readDemoPhoto('no-garment.jpg'),
      SIGNAL,
    );

    assert('image' in scene);
    expect([scene.image.width, scene.image.height]).toEqual([192, 256]);
    expect(new Set(new Uint32Array(scene.image.data.buffer)).size).toBeLessThanOrEqual(72);
  });

  it('removes the person before it sends the scene', async () => {
    const { backend, server } = await startRemoteProvider();
    const photo = await readDemoPhoto('full-body.jpg');
    server.enqueueReplies('images/edits', createImageReply(await readDemoPhoto('face.jpg')));

    await backend.readPlace(photo, SIGNAL);

    const [sentImage] = server.requests[0].images;
    expect(await containsFace(await sharp(photo).resize(192, 256).toBuffer())).toBe(true);
    expect(await containsFace(sentImage)).toBe(false);
  });

  it('sends nothing for a close-up', async () => {
    const { backend, server } = await startRemoteProvider();

    const { ownScene } = await backend.readPlace(await readDemoPhoto('face.jpg'), SIGNAL);

    expect(ownScene).toEqual({ refusal: 'tooClose' });
    expect(server.requests).toEqual([]);
  });

  it('withholds the scene when the service answers with a face', async () => {
    const { backend, server } = await startRemoteProvider();
    server.enqueueReplies('images/edits', createImageReply(await readDemoPhoto('face.jpg')));

    const { ownScene } = await backend.readPlace(await readDemoPhoto('no-garment.jpg'), SIGNAL);

    expect(ownScene).toEqual({ refusal: 'possibleFace' });
  });
});
