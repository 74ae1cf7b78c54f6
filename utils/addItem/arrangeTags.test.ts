import { arrangeTags } from './arrangeTags';

function buildTag(left: number, top: number) {
  return { left, top, width: 76, height: 20 };
}

it('does not move tags that lie side by side', () => {
  const tags = arrangeTags([buildTag(0, 10), buildTag(76, 10)]);

  expect(tags.map(({ top }) => top)).toEqual([10, 10]);
});

it('moves a tag below every earlier tag that it overlaps', () => {
  const tags = arrangeTags([buildTag(0, 10), buildTag(30, 15), buildTag(10, 0)]);

  expect(tags.map(({ top }) => top)).toEqual([10, 30, 50]);
});
