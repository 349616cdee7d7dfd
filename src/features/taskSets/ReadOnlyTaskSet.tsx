import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type TaskSet } from '@/api';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { areas } from '@/components/ui/areas';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { type QueryResult, SyncBanner, useRefresh } from '@/features/connection';

import { AreaHeaderRow } from './AreaHeaderRow';
import { TaskSetMenu } from './TaskSetMenu';
import { ReadOnlyTemplateRow } from './TemplateRow';

/** A set that is assigned outside the manager's centres. */
export function ReadOnlyTaskSet({ taskSet, query }: { taskSet: TaskSet; query: QueryResult }) {
  const { t } = useTranslation('taskSets');
  const navigation = useNavigation();
  const sections = areas
    .map((area) => ({ area, templates: taskSet.templates.filter((item) => item.area === area) }))
    .filter(({ templates }) => templates.length > 0);

  function openDuplicate() {
    navigation.dispatch(StackActions.replace('TaskSetEditor', { duplicatedTaskSetId: taskSet.id }));
  }

  return (
    <Screen
      title={taskSet.name}
      leading="back"
      action={<TaskSetMenu taskSet={taskSet} />}
      banner={<SyncBanner query={query} />}
      footer={
        <Button icon="file-copy-line" label={t('editor.duplicate')} onPress={openDuplicate} />
      }
    >
      <ScrollBody {...useRefresh(query)}>
        <Banner tone="info" text={getErrorMessage({ code: 'task_set_assigned_elsewhere' })} />
        {sections.map(({ area, templates }) => (
          <Group key={area}>
            <AreaHeaderRow area={area} taskCount={templates.length} />
            {templates.map((template) => (
              <ReadOnlyTemplateRow key={template.id} template={template} />
            ))}
          </Group>
        ))}
      </ScrollBody>
    </Screen>
  );
}
