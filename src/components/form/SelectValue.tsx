import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/glyphs';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme';

import { fieldStyles } from './fieldStyles';

export interface SelectValueProps {
  /** The current choice. Without it, `placeholder` is shown. */
  text?: string;
  placeholder?: string;
  icon?: IconName;
  tone?: Tone;
  hideChevron?: boolean;
}

/** The content of the box of SelectField and PickerField. */
export function SelectValue({
  text,
  placeholder,
  icon,
  tone = 'neutral',
  hideChevron,
}: SelectValueProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" fill style={fieldStyles.content}>
      {icon && <Icon name={icon} color={tone} />}
      <Text color={text ? 'default' : 'muted'} numberOfLines={2} style={styles.text}>
        {text || (placeholder ?? t('form.choose'))}
      </Text>
      {!hideChevron && <Icon name="arrow-down-s-line" color="muted" />}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
