import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, radii, sizes, spacing, type Tone, tones } from '@/theme';

import type { IconName } from './glyphs';
import { Icon } from './Icon';
import { Row } from './Row';
import type { ToastKind } from './showToast';
import { Text } from './Text';

const titleRowHeight = 72;

function createRenderer(icon: IconName, tone: Tone): ToastConfig[string] {
  return function renderToast({ text1, isVisible }) {
    if (!isVisible) return null;
    return (
      <Row
        style={[
          styles.toast,
          { borderColor: tones[tone].foreground, backgroundColor: tones[tone].background },
        ]}
      >
        <Icon name={icon} color={tone} />
        <Text variant="bodyMedium">{text1}</Text>
      </Row>
    );
  };
}

const config: Record<ToastKind, ToastConfig[string]> = {
  success: createRenderer('checkbox-circle-fill', 'primary'),
  error: createRenderer('error-warning-fill', 'danger'),
  info: createRenderer('information-line', 'info'),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + titleRowHeight} swipeable={false} />;
}

const styles = StyleSheet.create({
  toast: {
    // Touches reach the controls underneath.
    pointerEvents: 'none',
    alignSelf: 'stretch',
    minHeight: sizes.control,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: `0 4px 14px ${colors.scrim}`,
  },
});
