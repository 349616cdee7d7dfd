import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

/** Vertical layout with a spacing token between children. */
export function Stack({ gap = 'md', align, fill, style, ...props }: StackProps) {
  return (
    <View
      style={[
        { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align },
        fill && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
