import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { PickerField } from '@/components/form/PickerField';
import { maxLengths } from '@/components/form/rules';
import { areaAppearances, areas } from '@/components/ui/areas';
import { CentreField } from '@/features/centres';
import { PhotoField } from '@/features/photos';

import type { IssueValues } from './useIssueForm';

interface IssueFormFieldsProps {
  form: UseFormReturn<IssueValues>;
  draftKey: string;
  onPhotoBusyChange: (isBusy: boolean) => void;
}

export function IssueFormFields({ form, draftKey, onPhotoBusyChange }: IssueFormFieldsProps) {
  const { t } = useTranslation(['issues', 'common', 'photos']);
  const { control, setFocus } = form;
  const { field: area } = useController({ control, name: 'area' });
  const { field: photo } = useController({ control, name: 'photo' });

  return (
    <>
      <CentreField control={control} name="centreId" />
      <PickerField
        label={t('raise.area')}
        options={areas.map((value) => ({
          value,
          label: t(`common:areas.${value}`),
          ...areaAppearances[value],
        }))}
        value={area.value}
        onChange={area.onChange}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('raise.issueTitle')}
        placeholder={t('raise.titlePlaceholder')}
        required={t('raise.titleRequired')}
        maxLength={maxLengths.title}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('note')}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('raise.note')}
        placeholder={t('raise.notePlaceholder')}
        maxLength={maxLengths.note}
        multiline
      />
      <PhotoField
        label={t('photos:label')}
        draftKey={draftKey}
        value={photo.value}
        onChange={photo.onChange}
        onBusyChange={onPhotoBusyChange}
      />
    </>
  );
}
