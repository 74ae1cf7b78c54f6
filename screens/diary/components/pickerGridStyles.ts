import { StyleSheet } from 'react-native';

export const PICKER_COLUMN_COUNT = 3;
const CELL_PADDING = 4;

export const pickerGridStyles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
