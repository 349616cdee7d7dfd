import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { sizes } from '@/theme';

import { TextBox } from './TextBox';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-line" color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-line"
            label={t('form.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      style={styles.box}
    />
  );
}

// Room for the clear button and the border, so that the height is constant.
const styles = StyleSheet.create({ box: { minHeight: sizes.target + 4 } });
