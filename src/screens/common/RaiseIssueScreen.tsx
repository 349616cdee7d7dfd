import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormBody } from '@/components/layout/FormBody';
import { Screen } from '@/components/layout/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';
import { useCentreFilter } from '@/features/centres';
import { useDraftGuard } from '@/features/drafts';
import { IssueFormFields } from '@/features/issues/IssueFormFields';
import { useIssueForm, type IssueValues } from '@/features/issues/useIssueForm';
import { selectFailedItems } from '@/features/outbox';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store';

/** The centre field takes no focus, so its error can be scrolled out of view. */
function reportMissingCentre({ centreId }: FieldErrors<IssueValues>) {
  if (centreId?.message) showToast('error', centreId.message);
}

export function RaiseIssueScreen({ navigation, route }: RootScreenProps<'RaiseIssue'>) {
  const { t } = useTranslation('issues');
  const store = useAppStore();
  const centreFilter = useCentreFilter();
  // Read once, since the item stops being failed when the form is submitted.
  const [failedItem] = useState(() =>
    selectFailedItems(store.getState())
      .filter((item) => item.kind === 'issue_create')
      .find(({ id }) => id === route.params?.failedIssueId),
  );
  const { form, draftKey, isDirty, isRestored, clearDraft, saveIssue } = useIssueForm(
    route.params?.area,
    failedItem,
  );
  const { discardSheet, allowLeave } = useDraftGuard(isDirty, clearDraft);
  const [isDraftNoticeVisible] = useState(isRestored && isDirty);
  const [isPhotoBusy, setIsPhotoBusy] = useState(false);

  function submitIssue(values: IssueValues) {
    saveIssue(values);
    // The list must show the issue that was just raised.
    if (centreFilter.centreId) centreFilter.setCentreId(values.centreId);
    allowLeave();
    navigation.popTo('Tabs', { screen: 'Issues', params: { scope: 'mine', status: 'open' } });
  }

  return (
    <Screen
      title={t(failedItem ? 'raise.editTitle' : 'raise.title')}
      leading="close"
      footer={
        <Button
          label={t('raise.submit')}
          disabled={isPhotoBusy}
          onPress={() => void form.handleSubmit(submitIssue, reportMissingCentre)()}
        />
      }
    >
      <FormBody>
        {isDraftNoticeVisible && (
          <Banner tone="info" icon="history-line" text={t('raise.draftRestored')} />
        )}
        <IssueFormFields form={form} draftKey={draftKey} onPhotoBusyChange={setIsPhotoBusy} />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
