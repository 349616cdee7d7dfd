import { type ComponentProps, use } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/theme';

import { ScreenContext } from './screenContext';

/** Scrolling body that keeps the focused field and its error above the keyboard and the footer. */
export function FormBody(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  const { bottomClearance, footerHeight } = use(ScreenContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + sizes.control}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      style={styles.scroll}
      contentContainerStyle={[styles.content, { paddingBottom: bottomClearance + spacing.lg }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
