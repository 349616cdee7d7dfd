import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';

import { spacing } from '@/theme';

import { type RefreshProps, useBodyScroll } from './useBodyScroll';

interface ScrollBodyProps extends RefreshProps {
  ref?: AnimatedRef<Animated.ScrollView>;
  children: ReactNode;
}

/** Scrolling body with the screen margins and 12 dp between children. */
export function ScrollBody({ ref, children, ...refreshProps }: ScrollBodyProps) {
  const { frameStyle, contentPadding, scrollProps } = useBodyScroll(refreshProps);
  return (
    <View style={frameStyle}>
      <Animated.ScrollView
        ref={ref}
        contentContainerStyle={[styles.content, contentPadding]}
        {...scrollProps}
      >
        {children}
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
