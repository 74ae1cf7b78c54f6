import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import type { Category } from '../../../common/category';
import { renderScene } from '../../../common/scenes/renderScene';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../../common/sprite/defaultAvatar';
import { renderSprite } from '../../../common/sprite/renderSprite';
import type {
  AvatarTraits,
  Figure,
  GarmentAppearance,
  WornGarment,
} from '../../../common/sprite/schemas';
import type { ExtractedGarment } from './AiProvider';
import { createAiProvider } from './createAiProvider';
import type { PlaceReading } from './film/PlaceReading';
import type { InferenceBackend } from './InferenceBackend';

const SIGNAL = new AbortController().signal;
const PHOTO = Buffer.from('photo');
const FIGURE: Figure = {
  avatarTraits: DEFAULT_AVATAR_TRAITS,
  bodyShape: DEFAULT_BODY_SHAPE,
  pose: 'stand',
  expression: 'wink',
};
const TEE: GarmentAppearance = { silhouette: 'tee', baseColor: '#c4283c' };
const JEANS: GarmentAppearance = { silhouette: 'jeans', baseColor: '#4a7dc4' };
const BOOTS: GarmentAppearance = { silhouette: 'boot', baseColor: '#6b4430' };
const DRESS: GarmentAppearance = { silhouette: 'dress', baseColor: '#6b7038' };
const WHITE_SCENE = {
  image: { width: 192, height: 256, data: new Uint8Array(192 * 256 * 4).fill(255) },
  standingX: 44,
  isPreferred: true,
};

/** A backend method that is not in `methods` rejects. */
function createProvider(methods: Partial<InferenceBackend> = {}) {
  const rejectCall = () => Promise.reject(new Error('unexpected backend call'));
  const backend = {
    extractGarments: rejectCall,
    extractMarkedGarment: rejectCall,
    detectOutfit: rejectCall,
    describeGarments: rejectCall,
    describeFace: rejectCall,
    readPlace: rejectCall,
    ...methods,
  };
  return createAiProvider({ backend });
}

function createGarment(category: Category, appearance: GarmentAppearance, height = 0.3) {
  const box = { x: 0, y: 0, width: 0.5, height };
  const garment = { name: 'Garment', colour: 'Red', category, appearance, box, image: PHOTO };
  return garment as ExtractedGarment;
}

/** Returns the pixels of `render` at its original size. */
function shrinkRender(render: Buffer, width: number) {
  return sharp(render).resize({ width, kernel: 'nearest' }).ensureAlpha().raw().toBuffer();
}

function listVisiblePixels(data: Uint8Array) {
  return [...data].map((value, offset) => (data[offset | 3] === 0 ? 0 : value));
}

describe('cutout', () => {
  it("returns the backend's garments", async () => {
    const garments = [createGarment('top', TEE)];
    const provider = createProvider({ extractGarments: async () => garments });

    expect(await provider.cutout(PHOTO, SIGNAL)).toEqual(garments);
  });

  it('returns only the marked garment when it has a box', async () => {
    const garment = createGarment('top', TEE);
    const provider = createProvider({ extractMarkedGarment: async () => garment });

    expect(await provider.cutout(PHOTO, SIGNAL, garment.box)).toEqual([garment]);
  });

  it('rejects with noClothingFound when the backend finds no garment', async () => {
    const provider = createProvider({ extractGarments: async () => [] });

    await expect(provider.cutout(PHOTO, SIGNAL)).rejects.toMatchObject({ code: 'noClothingFound' });
  });
});

describe('avatar', () => {
  const request = { photo: PHOTO, bodyShape: DEFAULT_BODY_SHAPE, rejectedTraits: [] };

  it("draws the face's traits waving in base clothes", async () => {
    const provider = createProvider({ describeFace: async () => [DEFAULT_AVATAR_TRAITS] });

    const { spriteConfig } = await provider.avatar(request, SIGNAL);

    expect(spriteConfig).toEqual({ ...FIGURE, pose: 'wave', expression: 'smile', garments: [] });
  });

  it('never repeats a rejected picture', async () => {
    const provider = createProvider({ describeFace: async () => [DEFAULT_AVATAR_TRAITS] });
    const rejectedTraits: AvatarTraits[] = [];
    const renders = new Set();

    for (let attempt = 0; attempt < 4; attempt++) {
      const output = await provider.avatar({ ...request, rejectedTraits }, SIGNAL);
      rejectedTraits.push(...output.looks);
      renders.add(output.render.toString('base64'));
    }

    expect(renders.size).toBe(4);
  });

  it('rejects with noFaceFound when the backend finds no face', async () => {
    const provider = createProvider({ describeFace: async () => [] });

    await expect(provider.avatar(request, SIGNAL)).rejects.toMatchObject({ code: 'noFaceFound' });
  });
});

