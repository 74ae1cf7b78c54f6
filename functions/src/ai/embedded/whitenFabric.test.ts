import { expect, it } from 'vitest';
import { applyGains, measureWhiteGains } from './whitenFabric';

function createFabric(color: number[]) {
  return {
    width: 20,
    height: 20,
    data: Uint8Array.from({ length: 1600 }, (_, offset) => [...color, 255][offset % 4]),
  };
}

it('makes dim white fabric under warm light white', () => {
  const fabric = createFabric([190, 180, 165]);

  const { data } = applyGains(fabric, measureWhiteGains(fabric)!);

  expect([...data.subarray(0, 4)]).toEqual([238, 238, 238, 255]);
});

it('does not darken fabric that is already white', () => {
  expect(measureWhiteGains(createFabric([250, 250, 250]))).toEqual([1, 1, 1]);
});

it.each([
  ['dark', [90, 90, 90]],
  ['mint', [155, 178, 168]],
  ['pink', [230, 160, 175]],
])('leaves %s fabric alone', (_description, color) => {
  expect(measureWhiteGains(createFabric(color))).toBeUndefined();
});
