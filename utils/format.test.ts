import { formatCount, formatTokenCount } from './format';

it('groups the thousands of a token count', () => {
  expect(formatTokenCount(1200)).toBe('1,200');
});

it.each([
  [0, '0 items'],
  [1, '1 item'],
  [3, '3 items'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'item')).toBe(expectedText);
});

it('uses an irregular plural', () => {
  expect(formatCount(2, 'person', 'people')).toBe('2 people');
});
