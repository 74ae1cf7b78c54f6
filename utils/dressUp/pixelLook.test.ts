import { buildItem } from '../../tests/support/app/builders';
import { changeSilhouette, getPixelLook, togglePattern } from './pixelLook';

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

  it('restores a pattern that was switched off', () => {
    const pattern = { kind: 'stripes' as const, colors: ['#000000'] };
    const item = buildItem({ hiddenPattern: pattern });

    expect(togglePattern(getPixelLook(item)).appearance.pattern).toEqual(pattern);
  });
});
