import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { GroupItem } from '@/components/ui/GroupItem';
import { Spinner } from '@/components/ui/Spinner';
import { Stack } from '@/components/ui/Stack';
import { spacing } from '@/theme';

import { type RefreshProps, useBodyScroll } from './useBodyScroll';

// createAnimatedComponent drops the item type parameter.
const AnimatedFlashList = Animated.createAnimatedComponent(
  FlashList,
) as unknown as typeof FlashList;

// FlashList otherwise scrolls to keep the first row in place, which hides a prepended row.
const maintainVisibleContentPosition = { disabled: true };

interface ListProps<Item>
  extends
    RefreshProps,
    Pick<FlashListProps<Item>, 'getItemType' | 'extraData' | 'onEndReached' | 'testID'> {
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  renderItem: (info: { item: Item; index: number }) => ReactElement | null;
  /** `cards`: 12 dp apart. `grouped`: rows of one card. `plain`: items bring their own spacing. */
  variant?: 'cards' | 'grouped' | 'plain';
  /** Scrolls with the items: chips, a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown when `data` is empty: an EmptyState or a SkeletonList. */
  empty?: ReactNode;
  isLoadingMore?: boolean;
}

export function List<Item>({
  data,
  renderItem,
  variant = 'cards',
  header,
  footer,
  empty,
  isLoadingMore,
  refreshing,
  onRefresh,
  ...props
}: ListProps<Item>) {
  const { frameStyle, contentPadding, scrollProps } = useBodyScroll({ refreshing, onRefresh });
  const [frameHeight, setFrameHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const freeHeight =
    frameHeight -
    contentPadding.paddingTop -
    contentPadding.paddingBottom -
    (header ? headerHeight : 0);

  function renderCell({ item, index }: { item: Item; index: number }) {
    const content = renderItem({ item, index });
    if (variant === 'grouped') {
      return (
        <GroupItem isFirst={index === 0} isLast={index === data.length - 1}>
          {content}
        </GroupItem>
      );
    }
    return <View style={variant === 'cards' && index > 0 && styles.spaced}>{content}</View>;
  }

  return (
    <View
      style={frameStyle}
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
    >
      <AnimatedFlashList
        data={data}
        renderItem={renderCell}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={maintainVisibleContentPosition}
        keyboardDismissMode="on-drag"
        onEndReachedThreshold={0.5}
        ListHeaderComponent={
          header ? (
            <Stack
              style={styles.header}
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            >
              {header}
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <View style={!footer && { minHeight: Math.max(freeHeight, 0) }}>{empty}</View>
        }
        ListFooterComponent={
          footer || isLoadingMore ? (
            <Stack style={styles.spaced}>
              {isLoadingMore && <Spinner />}
              {footer}
            </Stack>
          ) : null
        }
        {...scrollProps}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  spaced: { paddingTop: spacing.md },
});
