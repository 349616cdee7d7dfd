import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from '@/components/ui/maxFontScaleContext';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/theme';

import { BackButton } from './BackButton';
import { HeaderRing, type HeaderRingContent } from './HeaderRing';
import { ScreenContext } from './screenContext';

// The header does not scroll, so at the full font scale it would leave no room for the body.
const maxHeaderFontScale = 1.4;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** The button that leaves a stack screen. */
  leading?: 'back' | 'close';
  /** Shown at the end of the title row. */
  action?: ReactNode;
  /** Shown in the band under the title row. */
  headerContent?: ReactNode;
  /** Shrinks on scroll. The screen's first child must then be its List or ScrollBody. */
  ring?: HeaderRingContent;
  /** Fixed under the band. Takes no space when it renders nothing. */
  banner?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  action,
  headerContent,
  ring,
  banner,
  onCollapseDistanceChange,
}: ScreenHeaderProps & { onCollapseDistanceChange: (distance: number) => void }) {
  const insets = useSafeAreaInsets();
  const { scrollOffset, collapseDistance } = use(ScreenContext);
  const collapseOffset = useDerivedValue(() =>
    clamp(scrollOffset?.get() ?? 0, 0, collapseDistance),
  );
  const collapseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -collapseOffset.get() }],
  }));
  const isTitleOnly = !subtitle && !headerContent && !ring;

  return (
    <MaxFontScaleContext value={maxHeaderFontScale}>
      <View style={styles.header}>
        <View
          style={[
            styles.band,
            { paddingTop: insets.top + spacing.sm },
            isTitleOnly && styles.slimBand,
          ]}
        >
          <Animated.View style={[StyleSheet.absoluteFill, collapseStyle]}>
            <LinearGradient
              colors={[colors.headerGradientStart, colors.headerGradientEnd]}
              start={{ x: 0.3, y: 0 }}
              end={{ x: 0.7, y: 1 }}
              style={styles.gradient}
            />
          </Animated.View>
          {title !== undefined && (
            <Row style={styles.titleRow}>
              {leading && <BackButton kind={leading} />}
              <Stack gap="none" fill>
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text color="headerMuted" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </Stack>
              {action}
            </Row>
          )}
          {headerContent}
          {ring && (
            <HeaderRing
              {...ring}
              collapseOffset={collapseOffset}
              collapseDistance={collapseDistance}
              onCollapseDistanceChange={onCollapseDistanceChange}
            />
          )}
        </View>
        <Animated.View style={[styles.banner, collapseStyle]}>
          {/* The gap before the banner exists only when the banner renders an element. */}
          <View />
          {banner}
        </Animated.View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, pointerEvents: 'box-none' },
  band: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  slimBand: { paddingBottom: spacing.sm },
  gradient: {
    flex: 1,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  titleRow: { minHeight: sizes.target },
  banner: { gap: spacing.md, paddingHorizontal: spacing.lg, backgroundColor: colors.background },
});
