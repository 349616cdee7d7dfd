import type { ComponentProps } from 'react';
import type { ViewStyle } from 'react-native';

import { Stack } from './Stack';

interface RowProps extends ComponentProps<typeof Stack> {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

/** Horizontal layout with a spacing token between children. */
export function Row({ align = 'center', justify, wrap, style, ...props }: RowProps) {
  return (
    <Stack
      align={align}
      style={[
        { flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
      {...props}
    />
  );
}
