import { Controller, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { PickerField } from '@/components/form/PickerField';
import { maxLengths } from '@/components/form/rules';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Sheet } from '@/components/layout/Sheet';
import { areaAppearances, areas } from '@/components/ui/areas';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/showToast';

import type { Template } from './content';

interface TemplateSheetProps {
  visible: boolean;
  onClose: () => void;
  form: UseFormReturn<Template>;
  isNew: boolean;
  /** The template's index within its area, or -1 if it is not in the set. */
  index: number;
  areaTaskCount: number;
  onSave: (template: Template, shouldAddAnother: boolean) => void;
  onMove: (offset: number) => void;
  onRemove: () => void;
}

export function TemplateSheet({
  visible,
  onClose,
  form,
  isNew,
  index,
  areaTaskCount,
  onSave,
  onMove,
  onRemove,
}: TemplateSheetProps) {
  const { t } = useTranslation(['taskSets', 'common']);
  const { control, handleSubmit, setFocus } = form;
  const { isDirty } = useFormState({ control });
  const saveAndClose = handleSubmit((template) => onSave(template, false));
  const saveAndAddAnother = handleSubmit((template) => {
    showToast('success', t('task.added', { title: template.title.trim() }));
    onSave(template, true);
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      isDirty={isDirty}
      title={t(isNew ? 'task.newTitle' : 'task.editTitle')}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('task.title')}
        placeholder={t('task.titlePlaceholder')}
        required={t('task.titleRequired')}
        maxLength={maxLengths.title}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('instructions')}
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('task.instructions')}
        optional
        multiline
        maxLength={maxLengths.note}
      />
      <Controller
        control={control}
        name="area"
        render={({ field }) => (
          <PickerField
            label={t('task.area')}
            options={areas.map((area) => ({
              value: area,
              label: t(`common:areas.${area}`),
              ...areaAppearances[area],
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="photoRequired"
        render={({ field }) => (
          <SwitchRow
            flush
            title={t('task.photoRequired')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {!isNew && index >= 0 && areaTaskCount > 1 && (
        <Row gap="sm">
          <Stack fill>
            <Text variant="bodyMedium" aria-live="polite">
              {t('task.position', { position: index + 1, total: areaTaskCount })}
            </Text>
          </Stack>
          <IconButton
            variant="tonal"
            icon="arrow-up-line"
            label={t('task.moveUp')}
            disabled={index === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            variant="tonal"
            icon="arrow-down-line"
            label={t('task.moveDown')}
            disabled={index === areaTaskCount - 1}
            onPress={() => onMove(1)}
          />
        </Row>
      )}
      <Button
        label={t(isNew ? 'task.add' : 'common:actions.done')}
        onPress={() => void saveAndClose()}
      />
      {isNew ? (
        <Button
          variant="tonal"
          label={t('task.addAnother')}
          onPress={() => void saveAndAddAnother()}
        />
      ) : (
        <Button
          variant="danger"
          icon="delete-bin-line"
          label={t('task.remove')}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
