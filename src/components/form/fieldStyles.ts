import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '@/theme';

/** The outlined box that every field shares. */
export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  // The wider border replaces the padding, so the content does not shift.
  focused: { padding: 0, borderWidth: 2, borderColor: colors.button },
  invalid: { padding: 0, borderWidth: 2, borderColor: tones.danger.foreground },
  content: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
