import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { selectDraft } from '@/features/drafts';
import { useAppSelector } from '@/store';

import { newIssueDraftKey } from './draftKeys';

/** Leads back to an issue that was being written when the app was closed. */
export function DraftBanner() {
  const { t } = useTranslation('issues');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasDraft = useAppSelector((state) => selectDraft(state, newIssueDraftKey) !== undefined);
  if (!hasDraft || !isFocused) return null;

  return (
    <Banner
      tone="info"
      icon="edit-line"
      text={t('list.draft')}
      onPress={() => navigation.navigate('RaiseIssue')}
    />
  );
}
