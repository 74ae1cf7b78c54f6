import { formatLastWorn, formatRecentWear } from './closetTexts';

const SUNDAY = '2027-01-10';

it.each([
  ['2027-01-10', 'Worn today', 'Today'],
  ['2027-01-09', 'Worn yesterday', 'Yesterday'],
  ['2027-01-04', 'Worn on Monday', '4 Jan'],
  ['2027-01-03', 'Worn 3 times', '3 Jan'],
  ['2026-12-24', 'Worn 3 times', 'Dec 2026'],
])('describes a last wear on %s as "%s" and "%s"', (lastWornDate, cardText, figureText) => {
  const wearSummary = { wearCount: 3, lastWornDate };

  expect(formatRecentWear(wearSummary, SUNDAY)).toBe(cardText);
  expect(formatLastWorn(wearSummary, SUNDAY)).toBe(figureText);
});
