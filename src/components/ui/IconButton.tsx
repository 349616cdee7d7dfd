import { StyleSheet } from 'react-native';

import { colors, type ForegroundColor, radii, sizes, tones } from '@/theme';

import { Badge } from './Badge';
import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Spinner } from './Spinner';

const variants = {
  plain: { backgroundColor: 'transparent', borderRadius: radii.control, iconColor: 'muted' },
  header: {
    backgroundColor: colors.headerControl,
    borderRadius: radii.round,
    iconColor: 'primary',
  },
  tonal: {
    backgroundColor: tones.primary.background,
    borderRadius: radii.control,
    iconColor: 'primary',
  },
  overlay: { backgroundColor: colors.scrim, borderRadius: radii.round, iconColor: 'default' },
} as const;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  variant?: keyof typeof variants;
  color?: ForegroundColor;
  badgeCount?: number;
  /** 56 dp, to sit beside a Button. */
  large?: boolean;
  loading?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  color,
  badgeCount = 0,
  large,
  loading = false,
  disabled,
  style,
  ...props
}: IconButtonProps) {
  const { iconColor, ...shape } = variants[variant];
  const size = large ? sizes.control : sizes.target;
  return (
    <Pressable
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, shape, { width: size, height: size }, style]}
      {...props}
    >
      {loading ? <Spinner /> : <Icon name={icon} color={color ?? iconColor} />}
      <Badge count={badgeCount} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
