import { StyleSheet } from 'react-native';

import { CheckboxIndicator } from './CheckboxIndicator';
import { Pressable, type PressableProps } from './Pressable';

interface CheckboxProps extends Omit<PressableProps, 'children' | 'style'> {
  checked: boolean;
}

export function Checkbox({ checked, ...props }: CheckboxProps) {
  return (
    <Pressable role="checkbox" aria-checked={checked} style={styles.target} {...props}>
      <CheckboxIndicator checked={checked} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center', justifyContent: 'center' } });
