import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/theme';

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'aria-label' | 'accessibilityLabel'
> {
  /** Accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Base of every control: a labelled target of at least 48 dp with pressed and disabled states. */
export function Pressable({ label, role = 'button', disabled, style, ...props }: PressableProps) {
  return (
    <NativePressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
