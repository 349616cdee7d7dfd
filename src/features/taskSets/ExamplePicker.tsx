import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/layout/ActionSheet';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

import type { Content } from './content';
import { buildExampleContent, examples } from './examples';

interface ExamplePickerProps {
  /** Hides the row. The sheet stays mounted until it has closed. */
  isHidden: boolean;
  onSelect: (content: Content) => void;
}

export function ExamplePicker({ isHidden, onSelect }: ExamplePickerProps) {
  const { t } = useTranslation('taskSets');
  const [isSheetVisible, setSheetVisible] = useState(false);
  return (
    <>
      {!isHidden && (
        <Group>
          <ListRow
            title={t('examples.title')}
            titleVariant="bodyStrong"
            leading={<IconTile icon="file-list-3-line" />}
            chevron
            onPress={() => setSheetVisible(true)}
          />
        </Group>
      )}
      <ActionSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t('examples.title')}
        subtitle={t('examples.hint')}
        actions={examples.map((example) => ({
          label: t(`examples.names.${example.key}`),
          subtitle: t('taskCount', { count: example.templates.length }),
          icon: example.icon,
          onPress: () => onSelect(buildExampleContent(example)),
        }))}
      />
    </>
  );
}
