import { HEIGHT, parseValidValue, WEIGHT } from './measurements';

describe('a typed height', () => {
  it.each([
    ['170', 'metric', 170],
    [' 170 cm', 'metric', 170],
    ['169,6', 'metric', 170],
    ['1,70', 'metric', 170],
    ['1m70', 'metric', 170],
    ['１７０', 'metric', 170],
    [`5'7"`, 'metric', 170],
    ['5’7”', 'imperial', 170],
    ['5′7″', 'imperial', 170],
    ['5 ft 7 in', 'imperial', 170],
    ['5 7', 'imperial', 170],
    ['5.10', 'imperial', 178],
    ['6', 'imperial', 183],
    ['67', 'imperial', 170],
    ['170', 'imperial', 170],
    ['100', 'metric', 100],
    ['220', 'metric', 220],
    [`3'4"`, 'imperial', 102],
    [`7'2"`, 'imperial', 218],
  ] as const)('reads %j in %s units as %d cm', (text, unitSystem, heightCm) => {
    expect(parseValidValue(HEIGHT, text, unitSystem)).toBe(heightCm);
  });

  it.each(['', 'tall', '99', '221', '-170', '1e2', '170 kg', `7'3"`])('refuses %j', (text) => {
    expect(parseValidValue(HEIGHT, text, 'metric')).toBeNull();
  });

  it('carries twelve rounded inches into the feet', () => {
    expect(HEIGHT.formatValue(182, 'imperial')).toBe('6′0″');
  });
});

describe('a typed weight', () => {
  it.each([
    ['58,5', 'metric', 58.5],
    ['58.5 KG ', 'imperial', 58.5],
    ['130', 'imperial', 59],
    ['130 lbs', 'metric', 59],
    ['9 st 4', 'imperial', 59],
    ['25', 'metric', 25],
    ['200', 'metric', 200],
    ['56', 'imperial', 25.4],
    ['440', 'imperial', 199.6],
  ] as const)('reads %j in %s units as %d kg', (text, unitSystem, weightKg) => {
    expect(parseValidValue(WEIGHT, text, unitSystem)).toBe(weightKg);
  });

  it.each(['', '24,9', '200.1', '5,8,5', '58 cm'])('refuses %j', (text) => {
    expect(parseValidValue(WEIGHT, text, 'metric')).toBeNull();
  });

  it('shows whole pounds', () => {
    expect(WEIGHT.formatValue(59, 'imperial')).toBe('130');
  });
});
