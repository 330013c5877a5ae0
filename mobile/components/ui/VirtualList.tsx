import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Keyboard, RefreshControl, StyleSheet } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, spacing } from '../../lib/theme/tokens';
import { useTheme } from '../../lib/theme/useTheme';

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** Anchoring would keep the old first row on screen after a search or a sort, and hide the rows above it. */
const SCROLL_ANCHORING = { disabled: true };
/** The default of 2 needs a render and a layout for every two rows of the first screen. */
const INITIAL_DRAW = { initialDrawBatchSize: 10 };
/** About two rows. The rows outside the viewport render before the first paint, and again on each search keystroke. */
const DRAW_DISTANCE = 130;

/** A screen's virtualized list, with the gutter, themed pull-to-refresh and clearance for the floating button. */
export function VirtualList<Item>({ refreshing, onRefresh, ...props }: VirtualListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const refreshControl = onRefresh ? (
    <RefreshControl
      refreshing={Boolean(refreshing)}
      onRefresh={onRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      overrideProps={INITIAL_DRAW}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
