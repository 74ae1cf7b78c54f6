import { formatEditableAmount, setRegionalFormats } from '../regionalFormats';
import { parsePrice } from './prices';

function setRegion(languageTag: string) {
  setRegionalFormats({ languageTag, currencyCode: null, uses24HourClock: true });
}

beforeEach(() => setRegion('en-GB'));

describe('parsePrice', () => {
  it.each([
    ['58', 58],
    [' 58,5 ', 58.5],
    ['58.50', 58.5],
    ['.99', 0.99],
    ['0', 0],
    ['£1,200.50', 1200.5],
    ['$1,200', 1200],
    ['1.200,50', 1200.5],
    ['1 200,50 €', 1200.5],
    ['1\u202f200', 1200],
    ['CHF 1’200.–', 1200],
    ['49,- kr', 49],
    ['R$ 89,90', 89.9],
    ['Rs. 499', 499],
    ['₹1,20,000', 120_000],
    ['1.200.000', 1_200_000],
    ['￥１２８００', 12_800],
  ])('reads "%s" as %d', (text, price) => {
    expect(parsePrice(text)).toEqual({ price });
  });

  it('reads empty text as no price', () => {
    expect(parsePrice('  ')).toEqual({ price: null });
  });

  it.each(['1,200', '1.200', '€1.200'])('asks which amount "%s" means', (text) => {
    expect(parsePrice(text)).toEqual({
      errorMessage: 'Is that 1200 or 1.20? Type the one you mean.',
    });
  });

  it.each(['cheap', '£', '.', '5k', '1e3', '1,2,3', '58 50', '20-30', '0.125'])(
    'refuses "%s"',
    (text) => {
      expect(parsePrice(text)).toEqual({ errorMessage: 'Type a price like 58 or 58.50.' });
    },
  );

  it.each(['-5', '-£5', '£-5'])('refuses the negative amount "%s"', (text) => {
    expect(parsePrice(text)).toEqual({ errorMessage: 'A price can’t be below zero.' });
  });

  it('names the maximum', () => {
    expect(parsePrice('100000000')).toEqual({ errorMessage: 'A price can be 99,999,999 at most.' });
  });

  it.each([
    ['cheap', 'Type a price like 58 or 58,50.'],
    ['1.200', 'Is that 1200 or 1,20? Type the one you mean.'],
  ])('answers "%s" with a decimal comma in Germany', (text, errorMessage) => {
    setRegion('de-DE');

    expect(parsePrice(text)).toEqual({ errorMessage });
  });

  it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'hi-IN', 'fa-IR', 'ar-EG', 'bn-BD'])(
    'reads back the editable text of %s',
    (languageTag) => {
      const prices = [0, 0.05, 58.5, 1200, 1200.5, 99_999_999];
      setRegion(languageTag);

      expect(prices.map((price) => parsePrice(formatEditableAmount(price)).price)).toEqual(prices);
    },
  );
});
