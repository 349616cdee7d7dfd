import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, useListCentreMembersQuery } from '@/api';
import { CheckRow } from '@/components/form/CheckRow';
import { FormError } from '@/components/form/FormError';
import { OptionSheet } from '@/components/form/OptionSheet';
import { SelectField } from '@/components/form/SelectField';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { getQueryData } from '@/features/connection';

import type { AssignmentValues } from './assignmentValues';

/** A longer list would push the schedule and the submit button out of view. */
const maxInlinePersonCount = 5;

interface PeopleFieldProps {
  control: Control<AssignmentValues>;
  centreId: string;
}

export function PeopleField({ control, centreId }: PeopleFieldProps) {
  const { t } = useTranslation(['taskSets', 'common']);
  const [isSheetVisible, setSheetVisible] = useState(false);
  const query = useListCentreMembersQuery({ id: centreId });
  const staff = getQueryData(query)?.items.filter(({ role }) => role === 'staff');
  const { field, fieldState } = useController({
    control,
    name: 'userIds',
    rules: {
      validate: (userIds, { target }) =>
        target !== 'people' || userIds.length > 0 || t('assign.peopleRequired'),
    },
  });
  const errorMessage = fieldState.error?.message;
  // Dropping the ids of people who have left keeps a rejected choice correctable.
  const selectedIds = field.value.filter((userId) => staff?.some(({ id }) => id === userId));

  if (!staff && !query.error) return <SkeletonList rowCount={2} />;
  if (!staff) {
    return (
      <Banner
        text={getErrorMessage(query.error)}
        actionLabel={t('common:actions.retry')}
        onPress={() => void query.refetch()}
      />
    );
  }

  if (staff.length > maxInlinePersonCount) {
    return (
      <>
        <SelectField
          label={t('assign.people')}
          text={selectedIds.length > 0 ? t('personCount', { count: selectedIds.length }) : ''}
          placeholder={t('assign.choosePeople')}
          icon="group-line"
          error={errorMessage}
          onPress={() => setSheetVisible(true)}
        />
        <OptionSheet
          multiple
          visible={isSheetVisible}
          onClose={() => setSheetVisible(false)}
          title={t('assign.choosePeople')}
          options={staff.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
            avatar: true,
          }))}
          value={selectedIds}
          onChange={field.onChange}
        />
      </>
    );
  }

  return (
    <View>
      {staff.length === 0 && <Banner tone="info" text={t('assign.noStaff')} />}
      {staff.map(({ id, displayName }) => (
        <CheckRow
          key={id}
          flush
          title={displayName}
          leading={<Avatar name={displayName} />}
          value={selectedIds.includes(id)}
          onChange={(isChecked) =>
            field.onChange(
              isChecked ? [...selectedIds, id] : selectedIds.filter((userId) => userId !== id),
            )
          }
        />
      ))}
      <FormError message={errorMessage} />
    </View>
  );
}
