import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

/** `threshold` is the target of every bar in the chart, or null when they differ. */
export function ChartHeading({ title, threshold }: { title: string; threshold: number | null }) {
  const { t } = useTranslation('progress');
  return (
    <Row gap="none" justify="space-between" wrap style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {threshold !== null && (
        <Text variant="caption" color="muted">
          {t('target', { threshold })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { columnGap: spacing.sm } });
