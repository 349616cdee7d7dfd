import { useState } from 'react';
import { useController } from 'react-hook-form';

import { getWriteErrorMessage } from '@/api';
import { FormError } from '@/components/form/FormError';
import { FormTextField } from '@/components/form/FormTextField';
import { maxLengths } from '@/components/form/rules';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { removeDraft, selectDraft, useDraftForm } from '@/features/drafts';
import { PhotoField } from '@/features/photos';
import type { LocalPhoto } from '@/services';
import { useAppDispatch, useAppSelector } from '@/store';

export interface NoteValues {
  note: string;
  photo: LocalPhoto | null;
}

const emptyValues: NoteValues = { note: '', photo: null };

interface NoteFormProps {
  draftKey: string;
  initialValues?: NoteValues;
  labels: { note: string; noteRequired: string; photo: string; submit: string };
  /** Replaces the message of a failed submit. */
  notice?: string;
  /** Returns an error to keep the sheet open with its values. */
  onSubmit: (values: NoteValues, clientId: string) => unknown;
  onClose: () => void;
}

interface NoteSheetProps extends NoteFormProps {
  visible: boolean;
  title: string;
  subtitle?: string;
}

/** A required note and an optional photo, kept as a draft until submitted or discarded. */
export function NoteSheet({ visible, title, subtitle, onClose, ...formProps }: NoteSheetProps) {
  const dispatch = useAppDispatch();
  const { draftKey, initialValues = emptyValues } = formProps;
  const isDirty = useAppSelector((state) => {
    const { note, photo } = {
      ...initialValues,
      ...selectDraft<NoteValues>(state, draftKey)?.values,
    };
    return note.trim() !== initialValues.note || photo?.photoKey !== initialValues.photo?.photoKey;
  });

  function closeSheet() {
    dispatch(removeDraft(draftKey));
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      subtitle={subtitle}
      isDirty={isDirty}
      onClose={closeSheet}
    >
      <NoteForm {...formProps} onClose={closeSheet} />
    </Sheet>
  );
}

function NoteForm({
  draftKey,
  initialValues = emptyValues,
  labels,
  notice,
  onSubmit,
  onClose,
}: NoteFormProps) {
  const { form, clientId } = useDraftForm(draftKey, initialValues);
  const { control } = form;
  const { field: photo } = useController({ control, name: 'photo' });
  const [isPhotoBusy, setIsPhotoBusy] = useState(false);

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    const error = await onSubmit(values, clientId);
    if (error) return getWriteErrorMessage(error);
    onClose();
    return null;
  });

  return (
    <>
      <FormTextField
        control={control}
        name="note"
        label={labels.note}
        required={labels.noteRequired}
        maxLength={maxLengths.note}
        multiline
      />
      <PhotoField
        draftKey={draftKey}
        buttonLabel={labels.photo}
        value={photo.value}
        onChange={photo.onChange}
        onBusyChange={setIsPhotoBusy}
      />
      <FormError message={notice ?? errorMessage} />
      <Button
        label={labels.submit}
        disabled={isPhotoBusy}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
