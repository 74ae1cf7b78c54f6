import { z } from 'zod';
import { hasOffensiveWord } from './wordFilter';

/** In code points. `isDisplayName` in firestore.rules mirrors this module. */
export const MAX_DISPLAY_NAME_LENGTH = 30;

/** Control characters, and the overrides and isolates that would reorder the text around a name. */
const CONTROL_PATTERN = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
/** Anything but spaces, format characters, lone marks, Hangul fillers and the blank Braille cell. */
const VISIBLE_PATTERN = /[^\p{Z}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

export function cleanSingleLineText(text: string): string {
  return text.replace(/\s/g, ' ').replace(CONTROL_PATTERN, '').replace(/ +/g, ' ').trim();
}

/** Normalises typed input and validates the result. */
export const displayNameSchema = z
  .string()
  .overwrite((text) => cleanSingleLineText(text).normalize('NFC'))
  .regex(VISIBLE_PATTERN, 'Enter a name.')
  .refine(
    (name) => [...name].length <= MAX_DISPLAY_NAME_LENGTH,
    `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  )
  .refine((name) => !hasOffensiveWord(name), 'Choose a name without offensive words.');
