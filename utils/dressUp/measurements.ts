import { HEIGHT_RANGE_CM, WEIGHT_RANGE_KG } from '../../common/sprite/schemas';
import { normalizeDigits } from '../normalizeDigits';

export type UnitSystem = 'metric' | 'imperial';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const KG_PER_POUND = 0.45359237;
const POUNDS_PER_STONE = 14;

// The patterns match the output of `normalizeMeasurementText`.
const NUMBER = String.raw`(\d+(?:\.\d*)?)`;
const INCH_UNIT = `(?:"|''|in|inch|inches)`;
const POUND_UNIT = '(?:lbs?|pounds?)';

type Conversion = [pattern: string, convert: (first: number, second: number) => number];

const convertFeet = (feet: number, inches: number): number =>
  (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;

const HEIGHT_CONVERSIONS: Conversion[] = [
  [`${NUMBER} ?cm`, (cm) => cm],
  [`${NUMBER} ?m(?: ?${NUMBER}(?: ?cm)?)?`, (metres, cm) => metres * 100 + cm],
  [`${NUMBER} ?(?:'|ft|feet|foot)(?: ?${NUMBER} ?${INCH_UNIT}?)?`, convertFeet],
  [`${NUMBER} ?${INCH_UNIT}`, (inches) => convertFeet(0, inches)],
];

/** Without a unit, the size of the number tells metres from centimetres, and feet from inches. */
const UNITLESS_HEIGHT_CONVERSIONS: Record<UnitSystem, Conversion[]> = {
  metric: [[NUMBER, (size) => (size < 3 ? size * 100 : size)]],
  imperial: [
    [String.raw`(\d)(?:[ .-](\d|1[01]))?`, convertFeet],
    [NUMBER, (size) => (size < HEIGHT_RANGE_CM.min ? convertFeet(0, size) : size)],
  ],
};

const WEIGHT_CONVERSIONS: Conversion[] = [
  [`${NUMBER} ?(?:kgs?|kilos?)`, (kg) => kg],
  [`${NUMBER} ?${POUND_UNIT}`, (pounds) => pounds * KG_PER_POUND],
  [
    `${NUMBER} ?(?:st|stones?)(?: ?${NUMBER} ?${POUND_UNIT}?)?`,
    (stones, pounds) => (stones * POUNDS_PER_STONE + pounds) * KG_PER_POUND,
  ],
];

const UNITLESS_WEIGHT_CONVERSIONS: Record<UnitSystem, Conversion[]> = {
  metric: [[NUMBER, (kg) => kg]],
  imperial: [[NUMBER, (pounds) => pounds * KG_PER_POUND]],
};

/** Unifies digits, case, white space, the decimal comma and typographic quotes. */
function normalizeMeasurementText(text: string): string {
  return normalizeDigits(text)
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(',', '.')
    .replace(/[‘’′`]/g, "'")
    .replace(/[“”]/g, '"');
}

function convertText(text: string, conversions: Conversion[]): number | null {
  for (const [pattern, convert] of conversions) {
    const match = new RegExp(`^${pattern}$`).exec(normalizeMeasurementText(text));
    if (match) return convert(Number(match[1]), Number(match[2] ?? 0));
  }
  return null;
}

/** Values are centimetres or kilograms, whatever the `UnitSystem` of their text. */
export interface Measurement {
  label: string;
  range: { min: number; max: number };
  /** The unit that follows the formatted value. */
  units: Record<UnitSystem, string>;
  rangeTexts: Record<UnitSystem, string>;
  /** Returns null for text that is not a measurement. The result may be out of range. */
  parseText: (text: string, unitSystem: UnitSystem) => number | null;
  formatValue: (value: number, unitSystem: UnitSystem) => string;
}

export const HEIGHT: Measurement = {
  label: 'Height',
  range: HEIGHT_RANGE_CM,
  units: { metric: 'cm', imperial: '' },
  rangeTexts: { metric: '100 to 220 cm', imperial: '3′4″ to 7′2″' },
  parseText(text, unitSystem) {
    const cm = convertText(text, [
      ...HEIGHT_CONVERSIONS,
      ...UNITLESS_HEIGHT_CONVERSIONS[unitSystem],
    ]);
    return cm === null ? null : Math.round(cm);
  },
  formatValue(cm, unitSystem) {
    if (unitSystem === 'metric') return String(cm);
    const inches = Math.round(cm / CM_PER_INCH);
    return `${Math.floor(inches / INCHES_PER_FOOT)}′${inches % INCHES_PER_FOOT}″`;
  },
};

export const WEIGHT: Measurement = {
  label: 'Weight',
  range: WEIGHT_RANGE_KG,
  units: { metric: 'kg', imperial: 'lb' },
  rangeTexts: { metric: '25 to 200 kg', imperial: '56 to 440 lb' },
  parseText(text, unitSystem) {
    const kg = convertText(text, [
      ...WEIGHT_CONVERSIONS,
      ...UNITLESS_WEIGHT_CONVERSIONS[unitSystem],
    ]);
    return kg === null ? null : Math.round(kg * 10) / 10;
  },
  formatValue: (kg, unitSystem) =>
    String(unitSystem === 'metric' ? kg : Math.round(kg / KG_PER_POUND)),
};

/** Returns the value of `text`, or null if it is not a measurement within the range. */
export function parseValidValue(
  { parseText, range }: Measurement,
  text: string,
  unitSystem: UnitSystem,
): number | null {
  const value = parseText(text, unitSystem);
  return value !== null && value >= range.min && value <= range.max ? value : null;
}
