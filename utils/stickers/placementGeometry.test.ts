import {
  applyHandleDrag,
  findPlacementAt,
  getHandlePosition,
  type Placement,
} from './placementGeometry';

const CANVAS = { width: 400, height: 400 };

/** By default 200 × 200 points in the middle of `CANVAS`. */
function buildPlacement(fields: Partial<Placement> = {}): Placement {
  const transform = { x: 0.5, y: 0.5, size: 0.5, rotation: 0, isFlipped: false };
  return {
    id: 'a',
    label: '',
    art: { kind: 'file', uri: '' },
    aspectRatio: 1,
    ...transform,
    ...fields,
  };
}

describe('findPlacementAt', () => {
  it('finds the frontmost of overlapping stickers', () => {
    const placements = [buildPlacement({ id: 'back' }), buildPlacement({ id: 'front' })];

    expect(findPlacementAt(placements, { x: 200, y: 200 }, CANVAS)?.id).toBe('front');
  });

  it('follows the rotation of a sticker', () => {
    const placements = [buildPlacement({ aspectRatio: 4, rotation: Math.PI / 4 })];

    expect(findPlacementAt(placements, { x: 260, y: 260 }, CANVAS)?.id).toBe('a');
    expect(findPlacementAt(placements, { x: 260, y: 140 }, CANVAS)).toBeUndefined();
  });

  it('gives a thin sticker a touch target of 44 points', () => {
    const placements = [buildPlacement({ aspectRatio: 0.02 })];

    expect(findPlacementAt(placements, { x: 221, y: 200 }, CANVAS)?.id).toBe('a');
  });
});

describe('the corner handle', () => {
  it('stays within the canvas', () => {
    const placement = buildPlacement({ x: 0.96, y: 0.96 });

    expect(getHandlePosition(placement, 'bottomRight', CANVAS)).toEqual({ x: 378, y: 378 });
  });

  it('scales the sticker when it is dragged away from the centre', () => {
    const { size, rotation } = applyHandleDrag(buildPlacement(), { x: 50, y: 50 }, CANVAS);

    expect([size, rotation]).toEqual([expect.closeTo(0.75), expect.closeTo(0)]);
  });

  it('rotates the sticker when it is dragged around the centre', () => {
    const { size, rotation } = applyHandleDrag(buildPlacement(), { x: -200, y: 0 }, CANVAS);

    expect([size, rotation]).toEqual([expect.closeTo(0.5), expect.closeTo(Math.PI / 2)]);
  });
});
