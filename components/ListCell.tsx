import React, { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: React.Ref<View>;
}

/**
 * A `CellRendererComponent` that sends a late layout event to the cell's current `onLayout`, or
 * drops it after an unmount. FlashList's handler captures an index, and throws once that index
 * exceeds a list that has shrunk: https://github.com/Shopify/flash-list/issues/2291
 */
export const ListCell: React.FC<ListCellProps> = ({ ref, style, onLayout, children }) => {
  const onLayoutRef = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
};
