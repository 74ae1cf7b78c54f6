import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { AiJobInput } from '../../../common/aiJobs';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../../../common/sprite/defaultAvatar';
import type { Figure } from '../../../common/sprite/schemas';
import type { AiProvider, ExtractedGarment } from '../../../functions/src/ai/AiProvider';
import { FILM_PLACE } from '../filmPlace';

function createPng(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer();
}

export const PHOTO = (await createPng(32, 32, 'grey')).toString('base64');

export const FIGURE: Figure = {
  avatarTraits: DEFAULT_AVATAR_TRAITS,
  bodyShape: DEFAULT_BODY_SHAPE,
  pose: 'peace',
  expression: 'wink',
};

export const CUTOUT_INPUT: AiJobInput = { kind: 'cutout', photo: PHOTO };
export const DRESS_UP_INPUT: AiJobInput = {
  kind: 'dressUp',
  figure: FIGURE,
  source: { items: [] },
};
export const AVATAR_INPUT: AiJobInput = {
  kind: 'avatar',
  photo: PHOTO,
  bodyShape: DEFAULT_BODY_SHAPE,
  rejectedTraits: [],
};

export function createJobId(uid: string) {
  return { uid, jobId: randomUUID() };
}

export async function createGarment({
  width = 16,
  height = 16,
  color = 'red',
  box = { x: 0, y: 0, width: 0.5, height: 0.5 },
} = {}): Promise<ExtractedGarment> {
  return {
    name: `${color} tee`,
    category: 'top',
    colour: 'Red',
    box,
    rotationDegrees: 0,
    appearance: { silhouette: 'tee', baseColor: '#c4283c' },
    image: await createPng(width, height, color),
  };
}

/** Creates a provider that awaits `beforeResult`, then finds three garments or renders "render". */
export function createStubProvider(onBeforeResult: () => unknown = () => undefined): AiProvider {
  async function generateRender() {
    await onBeforeResult();
    return { render: Buffer.from('render'), spriteConfig: { ...FIGURE, garments: [] } };
  }
  return {
    async cutout(_photo, _signal, markedBox) {
      await onBeforeResult();
      if (markedBox) return [await createGarment({ color: 'yellow', box: markedBox })];
      return Promise.all(['red', 'green', 'blue'].map((color) => createGarment({ color })));
    },
    avatar: async () => ({ ...(await generateRender()), looks: [FIGURE.avatarTraits] }),
    dressUp: generateRender,
    film: async () => ({ ...(await generateRender()), place: FILM_PLACE }),
  };
}
