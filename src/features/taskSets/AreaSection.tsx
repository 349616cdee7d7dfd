import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { Area } from '@/api';
import { GroupItem } from '@/components/ui/GroupItem';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { colors, radii, sizes } from '@/theme';

import { AreaHeaderRow } from './AreaHeaderRow';
import type { Template } from './content';
import { TemplateRow } from './TemplateRow';

interface AreaSectionProps {
  area: Area;
  templates: Template[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onAdd: () => void;
  onEdit: (template: Template) => void;
  onMove: (templateId: string, offset: number) => void;
}

export function AreaSection({
  area,
  templates,
  scrollRef,
  onAdd,
  onEdit,
  onMove,
}: AreaSectionProps) {
  const { t } = useTranslation(['taskSets', 'common']);
  return (
    <View style={styles.card}>
      <AreaHeaderRow area={area} taskCount={templates.length} />
      {templates.length > 0 && (
        <Sortable.Grid
          data={templates}
          customHandle
          dragActivationDelay={0}
          overDrag="none"
          activeItemScale={1.02}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollRef}
          keyExtractor={({ id }) => id}
          onDragEnd={({ key, fromIndex, toIndex }) => onMove(key, toIndex - fromIndex)}
          renderItem={({ item }) => (
            <GroupItem isFirst={false} isLast={false}>
              <TemplateRow
                template={item}
                onPress={() => onEdit(item)}
                onMove={(offset) => onMove(item.id, offset)}
              />
            </GroupItem>
          )}
        />
      )}
      <GroupItem isFirst={false} isLast>
        <ListRow
          title={t('task.add')}
          label={t('task.addTo', { area: t(`common:areas.${area}`) })}
          titleVariant="bodyStrong"
          titleColor="primary"
          leading={
            <View style={styles.icon}>
              <Icon name="add-line" color="primary" />
            </View>
          }
          onPress={onAdd}
        />
      </GroupItem>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface },
  icon: { width: sizes.iconTile, alignItems: 'center' },
});
