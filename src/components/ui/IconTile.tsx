import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, tones } from '@/theme';

import type { IconName } from './glyphs';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = sizes.iconTile, round }: IconTileProps) {
  const shape = { width: size, height: size, borderRadius: round ? radii.round : radii.control };
  const iconSize = Math.round(size * (size > sizes.control ? 0.45 : 0.55));
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={iconSize} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
