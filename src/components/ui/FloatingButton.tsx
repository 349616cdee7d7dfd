import { StyleSheet } from 'react-native';

import { colors, radii } from '@/theme';

import { Button, type ButtonProps } from './Button';

/** The main action of a list screen. Pass it to Screen's `floatingButton`. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'testID'>) {
  return <Button style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    paddingLeft: 18,
    paddingRight: 22,
    borderRadius: radii.round,
    boxShadow: `0 4px 14px ${colors.scrim}`,
  },
});
