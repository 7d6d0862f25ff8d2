import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ScrollViewProps, type ViewProps } from 'react-native';

export type { FlashListRef as ListRef, ListRenderItem } from '@shopify/flash-list';

/**
 * A row's layout event may arrive after the list has shrunk past that row. FlashList then throws, which ends a release
 * build (Shopify/flash-list 2291).
 */
function Cell({ index: _index, onLayout, ...props }: ViewProps & { index: number }) {
  function reportSize(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes('index out of bounds')) throw error;
    }
  }
  return <View {...props} onLayout={reportSize} />;
}

/** FlashList wraps this in Animated, and renders it for each new row. Its default would be wrapped twice. */
const plainScrollView = (props: ScrollViewProps) => <ScrollView scrollEventThrottle={1} {...props} />;

/** For a list that shows many rows at once. FlashList would else open it two rows at a time, with a layout after each. */
export const SHORT_ROWS = { overrideProps: { initialDrawBatchSize: 24 } };

/** Every long list in the app. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return <FlashList CellRendererComponent={Cell} renderScrollComponent={plainScrollView} {...props} />;
}
