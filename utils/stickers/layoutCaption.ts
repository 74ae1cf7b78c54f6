export const MAX_STICKER_TEXT_LENGTH = 40;

// Lengths are in em of the bold system font. The widths are upper bounds for most words.
export const LINE_HEIGHT = 1.25;
const MAX_LINE_WIDTH = 9;
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ .,:;!'’iljI]/, 0.36],
  [/[mwMW@%\u0400-\u04ff]/, 0.98],
  [/[A-Z]/, 0.78],
  [/[\u0020-\u03ff]/, 0.66],
];
/** Emoji and East Asian characters. */
const WIDE_CHARACTER_WIDTH = 1.3;

export interface CaptionLayout {
  lines: string[];
  /** In em. */
  width: number;
  height: number;
}

function measureText(text: string): number {
  return [...text].reduce(
    (width, character) =>
      width +
      (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDE_CHARACTER_WIDTH),
    0,
  );
}

/** Breaks `text` at spaces into short lines, so that its sticker has a size before it is drawn. */
export function layoutCaption(text: string): CaptionLayout {
  const lines: string[] = [];
  for (const word of text.trim().split(/\s+/)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && measureText(extendedLine) <= MAX_LINE_WIDTH)
      lines.splice(-1, 1, extendedLine);
    else lines.push(word);
  }
  return { lines, width: Math.max(...lines.map(measureText)), height: lines.length * LINE_HEIGHT };
}
