import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const effects = {
  erased: {
    icon: 'close-circle-line',
    color: 'danger',
    keys: ['erased.identity', 'erased.sessions', 'erased.alerts', 'erased.photos'],
  },
  kept: {
    icon: 'checkbox-circle-line',
    color: 'success',
    keys: ['kept.records', 'kept.totals'],
  },
} as const;

/** Lists what a completed deletion request erases, or what it keeps. */
export function DeletionEffects({ kind }: { kind: keyof typeof effects }) {
  const { t } = useTranslation('account');
  const { icon, color, keys } = effects[kind];

  return (
    <Stack gap="sm">
      <Text role="heading" variant="bodyStrong">
        {t(`${kind}.title`)}
      </Text>
      {keys.map((key) => (
        <Row key={key} gap="sm" align="flex-start">
          <View style={styles.icon}>
            <Icon name={icon} size={20} color={color} />
          </View>
          <Text color="muted">{t(key)}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });
