import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmployeeSort, SortOrder } from '@/api';
import { HeaderSelect } from '@/components/form/HeaderSelect';
import { OptionSheet } from '@/components/form/OptionSheet';

export const employeeSorts = {
  lowest: { sort: 'completion', order: 'asc' },
  highest: { sort: 'completion', order: 'desc' },
  name: { sort: 'name', order: 'asc' },
  centre: { sort: 'centre', order: 'asc' },
  mostPending: { sort: 'pending', order: 'desc' },
  fewestPending: { sort: 'pending', order: 'asc' },
  mostDone: { sort: 'done', order: 'desc' },
  fewestDone: { sort: 'done', order: 'asc' },
} as const satisfies Record<string, { sort: EmployeeSort; order: SortOrder }>;

export type EmployeeSortKey = keyof typeof employeeSorts;

const sortKeys = Object.keys(employeeSorts) as EmployeeSortKey[];

interface EmployeeSortSelectProps {
  value: EmployeeSortKey;
  onChange: (value: EmployeeSortKey) => void;
}

export function EmployeeSortSelect({ value, onChange }: EmployeeSortSelectProps) {
  const { t } = useTranslation('progress');
  const [isSheetVisible, setSheetVisible] = useState(false);
  return (
    <>
      <HeaderSelect
        fill
        label={t('sort.label')}
        text={t(`sort.${value}`)}
        icon="arrow-up-down-line"
        onPress={() => setSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t('sort.label')}
        options={sortKeys.map((key) => ({ value: key, label: t(`sort.${key}`) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
