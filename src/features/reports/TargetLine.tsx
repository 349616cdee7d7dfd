import { Line } from 'react-native-svg';

import { colors } from '@/theme';

/** The dashed threshold line of a column chart, for use inside an Svg. */
export function TargetLine({ threshold }: { threshold: number | null }) {
  if (threshold === null) return null;
  const y = `${100 - threshold}%`;
  return <Line x1="0%" x2="100%" y1={y} y2={y} stroke={colors.mutedText} strokeDasharray="4 4" />;
}
