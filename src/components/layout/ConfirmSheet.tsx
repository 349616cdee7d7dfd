import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/glyphs';
import { IconTile } from '@/components/ui/IconTile';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme';

import { SheetModal, type SheetModalProps } from './SheetModal';
import { SheetTitle } from './SheetTitle';

interface ConfirmSheetProps extends Pick<SheetModalProps, 'visible' | 'onClose' | 'onHidden'> {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
  danger?: boolean;
  confirmLabel: string;
  confirmIcon?: IconName;
  /** The sheet stays open until the caller sets `visible` to false. */
  onConfirm: () => void;
  cancelLabel?: string;
  /** Action of the second button. Defaults to `onClose`. */
  onCancel?: () => void;
  loading?: boolean;
  /** Content above the buttons, such as a FormError. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  body,
  icon,
  danger,
  tone = danger ? 'danger' : 'warning',
  confirmLabel,
  confirmIcon,
  onConfirm,
  cancelLabel,
  onCancel,
  loading,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <SheetModal {...sheetProps}>
      <Stack align="center">
        {icon && <IconTile icon={icon} tone={tone} size={88} round />}
        <SheetTitle align="center">{title}</SheetTitle>
        {body ? (
          <Text color="muted" align="center">
            {body}
          </Text>
        ) : null}
      </Stack>
      {children}
      <Button
        label={confirmLabel}
        icon={confirmIcon}
        variant={danger ? 'danger' : 'primary'}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="tonal"
        onPress={onCancel ?? sheetProps.onClose}
      />
    </SheetModal>
  );
}
