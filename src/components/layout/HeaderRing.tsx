import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

const collapsedHeight = 24;
/** Fraction of the collapse at which the ring has faded out and the bar starts to fade in. */
const crossfadePoint = 0.7;

export interface HeaderRingContent {
  /** Null shows a skeleton in place of the percentage, and of `content` when that is absent. */
  percent: number | null;
  /** With a null `percent`: there is nothing to count, so the ring shows a dash. */
  isEmpty?: boolean;
  /** Accessibility label of the ring. */
  label?: string;
  /** Shown beside the ring. */
  content?: ReactNode;
}

interface HeaderRingProps extends HeaderRingContent {
  /** How far the header has shrunk, from 0 to `collapseDistance`. */
  collapseOffset: Readonly<Pick<SharedValue<number>, 'get'>>;
  collapseDistance: number;
  onCollapseDistanceChange: (distance: number) => void;
}

/** The ring row of the header. On scroll it gives way to a slim bar, without a layout change. */
export function HeaderRing({
  percent,
  isEmpty,
  label,
  content,
  collapseOffset,
  collapseDistance,
  onCollapseDistanceChange,
}: HeaderRingProps) {
  const isWindowNarrow = useIsWindowNarrow();
  const [isBarVisible, setIsBarVisible] = useState(false);
  const crossfadeOffset = Math.max(collapseDistance * crossfadePoint, 1);

  useAnimatedReaction(
    () => collapseOffset.get() > crossfadeOffset,
    (isPastCrossfade, wasPastCrossfade) => {
      if (isPastCrossfade !== Boolean(wasPastCrossfade))
        scheduleOnRN(setIsBarVisible, isPastCrossfade);
    },
  );

  const ringStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - collapseOffset.get() / crossfadeOffset, 0),
    transform: [{ translateY: -collapseOffset.get() }],
  }));
  const barStyle = useAnimatedStyle(() => ({
    opacity: Math.max(
      (collapseOffset.get() - crossfadeOffset) / (collapseDistance - crossfadeOffset),
      0,
    ),
  }));

  return (
    <View
      style={styles.clip}
      onLayout={({ nativeEvent }) =>
        onCollapseDistanceChange(Math.max(nativeEvent.layout.height - collapsedHeight, 0))
      }
    >
      <Animated.View style={ringStyle}>
        <Row gap="lg">
          <ProgressRing
            percent={percent}
            isEmpty={isEmpty}
            label={label}
            size={isWindowNarrow ? 80 : 96}
          />
          <Stack gap="xs" fill>
            {content ??
              (percent === null && (
                <Stack>
                  <Skeleton onHeader width="70%" height={18} />
                  <Skeleton onHeader width="50%" height={14} />
                </Stack>
              ))}
          </Stack>
        </Row>
      </Animated.View>
      {isBarVisible && percent !== null && (
        <Animated.View aria-hidden style={[styles.bar, barStyle]}>
          <Stack fill>
            <ProgressBar percent={percent} thick onHeader />
          </Stack>
          <Text variant="bodyStrong" allowFontScaling={false}>{`${percent}%`}</Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'box-none' },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: collapsedHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
