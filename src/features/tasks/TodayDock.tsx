import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { MaxFontScaleContext } from '@/components/ui/maxFontScaleContext';
import { SyncBanner, type QueryResult } from '@/features/connection';
import { colors, spacing } from '@/theme';

const maxBannerFontScale = 1.2;

interface TodayDockProps {
  /** Adds a failed refresh to what the banner reports. */
  query?: QueryResult;
  onHeightChange(height: number): void;
}

/**
 * "Raise issue" and the sync banner. The banner floats here and not under the header, because it
 * often appears just after a tick, when it would push the rows away from the finger.
 */
export function TodayDock({ query, onHeightChange }: TodayDockProps) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const [hasBanner, setHasBanner] = useState(false);
  return (
    <View
      style={styles.dock}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View style={styles.button}>
        <FloatingButton
          icon="flag-line"
          label={t('raiseIssue')}
          onPress={() => navigation.navigate('RaiseIssue')}
        />
      </View>
      <View
        style={hasBanner && styles.banner}
        onLayout={({ nativeEvent }) => setHasBanner(nativeEvent.layout.height > 0)}
      >
        {hasBanner && <View style={styles.backdrop} />}
        <MaxFontScaleContext value={maxBannerFontScale}>
          <SyncBanner query={query} />
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  button: { alignSelf: 'flex-end' },
  banner: { marginTop: spacing.lg },
  // Hides the rows between the banner and the tab bar.
  backdrop: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.lg,
    bottom: -spacing.lg,
    left: -spacing.lg,
    backgroundColor: colors.background,
  },
});
