import { useTranslation } from 'react-i18next';

import type { IssueStatus } from '@/api';
import { Pill } from '@/components/ui/Pill';

import { statusAppearances } from './statuses';

export function IssueStatusPill({ status }: { status: IssueStatus }) {
  const { t } = useTranslation('issues');
  return <Pill label={t(`statuses.${status}`)} {...statusAppearances[status]} />;
}
