import { expect, it } from 'vitest';
import { mergeAppearances } from './mergeAppearances';

it("makes a dress with the top's fabric and sleeves and the bottom's hem", () => {
  const appearance = mergeAppearances([
    {
      category: 'bottom',
      appearance: { silhouette: 'skirt', baseColor: '#222222', hemLength: 'midi' },
    },
    { category: 'top', appearance: { silhouette: 'sweater', baseColor: '#111111' } },
  ]);

  expect(appearance).toEqual({
    silhouette: 'dress',
    baseColor: '#111111',
    sleeveLength: 'long',
    hemLength: 'midi',
  });
});

it("uses the largest part's appearance for other categories", () => {
  const appearance = mergeAppearances([
    { category: 'shoes', appearance: { silhouette: 'boot', baseColor: '#111111' } },
    { category: 'bag', appearance: { silhouette: 'tote', baseColor: '#222222' } },
  ]);

  expect(appearance).toEqual({ silhouette: 'boot', baseColor: '#111111' });
});
