import type { AiJobInput, ItemInput } from '../../common/aiJobs';
import type { AiJobContext } from '../../types/aiJobRecords';
import type { Item } from '../../types/records';
import { createItemStore } from '../recordStores';
import type { UserSession } from '../UserSession';

/** The closet items whose looks the job sends. */
export function getSentItemIds(context: AiJobContext): string[] {
  if (context.kind === 'dressUp') return context.itemIds;
  return context.kind === 'film' && !context.garments ? context.wornOutfit.itemIds : [];
}

async function buildItemInput(session: UserSession, item: Item): Promise<ItemInput> {
  const { category, colour, appearance } = item;
  return appearance
    ? { category, appearance }
    : { category, colour, image: await session.files.readBase64(item.thumbnailPath) };
}

async function buildItemInputs(session: UserSession, itemIds: string[]): Promise<ItemInput[]> {
  const items = await session.getStore(createItemStore).readRecords();
  const wornItems = itemIds.flatMap((id) => items.filter((item) => item.id === id));
  return Promise.all(wornItems.map((item) => buildItemInput(session, item)));
}

/** `photo` is base64. Only a Dress-Up from items has none. */
export async function buildJobInput(
  session: UserSession,
  context: AiJobContext,
  photo: string | null,
): Promise<AiJobInput> {
  if (context.kind === 'dressUp') {
    const source = photo ? { photo } : { items: await buildItemInputs(session, context.itemIds) };
    return { kind: 'dressUp', figure: context.figure, source };
  }
  if (!photo) throw new Error(`A job of kind ${context.kind} needs a photo`);
  switch (context.kind) {
    case 'cutout':
      return { kind: 'cutout', photo, box: context.box };
    case 'avatar':
      return { ...context, photo };
    case 'film': {
      const { figure, garments, wornOutfit, timeOfDay = 'day' } = context;
      const items = context.isOutfitFromPhoto
        ? null
        : (garments ?? (await buildItemInputs(session, wornOutfit.itemIds)));
      return { kind: 'film', photo, figure, items, timeOfDay };
    }
  }
}
