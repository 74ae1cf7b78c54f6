import { createFriendLink, parseFriendLink } from './friendLinks';

it('reads the handle of a link that it created', () => {
  expect(parseFriendLink(createFriendLink('mia_wears'))).toBe('mia_wears');
});

it('ignores case, white space and a trailing slash', () => {
  expect(parseFriendLink(' PIXDROBE://add-friend/Mia/\n')).toBe('mia');
});

it.each([
  'mia',
  'https://example.com/add-friend/mia',
  'pixdrobe://add-friend/',
  'pixdrobe://add-friend/mia/extra',
  'pixdrobe://add-friend/not-a-handle',
])('returns null for "%s"', (text) => {
  expect(parseFriendLink(text)).toBeNull();
});
