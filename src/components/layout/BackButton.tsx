import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/theme';

export function BackButton({ kind }: { kind: 'back' | 'close' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'arrow-left-line' : 'close-line'}
      label={t(`actions.${kind}`)}
      color="default"
      onPress={() => navigation.goBack()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: -spacing.sm, marginRight: -spacing.xs } });
