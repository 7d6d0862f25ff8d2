import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { ListScrollView, type OffsetListener } from './ListScrollView';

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

/** For a list that shows many rows at once. FlashList would else open it two rows at a time, with a layout after each. */
export const SHORT_ROWS = { overrideProps: { initialDrawBatchSize: 24 } };

/** Every long list in the app. */
export function List<Item>(props: FlashListProps<Item> & OffsetListener & { ref?: Ref<FlashListRef<Item>> }) {
  return <FlashList CellRendererComponent={Cell} renderScrollComponent={ListScrollView} {...props} />;
}
