import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

/** Replaces the library's handle, which is an untranslated screen reader element. */
export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
});
