import { buildItem } from '../../tests/support/app/builders';
import { getTagsError, parseTags } from './itemTags';

it.each([
  [' #Date  night ', ['Date night']],
  ['gym, rainy day,', ['gym', 'rainy day']],
  ['WORK', ['Work']],
])('parses "%s"', (text, expectedTags) => {
  expect(parseTags(text, ['Work'])).toEqual(expectedTags);
});

it('refuses a tag of 21 characters', () => {
  expect(getTagsError([buildItem()], ['a'.repeat(21)])).toBe(
    'A tag can have 20 characters at most.',
  );
});

it('refuses a 13th tag', () => {
  const item = buildItem({ tags: [...'abcdefghijkl'] });

  expect(getTagsError([item], ['m'])).toBe('An item can have 12 tags at most.');
});
