import { describeBatchQuote } from './describeBatchQuote';

it.each([
  [300, 'About 250 tokens: 10 for each item you keep. You have 300.'],
  [
    105,
    'About 250 tokens: 10 for each item you keep. Your 105 cover 10 items; the other photos will wait.',
  ],
  [5, 'About 250 tokens: 10 for each item you keep. You have 5.'],
])('quotes 25 photos against %i tokens', (totalTokens, expectedText) => {
  expect(describeBatchQuote(25, totalTokens)).toBe(expectedText);
});
