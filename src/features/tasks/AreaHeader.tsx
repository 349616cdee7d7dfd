import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Area, DailyTask } from '@/api';
import { AreaTile } from '@/components/ui/AreaTile';
import { GroupItem } from '@/components/ui/GroupItem';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';
import { useIsWindowNarrow } from '@/theme/useIsWindowNarrow';

import { isAllDone, useTaskCounts } from './taskCounts';

interface AreaHeaderProps {
  area: Area;
  fetchedTasks: readonly DailyTask[];
  isFirstArea: boolean;
  isCollapsed: boolean;
  onToggle(area: Area): void;
}

export const AreaHeader = memo(function AreaHeader({
  area,
  fetchedTasks,
  isFirstArea,
  isCollapsed,
  onToggle,
}: AreaHeaderProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const isWindowNarrow = useIsWindowNarrow();
  const counts = useTaskCounts(fetchedTasks);
  const { doneCount, totalCount } = counts;
  const name = t(`common:areas.${area}`);
  const countText = `${doneCount}/${totalCount}`;

  // In a narrow window the wider pill would wrap the title, and move the rows below it.
  const count =
    isAllDone(counts) && !isWindowNarrow ? (
      <Pill icon="check-line" label={countText} />
    ) : (
      <Text variant="bodyStrong" color={isAllDone(counts) ? 'primary' : 'muted'}>
        {countText}
      </Text>
    );

  return (
    <View style={!isFirstArea && styles.spaced}>
      <GroupItem isFirst isLast={isCollapsed}>
        <ListRow
          title={name}
          titleVariant={isWindowNarrow ? 'bodyStrong' : 'heading'}
          label={t('areaLabel', { name, doneCount, totalCount })}
          aria-expanded={!isCollapsed}
          leading={<AreaTile area={area} />}
          trailing={
            <>
              {count}
              <Icon name={isCollapsed ? 'arrow-down-s-line' : 'arrow-up-s-line'} color="muted" />
            </>
          }
          onPress={() => onToggle(area)}
        />
      </GroupItem>
    </View>
  );
});

const styles = StyleSheet.create({ spaced: { paddingTop: spacing.md } });
