import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, type RecordType, type RequestError } from '@/api';
import { Sheet } from '@/components/layout/Sheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/glyphs';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme';

import { useExport, type ExportFilter, type FailedExport, type PendingExport } from './useExport';

const appearances: Record<RecordType, { icon: IconName; tone: Tone }> = {
  tasks: { icon: 'checkbox-circle-line', tone: 'primary' },
  issues: { icon: 'error-warning-line', tone: 'danger' },
  visitors: { icon: 'id-card-line', tone: 'info' },
  service_requests: { icon: 'service-line', tone: 'violet' },
};

const recordTypes = Object.keys(appearances) as RecordType[];

interface ExportSheetProps {
  visible: boolean;
  onClose: () => void;
  subtitle: string;
  filter: ExportFilter;
}

export function ExportSheet({ visible, onClose, subtitle, filter }: ExportSheetProps) {
  const { t } = useTranslation(['reports', 'common']);
  const { state, start, reset } = useExport(filter, close);

  function close() {
    reset();
    onClose();
  }

  return (
    <Sheet visible={visible} onClose={close} title={t('export.title')} subtitle={subtitle}>
      {state?.status === 'running' ? (
        <>
          <RunningExport state={state} />
          <Button variant="tonal" label={t('common:actions.cancel')} onPress={reset} />
        </>
      ) : (
        <>
          {state && <ExportFailure state={state} onRetry={() => void start(state.recordType)} />}
          <View>
            {recordTypes.map((recordType) => (
              <ListRow
                key={recordType}
                flush
                chevron
                title={t(`export.types.${recordType}`)}
                leading={<IconTile {...appearances[recordType]} />}
                onPress={() => void start(recordType)}
              />
            ))}
          </View>
          <Text color="muted">{t('export.note')}</Text>
        </>
      )}
    </Sheet>
  );
}

function RunningExport({ state }: { state: PendingExport }) {
  const { t } = useTranslation('reports');
  const { recordType, progress } = state;
  return (
    <View aria-busy>
      <ListRow
        flush
        title={t(`export.types.${recordType}`)}
        subtitle={
          progress
            ? t('export.progress', {
                received: progress.receivedRowCount,
                count: progress.rowCount,
              })
            : t('export.preparing')
        }
        leading={<IconTile {...appearances[recordType]} />}
        trailing={<Spinner />}
      />
      <ProgressBar
        thick
        percent={progress ? (100 * progress.receivedRowCount) / progress.rowCount : 0}
      />
    </View>
  );
}

function ExportFailure({ state, onRetry }: { state: FailedExport; onRetry: () => void }) {
  const { t } = useTranslation(['reports', 'common']);
  if (state.status === 'empty') {
    return <Banner tone="info" icon="inbox-line" text={t(`export.empty.${state.recordType}`)} />;
  }

  const getRequestErrorText = (error: RequestError) =>
    error.code === 'network_error' ? t('export.needsConnection') : getErrorMessage(error);
  return (
    <Banner
      tone="danger"
      icon="error-warning-line"
      text={
        state.status === 'requestFailed'
          ? getRequestErrorText(state.error)
          : t(`export.${state.status}`)
      }
      actionLabel={t('common:actions.retry')}
      onPress={onRetry}
    />
  );
}
