import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '@/theme';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Unlike the library's backdrop, it leaves the decision to close to `onPress`. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('actions.close')}
        onPress={onPress}
        style={styles.scrim}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } });
