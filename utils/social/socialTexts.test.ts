import { formatNames } from './socialTexts';

it.each([
  [['Zuri'], 'Zuri'],
  [['Zuri', 'Theo'], 'Zuri and Theo'],
  [['Zuri', 'Theo', 'Poppy'], 'Zuri, Theo and Poppy'],
  [['Zuri', 'Theo', 'Poppy', 'Yuna'], 'Zuri, Theo and 2 others'],
])('formats %j as "%s"', (names, expectedText) => {
  expect(formatNames(names)).toBe(expectedText);
});
