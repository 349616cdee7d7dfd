import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ForegroundColor, getForegroundColor, type TextVariant, typography } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'default', align, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: getForegroundColor(color), textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
