import { buildItem } from '../../tests/support/app/builders';
import { applyItemChanges } from './applyItemChanges';

const STRIPED_TEE = buildItem({
  name: 'Navy striped tee',
  colour: 'Navy',
  appearance: {
    silhouette: 'tee',
    baseColor: '#f5f5f5',
    pattern: { kind: 'stripes', colors: ['#273259'], texture: 'stripes' },
  },
});

it('draws and names an item in its new colour', () => {
  expect(applyItemChanges(buildItem(), { colour: 'Red' })).toMatchObject({
    name: 'Red tee',
    appearance: { baseColor: '#C4283C' },
  });
});

it('keeps a name that the user typed', () => {
  expect(applyItemChanges(buildItem({ name: 'Sunny' }), { colour: 'Red' }).name).toBe('Sunny');
});

it('renames an item that was added without AI', () => {
  const item = buildItem({ name: 'Yellow top', appearance: null });

  expect(applyItemChanges(item, { category: 'dress' }).name).toBe('Yellow dress');
});

it('recolours the stripes when they gave the item its colour', () => {
  expect(applyItemChanges(STRIPED_TEE, { colour: 'Red' }).appearance).toMatchObject({
    baseColor: '#f5f5f5',
    pattern: { colors: ['#C4283C'] },
  });
});

it('draws the second colour where the first is not', () => {
  expect(applyItemChanges(STRIPED_TEE, { secondColor: 'Pink' }).appearance).toMatchObject({
    baseColor: '#F0A0B8',
    pattern: { colors: ['#273259'] },
  });
});

it("leaves the photo's colours when the second colour only names one of them", () => {
  const { appearance } = applyItemChanges(STRIPED_TEE, { secondColor: 'White' });

  expect(appearance).toEqual(STRIPED_TEE.appearance);
});

it('takes the trim of a plain item away with its second colour', () => {
  const trimmedItem = applyItemChanges(buildItem(), { secondColor: 'Red' });

  const plainItem = applyItemChanges(trimmedItem, { secondColor: null });

  expect(trimmedItem.appearance?.pattern?.colors).toEqual(['#C4283C']);
  expect(plainItem).toEqual({ ...buildItem(), secondColor: null });
});
