import { memo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { type Area, createClientId } from '@/api';
import { areas } from '@/components/ui/areas';
import { showToast } from '@/components/ui/showToast';

import { AreaSection } from './AreaSection';
import { maxTemplateCount, moveTemplate, type Template, upsertTemplate } from './content';
import { TemplateSheet } from './TemplateSheet';
import type { TemplatesUpdater } from './useTaskSetDraft';

interface TemplateListProps {
  templates: Template[];
  updateTemplates: TemplatesUpdater;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** Memoized, so that typing the set's name does not render up to 200 rows. */
export const TemplateList = memo(function TemplateList({
  templates,
  updateTemplates,
  scrollRef,
}: TemplateListProps) {
  const { t } = useTranslation('taskSets');
  const form = useForm<Template>();
  const [opened, setOpened] = useState<{ template: Template; isNew: boolean }>();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const getAreaTemplates = (area?: Area) => templates.filter((template) => template.area === area);

  function openTemplate(template: Template, isNew = false) {
    form.reset(template);
    setOpened({ template, isNew });
    setSheetVisible(true);
  }

  function openNewTemplate(area: Area, templateCount = templates.length) {
    if (templateCount >= maxTemplateCount) {
      setSheetVisible(false);
      return showToast('error', t('editor.tooManyTasks', { maxCount: maxTemplateCount }));
    }
    const id = createClientId();
    openTemplate({ id, area, title: '', instructions: '', photoRequired: false }, true);
  }

  function saveTemplate(values: Template, shouldAddAnother: boolean) {
    const template = {
      ...values,
      title: values.title.trim(),
      instructions: values.instructions.trim(),
    };
    updateTemplates((current) => upsertTemplate(current, template));
    if (shouldAddAnother) openNewTemplate(template.area, templates.length + 1);
    else setSheetVisible(false);
  }

  function removeTemplate(templateId: string) {
    updateTemplates((current) => current.filter(({ id }) => id !== templateId));
    setSheetVisible(false);
  }

  const moveById = (templateId: string, offset: number) =>
    updateTemplates((current) => moveTemplate(current, templateId, offset));

  return (
    <>
      {areas.map((area) => (
        <AreaSection
          key={area}
          area={area}
          templates={getAreaTemplates(area)}
          scrollRef={scrollRef}
          onAdd={() => openNewTemplate(area)}
          onEdit={openTemplate}
          onMove={moveById}
        />
      ))}
      <TemplateSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        form={form}
        isNew={opened?.isNew ?? true}
        index={getAreaTemplates(opened?.template.area).findIndex(
          ({ id }) => id === opened?.template.id,
        )}
        areaTaskCount={getAreaTemplates(opened?.template.area).length}
        onSave={saveTemplate}
        onMove={(offset) => moveById(form.getValues('id'), offset)}
        onRemove={() => removeTemplate(form.getValues('id'))}
      />
    </>
  );
});
