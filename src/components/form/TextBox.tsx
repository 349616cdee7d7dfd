import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, use, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { IsInSheetContext } from '@/components/layout/sheetContexts';
import { colors, spacing, typography } from '@/theme';

import { fieldStyles } from './fieldStyles';

// BottomSheetTextInput forwards its ref to a TextInput, but declares gesture-handler's ref type.
const SheetTextInput = BottomSheetTextInput as unknown as typeof TextInput;

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The outlined input of TextField and SearchField. */
export function TextBox({
  invalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps) {
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focused,
        invalid && fieldStyles.invalid,
        style,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <Input
        placeholderTextColor={colors.mutedText}
        selectionColor={colors.button}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.content,
          styles.input,
          props.multiline && styles.multiline,
          props.editable === false && styles.readOnly,
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
  // No lineHeight: it misaligns single-line input on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 100,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  readOnly: { color: colors.mutedText },
});
