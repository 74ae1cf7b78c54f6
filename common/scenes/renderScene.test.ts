import { describe, expect, it } from 'vitest';
import { parseOklch } from './oklch';
import { renderScene } from './renderScene';
import { getTimeOfDay, SCENE_NAMES, SCENE_WIDTH, type SceneConfig } from './sceneConfig';

const BEDROOM_WALL = { x: 30, y: 50 };
const BEACH_SKY = { x: 60, y: 2 };

function readColor(config: SceneConfig, { x, y }: { x: number; y: number }) {
  const offset = (y * SCENE_WIDTH + x) * 4;
  const bytes = renderScene(config).data.subarray(offset, offset + 3);
  return parseOklch(`#${Buffer.from(bytes).toString('hex')}`);
}

describe('renderScene', () => {
  it.each(SCENE_NAMES)('renders %s opaque at 120×160, even in black and white', (name) => {
    const colors = { wall: '#000000', floor: '#ffffff', accent: '#000000', fabric: '#ffffff' };

    const { data } = renderScene({ name, timeOfDay: 'night', colors });

    expect(data.filter((value, index) => index % 4 === 3 && value === 255)).toHaveLength(19_200);
  });

  it('gives the wall the hue of the measured wall', () => {
    const colors = { wall: '#3a8f8a' };

    const { h } = readColor({ name: 'bedroom', timeOfDay: 'day', colors }, BEDROOM_WALL);

    expect(Math.abs(h - 190)).toBeLessThan(12);
  });

  it('lightens a black wall, against which the avatar would not show', () => {
    const colors = { wall: '#050505' };

    const { l } = readColor({ name: 'bedroom', timeOfDay: 'day', colors }, BEDROOM_WALL);

    expect(l).toBeGreaterThan(0.7);
  });

  it('darkens the sky at night', () => {
    expect(readColor({ name: 'beach', timeOfDay: 'day' }, BEACH_SKY).l).toBeGreaterThan(0.7);
    expect(readColor({ name: 'beach', timeOfDay: 'night' }, BEACH_SKY).l).toBeLessThan(0.35);
  });
});

it.each([
  [5, 'night'],
  [6, 'golden'],
  [7, 'day'],
  [16, 'day'],
  [17, 'golden'],
  [20, 'night'],
])('getTimeOfDay maps hour %i to %s', (hour, expectedTime) => {
  expect(getTimeOfDay(hour)).toBe(expectedTime);
});
