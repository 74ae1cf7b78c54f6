import type { Category } from '../../common/category';
import type { Item } from '../../types/records';

export interface CollageRow {
  items: Item[];
  /** The row's share of its column's height. */
  weight: number;
}

/** From the top of a column to its bottom. */
const CATEGORY_ORDER: Category[] = ['outer', 'top', 'dress', 'bottom', 'accessory', 'bag', 'shoes'];
const ROW_WEIGHTS: Record<Category, number> = {
  outer: 2,
  top: 2,
  dress: 4,
  bottom: 3,
  accessory: 0.9,
  bag: 1.3,
  shoes: 1.1,
};
const MAX_ACCESSORIES_PER_ROW = 2;

function arrangeColumn(items: Item[]): CollageRow[] {
  const rows: CollageRow[] = [];
  for (const category of CATEGORY_ORDER) {
    const categoryItems = items.filter((item) => item.category === category);
    const rowLength = category === 'accessory' ? MAX_ACCESSORIES_PER_ROW : 1;
    for (let start = 0; start < categoryItems.length; start += rowLength) {
      rows.push({
        items: categoryItems.slice(start, start + rowLength),
        weight: ROW_WEIGHTS[category],
      });
    }
  }
  return rows;
}

/** Returns up to two columns: the outermost top over the bottom, or the dress, then the rest. */
export function arrangeCollage(items: Item[]): CollageRow[][] {
  const mainItems = (['top', 'dress', 'bottom'] as const).flatMap((category) =>
    items.filter((item) => item.category === category).slice(-1),
  );
  return [mainItems, items.filter((item) => !mainItems.includes(item))]
    .filter((columnItems) => columnItems.length > 0)
    .map(arrangeColumn);
}
