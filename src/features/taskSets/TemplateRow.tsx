import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/theme';

import type { Template } from './content';

interface TemplateRowProps {
  template: Template;
  onPress: () => void;
  onMove: (offset: number) => void;
}

/** A row of a Sortable.Grid. Screen readers move it with its accessibility actions. */
export function TemplateRow({ template, onPress, onMove }: TemplateRowProps) {
  const { t } = useTranslation('taskSets');
  const photoText = template.photoRequired ? t('task.photoRequired') : undefined;
  return (
    <ListRow
      title={template.title}
      label={[template.title, photoText].filter(Boolean).join(', ')}
      accessibilityHint={t('task.editTitle')}
      accessibilityActions={[
        { name: 'moveUp', label: t('task.moveUp') },
        { name: 'moveDown', label: t('task.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPress={onPress}
      leadingAction={
        <Sortable.Handle>
          <View aria-hidden testID="drag-handle" style={styles.handle}>
            <Icon name="draggable" color="muted" />
          </View>
        </Sortable.Handle>
      }
      trailing={<Icon name="pencil-line" color="muted" />}
    >
      <PhotoRequiredLabel template={template} />
    </ListRow>
  );
}

export function ReadOnlyTemplateRow({ template }: { template: Template }) {
  return (
    <ListRow title={template.title}>
      {template.instructions ? <Text color="muted">{template.instructions}</Text> : null}
      <PhotoRequiredLabel template={template} />
    </ListRow>
  );
}

function PhotoRequiredLabel({ template }: { template: Template }) {
  const { t } = useTranslation('taskSets');
  if (!template.photoRequired) return null;
  return (
    <Text variant="caption" color="primary">
      {t('task.photoRequired')}
    </Text>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.target,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
