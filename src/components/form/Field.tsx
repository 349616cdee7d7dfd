import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { FormError } from './FormError';

export interface FieldProps {
  label: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

interface FieldLayoutProps extends FieldProps {
  counter?: { length: number; maxLength: number };
  children: ReactNode;
}

/** The label, hint and error around any form control. */
export function Field({ label, hint, optional, error, fill, counter, children }: FieldLayoutProps) {
  const { t } = useTranslation();
  const notes = [
    optional && t('form.optional'),
    counter && `${counter.length}/${counter.maxLength}`,
  ].filter(Boolean);
  const isOverLimit = counter !== undefined && counter.length > counter.maxLength;

  return (
    <Stack fill={fill} style={styles.field}>
      <Row justify="space-between" align="flex-end">
        <Text variant="bodyMedium">{label}</Text>
        {notes.length > 0 && (
          <Text variant="caption" color={isOverLimit ? 'danger' : 'muted'} align="right">
            {notes.join(' · ')}
          </Text>
        )}
      </Row>
      {children}
      {hint && !error ? <Text color="muted">{hint}</Text> : null}
      <FormError message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
