import { describe, expect, it } from 'vitest';
import { DEFAULT_AVATAR_TRAITS, DEFAULT_BODY_SHAPE } from './defaultAvatar';
import { convertToPixelPaths } from './pixelPaths';
import { renderSketch } from './renderSketch';
import { renderSprite } from './renderSprite';
import type { GarmentAppearance, SpriteConfig } from './schemas';

const RED_SWEATER: GarmentAppearance = { silhouette: 'sweater', baseColor: '#b03038' };

function buildConfig(appearance: GarmentAppearance): SpriteConfig {
  return {
    avatarTraits: { ...DEFAULT_AVATAR_TRAITS, skinColor: '#6b4228' },
    bodyShape: DEFAULT_BODY_SHAPE,
    pose: 'stand',
    expression: 'smile',
    garments: [{ category: 'top', appearance }],
  };
}

function listColors(config: SpriteConfig): string[] {
  return convertToPixelPaths(renderSketch(config)).map(({ color }) => color);
}

describe('renderSketch', () => {
  it('has the silhouette of the generated sprite', () => {
    const config = buildConfig(RED_SWEATER);
    const isAlpha = (_: number, index: number) => index % 4 === 3;

    expect(renderSketch(config).data.filter(isAlpha)).toEqual(
      renderSprite(config).data.filter(isAlpha),
    );
  });

  it('omits the pattern', () => {
    const pattern = { kind: 'stripes' as const, colors: ['#ffffff'], rows: ['0', '1'] };

    expect(renderSketch(buildConfig({ ...RED_SWEATER, pattern }))).toEqual(
      renderSketch(buildConfig(RED_SWEATER)),
    );
  });

  it('lightens cloth by 10% and its hatch lines by another 16%', () => {
    expect(listColors(buildConfig(RED_SWEATER))).toEqual(
      expect.arrayContaining(['#b8454c', '#c36369']),
    );
  });

  it('does not lighten skin', () => {
    expect(listColors(buildConfig(RED_SWEATER))).toContain('#6b4228');
  });
});
