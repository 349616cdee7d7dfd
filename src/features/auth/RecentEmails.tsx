import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { recentEmailRemoved, selectRecentEmails } from '@/features/preferences';
import { useAppDispatch, useAppSelector } from '@/store';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

export function RecentEmails({ onSelect }: { onSelect: (email: string) => void }) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const isWindowNarrow = useIsWindowNarrow();
  const emails = useAppSelector(selectRecentEmails);

  if (emails.length === 0) return null;
  return (
    <Group>
      {emails.map((email) => (
        <ListRow
          key={email}
          title={email}
          titleVariant="body"
          label={t('signIn.useEmail', { email })}
          leading={!isWindowNarrow && <Icon name="history-line" color="muted" />}
          onPress={() => onSelect(email)}
          trailingAction={
            <IconButton
              icon="close-line"
              color="muted"
              label={t('signIn.removeEmail', { email })}
              onPress={() => dispatch(recentEmailRemoved(email))}
            />
          }
        />
      ))}
    </Group>
  );
}
