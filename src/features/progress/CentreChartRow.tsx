import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CentreProgress } from '@/api';
import { GroupItem } from '@/components/ui/GroupItem';
import { spacing } from '@/theme';

import { BarRow } from './BarRow';
import { ChartHeading } from './ChartHeading';

interface CentreChartRowProps {
  centre: CentreProgress;
  isFirst: boolean;
  isLast: boolean;
  /** Null when the centres' thresholds differ. Each row then states its own. */
  sharedThreshold: number | null;
  /** Absent when `centre` is the only one in view. */
  onSelect?: (centreId: string) => void;
}

/** One centre's slice of the chart card, so that a long chart can be virtualized. */
export const CentreChartRow = memo(function CentreChartRow({
  centre,
  isFirst,
  isLast,
  sharedThreshold,
  onSelect,
}: CentreChartRowProps) {
  const { t } = useTranslation('progress');
  const { completionPercent, onTrackThreshold: threshold } = centre;

  function getStatus() {
    if (completionPercent === null) return t(centre.closed ? 'absence.closed' : 'noTasksToday');
    if (sharedThreshold !== null) return t(centre.onTrack ? 'chart.onTrack' : 'chart.belowTarget');
    return t(centre.onTrack ? 'chart.meetsOwnTarget' : 'chart.belowOwnTarget', { threshold });
  }

  return (
    <GroupItem
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.item, isFirst && styles.first, isLast && styles.last]}
    >
      {isFirst && (
        <ChartHeading
          title={t(isLast ? 'chart.singleTitle' : 'chart.title')}
          threshold={sharedThreshold}
        />
      )}
      <BarRow
        name={centre.name}
        status={getStatus()}
        percent={completionPercent}
        threshold={threshold}
        onPress={onSelect && (() => onSelect(centre.id))}
      />
    </GroupItem>
  );
});

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingHorizontal: spacing.lg, borderTopWidth: 0 },
  first: { paddingTop: spacing.lg },
  last: { paddingBottom: spacing.md },
});
