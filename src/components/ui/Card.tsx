import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Pressable } from './Pressable';

type CardProps = {
  children: ReactNode;
  /** 12 dp of padding instead of 16 dp. */
  dense?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

/** A pressable card is one screen reader element, so it must not contain another control. */
export function Card({ dense, style, onPress, label, ...props }: CardProps) {
  const cardStyle = [styles.card, dense && styles.dense, style];
  if (onPress) return <Pressable label={label} onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  dense: { padding: spacing.md },
});
