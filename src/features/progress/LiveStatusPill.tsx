import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useLiveStatus } from '@/features/liveUpdates';

const appearances = {
  live: { icon: 'record-circle-fill', tone: 'primary' },
  polling: { icon: 'refresh-line', tone: 'info' },
  offline: { icon: 'cloud-off-line', tone: 'warning' },
} as const;

export function LiveStatusPill() {
  const { t } = useTranslation('progress');
  const status = useLiveStatus();
  return <Pill label={t(`live.${status}`)} {...appearances[status]} />;
}
