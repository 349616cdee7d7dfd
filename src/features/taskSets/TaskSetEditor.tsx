import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { getErrorCode, getWriteErrorMessage, type TaskSet } from '@/api';
import { FormError } from '@/components/form/FormError';
import { getTextError, maxLengths } from '@/components/form/rules';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/showToast';

import { type ConflictCode, conflictCodes, ConflictSheet } from './ConflictSheet';
import { type Content, getCopyName, maxTemplateCount } from './content';
import { ExamplePicker } from './ExamplePicker';
import { TaskSetMenu } from './TaskSetMenu';
import { TemplateList } from './TemplateList';
import { type Revision, useTaskSetDraft } from './useTaskSetDraft';
import { useTaskSetWrites } from './useTaskSetWrites';

interface TaskSetEditorProps {
  draftKey: string;
  /** The set to update. Without it, a save creates one. */
  taskSet?: TaskSet;
  /** Must keep its identity between renders. */
  latest: Revision;
  banner?: ReactNode;
}

export function TaskSetEditor({ draftKey, taskSet, latest, banner }: TaskSetEditorProps) {
  const { t } = useTranslation('taskSets');
  const navigation = useNavigation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const editing = useTaskSetDraft(draftKey, latest);
  const { draft, isDirty, updateDraft, clearStoredDraft } = editing;
  const { createTaskSet, updateTaskSet, isSaving } = useTaskSetWrites(editing.clientId);
  const { discardSheet, allowLeave } = useDiscardGuard(isDirty, clearStoredDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [conflictCode, setConflictCode] = useState<ConflictCode>('version_conflict');
  const [isConflictVisible, setConflictVisible] = useState(false);

  const nameError = getTextError(draft.name, {
    required: t('editor.nameRequired'),
    maxLength: maxLengths.title,
  });

  function getTemplatesError() {
    if (draft.templates.length === 0) return t('editor.tasksRequired');
    if (draft.templates.length <= maxTemplateCount) return undefined;
    return t('editor.tooManyTasks', { maxCount: maxTemplateCount });
  }

  function releaseDraft() {
    clearStoredDraft();
    allowLeave();
  }

  async function saveAsNew(content: Content) {
    const { data, error } = await createTaskSet(content);
    if (!data) return setErrorMessage(getWriteErrorMessage(error));
    showToast('success', t('editor.created'));
    releaseDraft();
    navigation.dispatch(StackActions.replace('TaskSetAssignments', { taskSetId: data.id }));
  }

  async function saveChanges(taskSetId: string) {
    const { error } = await updateTaskSet(taskSetId, draft.base.version, draft);
    const code = conflictCodes.find((candidate) => candidate === getErrorCode(error));
    if (code) {
      setConflictCode(code);
      return setConflictVisible(true);
    }
    if (error) return setErrorMessage(getWriteErrorMessage(error));
    showToast('success', t('editor.saved'));
    releaseDraft();
    navigation.goBack();
  }

  function submitDraft() {
    Keyboard.dismiss();
    setIsSubmitted(true);
    setErrorMessage(undefined);
    if (nameError) return scrollRef.current?.scrollTo({ y: 0 });
    if (getTemplatesError()) return;
    if (!taskSet) void saveAsNew(draft);
    else if (isDirty) void saveChanges(taskSet.id);
    else navigation.goBack();
  }

  function saveCopy() {
    const isRenamed = draft.name !== draft.base.name;
    void saveAsNew({ ...draft, name: isRenamed ? draft.name : getCopyName(draft.name) });
  }

  function mergeLatest(latestTaskSet: TaskSet) {
    editing.rebaseDraft(latestTaskSet);
    showToast('info', t('conflict.merged'));
  }

  return (
    <Screen
      title={t(taskSet ? 'editor.editTitle' : 'editor.newTitle')}
      leading="close"
      action={taskSet && <TaskSetMenu taskSet={taskSet} onDeleted={releaseDraft} />}
      banner={banner}
      footer={
        <>
          <FormError message={(isSubmitted && getTemplatesError()) || errorMessage} />
          <Button
            label={t(taskSet ? 'editor.save' : 'editor.create')}
            loading={isSaving}
            onPress={submitDraft}
          />
        </>
      }
    >
      <ScrollBody ref={scrollRef}>
        {editing.isRestored && (
          <Banner tone="info" icon="history-line" text={t('editor.draftRestored')} />
        )}
        <TextField
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          value={draft.name}
          onChangeText={(name) => updateDraft(() => ({ name }))}
          maxLength={maxLengths.title}
          hideCounter={!nameError || draft.name.trim() === ''}
          returnKeyType="done"
          error={isSubmitted ? nameError : undefined}
        />
        <ExamplePicker
          isHidden={draft.templates.length > 0}
          onSelect={(example) =>
            updateDraft(({ name }) => ({ ...example, name: name.trim() ? name : example.name }))
          }
        />
        <TemplateList
          templates={draft.templates}
          updateTemplates={editing.updateTemplates}
          scrollRef={scrollRef}
        />
      </ScrollBody>
      {taskSet && (
        <ConflictSheet
          visible={isConflictVisible}
          onClose={() => setConflictVisible(false)}
          taskSetId={taskSet.id}
          code={conflictCode}
          onMerge={mergeLatest}
          onSaveCopy={saveCopy}
          onDiscard={editing.resetDraft}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
