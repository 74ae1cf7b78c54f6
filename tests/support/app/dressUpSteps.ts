import { startAiJobCallable } from '../../../common/callables/aiJobs';
import { buildItem, buildResultSnapshot, encodeBase64, SPRITE_CONFIG } from './builders';
import type { TestDevice } from './createTestDevice';
import { pressControl, renderApp } from './renderApp';

export const DRESS_UP_ITEMS = [
  buildItem({ id: 'tee' }),
  buildItem({ id: 'old', name: 'Old tee', isArchived: true }),
  buildItem({ id: 'jeans', name: 'Blue jeans', category: 'bottom' }),
];

export function stubDressUpResult({ services }: TestDevice, spriteConfig = SPRITE_CONFIG) {
  services.functions.setHandler(startAiJobCallable, () =>
    buildResultSnapshot({ kind: 'dressUp', render: encodeBase64('render'), spriteConfig }),
  );
}

export async function openDressUp(closetItems = DRESS_UP_ITEMS, spriteConfig = SPRITE_CONFIG) {
  const device = await renderApp({ items: closetItems });
  stubDressUpResult(device, spriteConfig);
  await pressControl('Dress-Up', 'tab');
  return device;
}
