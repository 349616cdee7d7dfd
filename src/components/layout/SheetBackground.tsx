import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

/** Replaces the library's background, which is an untranslated screen reader element. */
export function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
