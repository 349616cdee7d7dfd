import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function NoInboxCard() {
  const { t } = useTranslation('auth');
  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon="shield-user-line" tone="info" />
        <Stack gap="none" fill>
          <Text variant="bodyStrong">{t('reset.noInboxTitle')}</Text>
          <Text color="muted">{t('reset.noInboxBody')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
