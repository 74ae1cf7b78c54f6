import { buildItem } from '../../tests/support/app/builders';
import { applyPixelLook, changeSilhouette, getPixelLook } from './pixelLook';

describe('a pixel look', () => {
  it('starts from the default silhouette and the named colour without an appearance', () => {
    const item = buildItem({ appearance: null, category: 'outer', colour: 'Navy' });

    expect(getPixelLook(item).appearance).toEqual({ silhouette: 'jacket', baseColor: '#26325C' });
  });

  it('starts grey without a named colour', () => {
    const item = buildItem({ appearance: null, colour: null });

    expect(getPixelLook(item).appearance.baseColor).toBe('#8B8F98');
  });

  it('drops the lengths of the previous silhouette', () => {
    const shirt = { silhouette: 'shirt', baseColor: '#ffffff', sleeveLength: 'long' } as const;

    expect(changeSilhouette(shirt, 'sleevelessTop', shirt)).toEqual({
      silhouette: 'sleevelessTop',
      baseColor: '#ffffff',
    });
  });

  it('gives its colour to the item and its suggested name', () => {
    const appearance = { silhouette: 'hoodie', baseColor: '#C4283C' } as const;

    const item = applyPixelLook(buildItem(), { appearance, hiddenPattern: undefined });

    expect(item).toMatchObject({ colour: 'Red', name: 'Red hoodie' });
  });

  it('leaves the colour and a typed name when only the shape changes', () => {
    const appearance = { silhouette: 'hoodie', baseColor: '#f0c636' } as const;
    const namedItem = buildItem({ name: 'Sunny', colour: 'Orange' });

    const item = applyPixelLook(namedItem, { appearance, hiddenPattern: undefined });

    expect(item).toMatchObject({ colour: 'Orange', name: 'Sunny' });
  });
});
