import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Group } from './Group';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Group accessible aria-busy aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
          <Stack gap="sm" fill>
            <Skeleton width={`${80 - (index % 3) * 15}%`} />
            <Skeleton width="35%" height={12} />
          </Stack>
        </Row>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.row, paddingHorizontal: spacing.lg } });
