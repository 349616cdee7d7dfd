import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Stack } from '@/components/ui/Stack';
import { type TestLogin, useTestLogins } from '@/features/session';

interface TestLoginButtonsProps {
  disabled: boolean;
  onSelect: (login: TestLogin) => void;
}

/** Renders nothing unless the entry point hands logins to createApp. */
export function TestLoginButtons({ disabled, onSelect }: TestLoginButtonsProps) {
  const { t } = useTranslation(['auth', 'common']);
  const logins = useTestLogins();

  if (logins.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionHeading muted title={t('signIn.testLogins')} />
      <Group>
        {logins.map((login) => (
          <ListRow
            key={login.email}
            title={t(`common:roles.${login.role}`, { defaultValue: login.role })}
            subtitle={login.email}
            leading={<IconTile icon="user-line" tone="neutral" />}
            chevron
            disabled={disabled}
            onPress={() => onSelect(login)}
          />
        ))}
      </Group>
    </Stack>
  );
}
