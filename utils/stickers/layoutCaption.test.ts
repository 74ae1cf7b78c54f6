import { layoutCaption } from './layoutCaption';

describe('layoutCaption', () => {
  it('breaks a long text at spaces and drops the surplus ones', () => {
    expect(layoutCaption('  Best day  at the flower market ').lines).toEqual([
      'Best day at',
      'the flower',
      'market',
    ]);
  });

  it('gives an emoji the width of one wide character', () => {
    expect(layoutCaption('🌸').width).toBe(1.3);
  });
});
