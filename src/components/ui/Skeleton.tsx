import { type DimensionValue, View } from 'react-native';

import { colors, radii } from '@/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  onHeader?: boolean;
}

export function Skeleton({ width = '100%', height = 16, onHeader }: SkeletonProps) {
  const backgroundColor = onHeader ? colors.headerControl : colors.raised;
  return <View style={{ width, height, borderRadius: radii.control, backgroundColor }} />;
}
