export function formatRate<Row>(rows: Row[], isCounted: (row: Row) => boolean): string {
  const count = rows.filter(isCounted).length;
  return `${count}/${rows.length} (${rows.length > 0 ? (count / rows.length).toFixed(3) : 'n/a'})`;
}
