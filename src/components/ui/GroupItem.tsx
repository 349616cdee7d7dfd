import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from '@/theme';

interface GroupItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card, for virtualized lists. Use Group for a static set of rows. */
export function GroupItem({ isFirst, isLast, style, ...props }: GroupItemProps) {
  return (
    <View
      style={[styles.item, isFirst ? styles.first : styles.divided, isLast && styles.last, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  item: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
