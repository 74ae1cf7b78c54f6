import type { GarmentAppearance } from '../../common/sprite/schemas';
import { buildItem } from '../../tests/support/app/builders';
import { TEE } from '../../tests/support/app/fakeCutoutServer';
import { findLikelyDuplicate } from './findLikelyDuplicate';

const STRIPED_TEE: GarmentAppearance = {
  silhouette: 'tee',
  baseColor: '#f4f4f0',
  pattern: { kind: 'stripes', colors: ['#26325c'] },
};

it.each<[string, Partial<GarmentAppearance>, boolean]>([
  ['in dimmer light', { baseColor: '#e6e4de' }, true],
  ['of another color', { baseColor: '#f2c94c' }, false],
  ['without stripes', { pattern: undefined }, false],
  ['with red stripes', { pattern: { kind: 'stripes', colors: ['#c62f35'] } }, false],
])('compares a navy-striped tee with one %s', (_, changes, isDuplicate) => {
  const item = buildItem({ appearance: { ...STRIPED_TEE, ...changes } });

  const duplicate = findLikelyDuplicate({ ...TEE, appearance: STRIPED_TEE }, [item]);

  expect(duplicate).toBe(isDuplicate ? item : null);
});
