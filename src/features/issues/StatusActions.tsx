import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Issue, IssueStatus } from '@/api';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';

import { actionAppearances, getTransitionAction } from './statuses';

interface StatusActionsProps {
  issue: Issue;
  isSaving: boolean;
  onSelectStatus: (status: IssueStatus) => void;
  /** Listed in the sheet after the transitions. */
  otherActions: SheetAction[];
}

/** The next step as the main button, beside a sheet of every allowed action. */
export function StatusActions({
  issue,
  isSaving,
  onSelectStatus,
  otherActions,
}: StatusActionsProps) {
  const { t } = useTranslation(['issues', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const transitionActions = issue.allowedTransitions.map((toStatus): SheetAction => {
    const action = getTransitionAction(issue.status, toStatus);
    return {
      ...actionAppearances[action],
      label: t(`actions.${action}`),
      subtitle: t(`actionHints.${action}`),
      onPress: () => onSelectStatus(toStatus),
    };
  });
  const [nextStep] = transitionActions;
  if (!nextStep) return null;

  return (
    <Row gap="sm">
      <Button
        fill
        variant={issue.status === 'resolved' ? 'tonal' : 'primary'}
        label={nextStep.label}
        icon={nextStep.icon}
        loading={isSaving}
        onPress={nextStep.onPress}
      />
      <IconButton
        large
        variant="tonal"
        icon="more-line"
        label={t('common:actions.more')}
        disabled={isSaving}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('actions.title')}
        actions={[...transitionActions, ...otherActions]}
      />
    </Row>
  );
}
