import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { type ForegroundColor, getForegroundColor } from '@/theme';

interface SpinnerProps extends Omit<ActivityIndicatorProps, 'color'> {
  color?: ForegroundColor;
}

/** Decorative: the enclosing control announces its busy state. */
export function Spinner({ color = 'primary', ...props }: SpinnerProps) {
  return <ActivityIndicator aria-hidden color={getForegroundColor(color)} {...props} />;
}
