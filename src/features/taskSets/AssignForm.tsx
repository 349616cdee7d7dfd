import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFormError, type Centre } from '@/api';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/showToast';
import { Text } from '@/components/ui/Text';
import { CentreField, toCentreDate } from '@/features/centres';
import { useNow } from '@/features/connection';
import { isoWeekdays } from '@/i18n/format';

import { type AssignmentValues, toAssignmentBody } from './assignmentValues';
import { CentresField } from './CentresField';
import { PeopleField } from './PeopleField';
import { ScheduleFields } from './ScheduleFields';
import { useAssignTaskSet } from './useAssignTaskSet';

export interface AssignedTaskSet {
  id: string;
  name: string;
  taskCount: number;
}

interface AssignFormProps {
  taskSet: AssignedTaskSet;
  centres: Centre[];
  defaultCentre: Centre;
  onDirtyChange: (isDirty: boolean) => void;
  onAssigned: () => void;
}

export function AssignForm({
  taskSet,
  centres,
  defaultCentre,
  onDirtyChange,
  onAssigned,
}: AssignFormProps) {
  const { t } = useTranslation('taskSets');
  const nowMs = useNow();
  const assignTaskSet = useAssignTaskSet(taskSet.id);
  const form = useForm<AssignmentValues>({
    defaultValues: {
      target: 'people',
      centreId: defaultCentre.id,
      userIds: [],
      centreIds: [defaultCentre.id],
      weekdays: [...isoWeekdays],
      startDate: null,
      endDate: null,
    },
  });
  const { control, formState, setValue } = form;
  const [target, centreId, userIds, centreIds] = useWatch({
    control,
    name: ['target', 'centreId', 'userIds', 'centreIds'],
  });

  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);
  useEffect(() => setValue('userIds', []), [centreId, setValue]);

  const isForPeople = target === 'people';
  const selectedCentres = centres.filter(({ id }) =>
    isForPeople ? id === centreId : centreIds.includes(id),
  );
  const today = toCentreDate(nowMs, (selectedCentres[0] ?? defaultCentre).utcOffsetMinutes);
  const personCount = isForPeople
    ? userIds.length
    : selectedCentres.reduce((sum, { staffCount }) => sum + staffCount, 0);
  const summary = [
    personCount > 0 &&
      t(taskSet.taskCount === 1 ? 'assign.summaryOneTask' : 'assign.summary', {
        count: personCount,
        taskCount: taskSet.taskCount,
      }),
    !isForPeople && t('assign.laterStaff'),
  ].filter(Boolean);

  function getSubmitLabel() {
    const count = isForPeople ? userIds.length : centreIds.length;
    if (count === 0) return t('assign.action');
    return t(isForPeople ? 'assign.submitPeople' : 'assign.submitCentres', { count });
  }

  function changeTarget(newTarget: AssignmentValues['target']) {
    if (newTarget === 'centres' && centreIds.length <= 1) setValue('centreIds', [centreId]);
    setValue('target', newTarget);
  }

  const submission = useFormSubmit(form, async (values) => {
    const { error, hasUnconfirmedAttempt } = await assignTaskSet(toAssignmentBody(values));
    if (error) return applyFormError(form, error);
    if (hasUnconfirmedAttempt) showToast('info', t('assign.checkEarlier'));
    else showToast('success', t('assign.done', { name: taskSet.name }));
    onAssigned();
    return null;
  });

  return (
    <>
      {isForPeople && <CentreField control={control} name="centreId" />}
      {!isForPeople && centres.length > 1 && <CentresField control={control} centres={centres} />}
      <SegmentedControl
        label={t('assign.target')}
        options={[
          { value: 'centres', label: t('assign.wholeCentre') },
          { value: 'people', label: t('assign.choosePeople') },
        ]}
        value={target}
        onChange={changeTarget}
      />
      {isForPeople && <PeopleField control={control} centreId={centreId} />}
      <ScheduleFields control={control} today={today} />
      {summary.length > 0 && <Text color="muted">{summary.join(' ')}</Text>}
      <SubmitButton label={getSubmitLabel()} submission={submission} />
    </>
  );
}
