import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ForegroundColor, sizes, spacing, type TextVariant } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends Omit<PressableProps, 'label' | 'children' | 'style'> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ForegroundColor;
  subtitle?: string;
  /** Content under the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls beside the row's own target, so that screen readers reach them separately. */
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
  chevron?: boolean;
  /** No horizontal padding, for rows in a sheet or a form. */
  flush?: boolean;
  /** Accessibility label. Defaults to the title and subtitle. */
  label?: string;
}

export function ListRow({
  title,
  titleVariant = 'bodyMedium',
  titleColor,
  subtitle,
  children,
  leading,
  trailing,
  leadingAction,
  trailingAction,
  chevron,
  flush,
  label,
  ...props
}: ListRowProps) {
  const isWindowNarrow = useIsWindowNarrow();
  const padding = { paddingHorizontal: isWindowNarrow ? spacing.md : spacing.lg };
  const contentStyle = [styles.content, { gap: isWindowNarrow ? spacing.sm : spacing.md }];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {chevron && <Icon name="arrow-right-s-line" color="muted" />}
    </>
  );

  return (
    <View style={[styles.row, !flush && padding, isWindowNarrow && styles.narrowRow]}>
      {leadingAction ? <View style={styles.leadingAction}>{leadingAction}</View> : null}
      {props.onPress ? (
        <Pressable
          label={label ?? [title, subtitle].filter(Boolean).join(', ')}
          style={contentStyle}
          {...props}
        >
          {content}
        </Pressable>
      ) : (
        <View testID={props.testID} style={contentStyle}>
          {content}
        </View>
      )}
      {trailingAction}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  narrowRow: { gap: spacing.xs },
  // Centres a 48 dp target on the column of 44 dp icon tiles.
  leadingAction: { marginLeft: -2, marginRight: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
