import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface ChipProps extends Omit<PressableProps, 'children'> {
  selected: boolean;
  /** Visible text. Defaults to `label`. */
  text?: string;
  maxFontSizeMultiplier?: number;
}

export function Chip({
  label,
  text = label,
  selected,
  role = 'radio',
  maxFontSizeMultiplier = 2,
  style,
  ...props
}: ChipProps) {
  return (
    <Pressable
      label={label}
      role={role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      <Text
        variant={selected ? 'bodyStrong' : 'bodyMedium'}
        color={selected ? 'onButton' : 'default'}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.button },
});
