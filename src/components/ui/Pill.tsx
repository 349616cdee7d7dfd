import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '@/theme';

import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  accessibilityLabel?: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, accessibilityLabel, tone = 'primary', icon }: PillProps) {
  return (
    // The outer row keeps the pill at its content width in a column.
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
        {icon && <Icon name={icon} size={16} color={tone} />}
        <Text variant="captionStrong" color={tone} aria-label={accessibilityLabel}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
});
