const INTEGER_FORMAT = new Intl.NumberFormat('en-GB');

/** Formats 1200 as "1,200". */
export function formatTokenCount(tokenCount: number): string {
  return INTEGER_FORMAT.format(tokenCount);
}

/** Formats (1, 'item') as "1 item" and (3, 'item') as "3 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${INTEGER_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
