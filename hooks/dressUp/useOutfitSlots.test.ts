import { act, renderHook } from '@testing-library/react-native';
import { createElement, type PropsWithChildren } from 'react';
import { createItemStore } from '../../stores/recordStores';
import { buildItem } from '../../tests/support/app/builders';
import { createTestDevice } from '../../tests/support/app/createTestDevice';
import { SessionContext } from '../useSession';
import { useOutfitSlots } from './useOutfitSlots';

const tee = buildItem({ id: 'tee' });
const jeans = buildItem({ id: 'jeans', category: 'bottom' });
const dress = buildItem({ id: 'dress', category: 'dress' });
const shirt = buildItem({ id: 'shirt' });
const accessories = (['cap', 'scarf', 'sunglasses', 'beret'] as const).map((silhouette) =>
  buildItem({
    id: silhouette,
    category: 'accessory',
    appearance: { silhouette, baseColor: '#222222' },
  }),
);

/** Renders the slots with the tee and the jeans in them. */
async function renderSlots() {
  const session = createTestDevice({
    items: [tee, jeans, dress, shirt, ...accessories],
  }).startSession();
  const itemStore = session.getStore(createItemStore);
  const wrapper = ({ children }: PropsWithChildren) =>
    createElement(SessionContext, { value: session }, children);
  const { result } = renderHook(useOutfitSlots, { wrapper });
  await act(() => itemStore.readRecords());
  act(() => result.current.wearItems([tee, jeans]));
  return { slots: result, itemStore };
}

describe('useOutfitSlots', () => {
  it('replaces the top and the bottom with a dress', async () => {
    const { slots } = await renderSlots();

    act(() => slots.current.wearItem(dress));

    expect(slots.current.itemIds).toEqual(['dress']);
  });

  it('replaces a dress with a bottom', async () => {
    const { slots } = await renderSlots();
    act(() => slots.current.wearItem(dress));

    act(() => slots.current.wearItem(jeans));

    expect(slots.current.itemIds).toEqual(['jeans']);
  });

  it('replaces a top with another top', async () => {
    const { slots } = await renderSlots();

    act(() => slots.current.wearItem(shirt));

    expect(slots.current.itemIds).toEqual(['shirt', 'jeans']);
  });

  it('keeps an undershirt that was put on before the top', async () => {
    const { slots } = await renderSlots();
    act(() => slots.current.removeItems([tee]));
    act(() => slots.current.wearItem(shirt, { isUndershirt: true }));

    act(() => slots.current.wearItem(tee));

    expect(slots.current.itemIds).toEqual(['shirt', 'tee', 'jeans']);
  });

  it('wears a hat, glasses and a scarf together, but one hat only', async () => {
    const { slots } = await renderSlots();

    act(() => slots.current.wearItems(accessories));

    expect(slots.current.itemIds).toEqual(['beret', 'sunglasses', 'scarf']);
  });

  it('empties the slot of a deleted item', async () => {
    const { slots, itemStore } = await renderSlots();

    await act(() => itemStore.deleteRecord('tee'));

    expect(slots.current.itemIds).toEqual(['jeans']);
  });

  it('empties the slot of an archived item', async () => {
    const { slots, itemStore } = await renderSlots();

    await act(() => itemStore.updateRecord('tee', { isArchived: true }));

    expect(slots.current.itemIds).toEqual(['jeans']);
  });

  it('moves an item whose category changes', async () => {
    const { slots, itemStore } = await renderSlots();

    await act(() => itemStore.updateRecord('tee', { category: 'outer' }));

    expect(Object.keys(slots.current.itemsBySlot).sort()).toEqual(['bottom', 'outer']);
  });

  it('keeps a lock when the other slots change', async () => {
    const { slots } = await renderSlots();
    act(() => slots.current.toggleLock(tee));

    act(() => slots.current.removeItems([jeans]));

    expect(slots.current.lockedItems).toEqual([tee]);
  });
});
