import { type Ref, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ForegroundColor, getForegroundColor, type TextVariant, typography } from '@/theme';

import { MaxFontScaleContext } from './maxFontScaleContext';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'default', align, style, ...props }: TextProps) {
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: getForegroundColor(color), textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
