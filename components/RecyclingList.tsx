import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import React, { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList binds a cell's `onLayout` to its index, and throws if the event arrives after `data`
 * has shrunk below that index (Shopify/flash-list#2291). This cell sends each event to the handler
 * of its latest render, and to none once it is unmounted.
 */
const ListCell: React.FC<ViewProps> = ({ onLayout, ...viewProps }) => {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
    return () => {
      latestOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => latestOnLayout.current?.(event)} />;
};

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  ref?: React.Ref<FlashListRef<Item>>;
}

/** Use it in place of `FlashList`. `data` must not be a deferred value, which crashes FlashList. */
export function RecyclingList<Item>(listProps: RecyclingListProps<Item>): React.ReactElement {
  return <FlashList {...listProps} CellRendererComponent={ListCell} />;
}