describe('dressUp', () => {
  const knownItems = {
    figure: FIGURE,
    source: { items: [{ category: 'top' as const, appearance: TEE }] },
  };
  const fromPhoto = { figure: FIGURE, source: { photo: PHOTO } };

  it('renders known items as a 768x1152 transparent PNG without a backend call', async () => {
    const { render } = await createProvider().dressUp(knownItems, SIGNAL);

    const metadata = await sharp(render).metadata();
    expect(metadata).toMatchObject({ format: 'png', width: 768, height: 1152, hasAlpha: true });
  });

  it("keeps the sprite's exact colors", async () => {
    const { render, spriteConfig } = await createProvider().dressUp(knownItems, SIGNAL);

    expect(listVisiblePixels(await shrinkRender(render, 64))).toEqual(
      listVisiblePixels(renderSprite(spriteConfig).data),
    );
  });

  it('draws an unread item in the colour that its owner chose', async () => {
    const items = [{ category: 'shoes' as const, colour: 'Red', image: PHOTO }];
    const provider = createProvider({ describeGarments: async () => [BOOTS] });

    const { spriteConfig } = await provider.dressUp({ figure: FIGURE, source: { items } }, SIGNAL);

    expect(spriteConfig.garments[0].appearance).toEqual({ ...BOOTS, baseColor: '#C4283C' });
  });

  it('describes only the items with an image and keeps the order of all', async () => {
    const describeGarments = vi.fn(async () => [BOOTS, JEANS]);
    const shoes = { category: 'shoes' as const, image: Buffer.from('shoes') };
    const bottom = { category: 'bottom' as const, image: Buffer.from('bottom') };
    const items = [shoes, { category: 'top' as const, appearance: TEE }, bottom];

    const { spriteConfig } = await createProvider({ describeGarments }).dressUp(
      { figure: FIGURE, source: { items } },
      SIGNAL,
    );

    expect(describeGarments).toHaveBeenCalledWith([shoes, bottom], SIGNAL);
    expect(spriteConfig.garments).toEqual([
      { category: 'shoes', appearance: BOOTS },
      { category: 'top', appearance: TEE },
      { category: 'bottom', appearance: JEANS },
    ]);
  });

  it("wears one of a photo's garments on each layer", async () => {
    const garments = [
      { category: 'dress' as const, appearance: DRESS },
      { category: 'bottom' as const, appearance: JEANS },
      { category: 'shoes' as const, appearance: BOOTS },
    ];
    const provider = createProvider({ detectOutfit: async () => garments });

    const { spriteConfig } = await provider.dressUp(fromPhoto, SIGNAL);

    expect(spriteConfig.garments.map(({ appearance }) => appearance)).toEqual([DRESS, BOOTS]);
  });

  it('rejects with noPersonFound when nobody is in the photo', async () => {
    const provider = createProvider({ detectOutfit: async () => null });

    await expect(provider.dressUp(fromPhoto, SIGNAL)).rejects.toMatchObject({
      code: 'noPersonFound',
    });
  });

  it('rejects with noClothingFound when the photo shows no garment', async () => {
    const provider = createProvider({ detectOutfit: async () => [] });

    await expect(provider.dressUp(fromPhoto, SIGNAL)).rejects.toMatchObject({
      code: 'noClothingFound',
    });
  });
});

describe('film', () => {
  const request = { photo: PHOTO, figure: FIGURE, items: [], timeOfDay: 'night' as const };
  const colors = { accent: '#cc2222' };

  function createFilmProvider(
    ownScene: PlaceReading['ownScene'],
    garments: WornGarment[] | null = null,
  ) {
    return createProvider({
      readPlace: async () => ({ sceneNames: ['beach', 'bar'], colors, ownScene }),
      detectOutfit: async () => garments,
    });
  }

  it('is an opaque 960x1280 PNG', async () => {
    const { render } = await createFilmProvider(WHITE_SCENE).film(request, SIGNAL);

    expect(await sharp(render).metadata()).toMatchObject({ width: 960, height: 1280 });
    expect((await sharp(render).stats()).isOpaque).toBe(true);
  });

  it("draws the whole sprite where the person stood in the photo's own scene", async () => {
    const { render, spriteConfig } = await createFilmProvider(WHITE_SCENE).film(request, SIGNAL);

    const sprite = renderSprite(spriteConfig).data;
    const spriteArea = await sharp(render)
      .extract({ left: 12 * 10, top: 24 * 10, width: 64 * 10, height: 96 * 10 })
      .toBuffer();
    const isOpaque = (_: number, offset: number) => sprite[offset | 3] === 255;
    expect([...(await shrinkRender(spriteArea, 64))].filter(isOpaque)).toEqual(
      [...sprite].filter(isOpaque),
    );
  });

  it('draws a contact shadow below the soles', async () => {
    const { render } = await createFilmProvider(WHITE_SCENE).film(request, SIGNAL);

    const offset = (122 * 96 + 44) * 4;
    const pixels = await shrinkRender(render, 96);
    expect([...pixels.subarray(offset, offset + 3)]).toEqual([216, 211, 220]);
  });

  it("renders the nearest drawn scene, in the photo's colors and light, unless its own is preferred", async () => {
    const provider = createFilmProvider({ ...WHITE_SCENE, isPreferred: false });

    const { render, place } = await provider.film(request, SIGNAL);

    const getTopRows = (pixels: Uint8Array) => [...pixels.subarray(0, 50 * 120 * 4)];
    expect(getTopRows(await shrinkRender(render, 120))).toEqual(
      getTopRows(renderScene({ name: 'beach', timeOfDay: 'night', colors }).data),
    );
    expect(place).toMatchObject({ preselectedScene: 'beach', ownScene: { standingX: 44 } });
  });

  it('wears the clothes of the photo when items is null', async () => {
    const provider = createFilmProvider(WHITE_SCENE, [createGarment('top', TEE)]);

    const { spriteConfig } = await provider.film({ ...request, items: null }, SIGNAL);

    expect(spriteConfig.garments).toMatchObject([{ category: 'top', appearance: TEE }]);
  });

  it('is still made when the photo shows no clothes', async () => {
    const provider = createFilmProvider({ refusal: 'tooClose' });

    const { spriteConfig } = await provider.film({ ...request, items: null }, SIGNAL);

    expect(spriteConfig.garments).toEqual([]);
  });
});
