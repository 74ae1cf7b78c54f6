import type { SheetOption } from '../../../components/OptionSheet';
import type { SortOrder } from '../../../utils/closet/closetQuery';

export const SORT_OPTIONS: SheetOption<SortOrder>[] = [
  { value: 'newest', label: 'Newest', icon: 'time-outline' },
  { value: 'name', label: 'Name', icon: 'text-outline' },
  { value: 'mostWorn', label: 'Most worn', icon: 'trending-up' },
  { value: 'leastWorn', label: 'Least worn', icon: 'trending-down' },
];
