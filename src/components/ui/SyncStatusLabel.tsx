import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Row } from './Row';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface SyncStatusLabelProps {
  /** Without a status, only `prefix` is shown. */
  status?: 'sending' | 'pending' | 'failed' | null;
  /** Caption before the status, as in "11:20 · Pending sync". */
  prefix?: string;
}

export function SyncStatusLabel({ status, prefix }: SyncStatusLabelProps) {
  const { t } = useTranslation();
  if (!status)
    return prefix ? (
      <Text variant="caption" color="muted">
        {prefix}
      </Text>
    ) : null;

  const color = status === 'failed' ? 'danger' : 'warning';
  return (
    <Row gap="xs" wrap>
      {prefix ? <Text variant="caption" color="muted">{`${prefix} ·`}</Text> : null}
      <Row gap="xs">
        {status === 'sending' ? (
          <Spinner color={color} size={16} />
        ) : (
          <Icon
            name={status === 'failed' ? 'error-warning-line' : 'refresh-line'}
            size={16}
            color={color}
          />
        )}
        <Text variant="caption" color={color}>
          {t(`syncStatus.${status}`)}
        </Text>
      </Row>
    </Row>
  );
}
