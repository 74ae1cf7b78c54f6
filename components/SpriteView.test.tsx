import { render } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from '../common/sprite/defaultAvatar';
import { renderSprite } from '../common/sprite/renderSprite';
import type { SpriteConfig } from '../common/sprite/schemas';
import { getSpritePaths, MAX_CACHED_SPRITE_COUNT } from './spritePathCache';
import { SpriteView } from './SpriteView';

jest.mock('../common/sprite/renderSprite', () => ({
  renderSprite: jest.fn(() => ({ width: 64, height: 96, data: new Uint8Array(64 * 96 * 4) })),
}));

/** The cache outlives a test, so each test uses its own `heightCm`. */
function createConfig(heightCm: number, weightKg = 58): SpriteConfig {
  return {
    avatarTraits: DEFAULT_AVATAR_TRAITS,
    bodyShape: { ...DEFAULT_BODY_SHAPE, heightCm, weightKg },
    pose: 'stand',
    expression: 'smile',
    garments: [],
  };
}

beforeEach(() => jest.mocked(renderSprite).mockClear());

it('renders equal configs once', () => {
  render(
    <>
      <SpriteView config={createConfig(150)} scale={1} />
      <SpriteView config={createConfig(150)} scale={3} />
    </>,
  );

  expect(renderSprite).toHaveBeenCalledTimes(1);
});

it('renders a deferred sprite after the urgent commit', () => {
  const recordUrgentRenderCount = jest.fn();
  function Picker() {
    useLayoutEffect(() => {
      recordUrgentRenderCount(jest.mocked(renderSprite).mock.calls.length);
    }, []);
    return <SpriteView isDeferred config={createConfig(160)} crop="head" scale={1} />;
  }

  render(<Picker />);

  expect(recordUrgentRenderCount).toHaveBeenCalledWith(0);
  expect(renderSprite).toHaveBeenCalledTimes(1);
});

it('evicts the least recently used sprite from a full cache', () => {
  const variant = { crop: 'head', isSketch: false, isBlinking: false } as const;
  const firstPaths = getSpritePaths(createConfig(170), variant);

  for (let index = 0; index < MAX_CACHED_SPRITE_COUNT; index++) {
    getSpritePaths(createConfig(180, 30 + index), variant);
  }

  expect(getSpritePaths(createConfig(170), variant)).not.toBe(firstPaths);
});
