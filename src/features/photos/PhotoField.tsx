import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/ui/IconButton';
import type { LocalPhoto } from '@/services';
import { radii, spacing } from '@/theme';

import { Photo } from './Photo';
import { PhotoButtons } from './PhotoButtons';
import { usePhotoCapture } from './usePhotoCapture';

interface PhotoFieldProps {
  /** The form's draft. Its `photo` value receives a photo that is recovered after a restart. */
  draftKey: string;
  value: LocalPhoto | null;
  onChange(photo: LocalPhoto | null): void;
  /** Reports that a photo is being prepared, during which the form should not submit. */
  onBusyChange?(isBusy: boolean): void;
  /** Without a label the field is only its buttons, as in a sheet. */
  label?: string;
  buttonLabel?: string;
}

/** An optional photo in a form. */
export function PhotoField({
  draftKey,
  value,
  onChange,
  onBusyChange,
  label,
  buttonLabel,
}: PhotoFieldProps) {
  const { t } = useTranslation('photos');
  const { capturePhoto, busyTargets, captureSheet } = usePhotoCapture((photo) => onChange(photo));
  const isBusy = busyTargets.length > 0;
  const target = { kind: 'draft', draftKey } as const;

  useEffect(() => {
    if (!isBusy) return undefined;
    onBusyChange?.(true);
    return () => onBusyChange?.(false);
  }, [isBusy, onBusyChange]);

  const control = value ? (
    <View>
      <View accessible role="img" aria-label={t('attached')}>
        <Photo photoKey={value.photoKey} size="full" style={styles.photo} />
      </View>
      <IconButton
        icon="close-line"
        variant="overlay"
        label={t('remove')}
        onPress={() => onChange(null)}
        style={styles.removeButton}
      />
    </View>
  ) : (
    <PhotoButtons
      label={buttonLabel}
      isBusy={isBusy}
      onPress={(source) => void capturePhoto(target, source)}
    />
  );

  return (
    <View>
      {label ? (
        <Field label={label} optional>
          {control}
        </Field>
      ) : (
        control
      )}
      {captureSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2, borderRadius: radii.card },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
