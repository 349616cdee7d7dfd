import { StyleSheet } from 'react-native';

import { Pressable, type PressableProps } from './Pressable';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchProps extends Pick<PressableProps, 'label' | 'disabled' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ value, onChange, ...props }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
      {...props}
    >
      <SwitchIndicator value={value} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
