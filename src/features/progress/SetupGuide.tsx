import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SetupProgress } from '@/api';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/features/session';

/** Leads an admin through the first steps, and tells a manager which step is theirs. */
export function SetupGuide({ setup }: { setup: SetupProgress }) {
  const { t } = useTranslation(['progress', 'common']);
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const openTaskSets = () => navigation.navigate('Tabs', { screen: 'TaskSets' });

  if (role !== 'admin') {
    const step = setup.hasStaff ? 'assign' : 'wait';
    return (
      <EmptyState
        icon={setup.hasStaff ? 'task-line' : 'team-line'}
        title={t(`setup.manager.${step}Title`)}
        body={t(`setup.manager.${step}Body`)}
        action={{ label: t('setup.tasks.action'), icon: 'task-line', onPress: openTaskSets }}
      />
    );
  }

  const steps = [
    {
      key: 'centre',
      icon: 'building-line',
      isDone: setup.hasCentre,
      open: () => navigation.navigate('CentreForm'),
    },
    {
      key: 'people',
      icon: 'user-add-line',
      isDone: setup.hasStaff,
      open: () => navigation.navigate('UserForm'),
    },
    { key: 'tasks', icon: 'task-line', isDone: setup.hasAssignment, open: openTaskSets },
  ] as const;
  const nextStep = steps.find(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Stack>
      <SectionHeading
        title={t('setup.title')}
        trailing={<Pill label={t('fraction', { part: doneCount, whole: steps.length })} />}
      />
      <Text color="muted">{t('setup.body')}</Text>
      <Group>
        {steps.map((step) => (
          <ListRow
            key={step.key}
            title={t(`setup.${step.key}.title`)}
            leading={
              step.isDone ? (
                <IconTile icon="check-line" tone="success" />
              ) : (
                <IconTile icon={step.icon} tone={step === nextStep ? 'primary' : 'neutral'} />
              )
            }
          >
            <Text color={step.isDone ? 'success' : 'muted'}>
              {step.isDone ? t('common:actions.done') : t(`setup.${step.key}.body`)}
            </Text>
          </ListRow>
        ))}
      </Group>
      {nextStep && (
        <Button
          label={t(`setup.${nextStep.key}.action`)}
          icon={nextStep.icon}
          onPress={nextStep.open}
        />
      )}
    </Stack>
  );
}
