import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/theme';

/** Requires no provider, so it can render when one has failed. */
export function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="error-warning-line"
        tone="danger"
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('actions.retry'), icon: 'refresh-line', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
