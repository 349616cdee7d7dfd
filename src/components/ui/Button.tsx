import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '@/theme';

import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

const variants = {
  primary: { backgroundColor: colors.button, color: 'onButton' },
  tonal: { backgroundColor: tones.primary.background, color: 'primary' },
  text: { backgroundColor: 'transparent', color: 'primary' },
  danger: { backgroundColor: tones.danger.background, color: 'danger' },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  /** Replaces `label` for screen readers, as in "Check out Sara". */
  accessibilityLabel?: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** 48 dp high instead of 56 dp. */
  compact?: boolean;
  /** Takes the free width of a row. */
  fill?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  accessibilityLabel,
  variant = 'primary',
  icon,
  compact,
  fill,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { backgroundColor, color } = variants[variant];
  return (
    <Pressable
      label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        { backgroundColor },
        compact && styles.compact,
        compact && variant === 'text' && styles.inline,
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {loading ? <Spinner color={color} /> : icon && <Icon name={icon} size={22} color={color} />}
      <Text variant={compact ? 'bodyStrong' : 'button'} color={color} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.target },
  inline: { paddingHorizontal: 0 },
  fill: { flexGrow: 1, flexShrink: 1 },
});
