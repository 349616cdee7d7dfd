import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './glyphs';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

const shortWindowHeight = 700;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
  action?: ButtonProps;
}

/** Also the error state, with the `danger` tone and a retry action. */
export function EmptyState({ icon, tone, title, body, action }: EmptyStateProps) {
  const isWindowShort = useWindowDimensions().height < shortWindowHeight;
  return (
    <Stack align="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={isWindowShort ? 72 : 112} round />
      <Stack gap="sm">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {body ? (
          <Text color="muted" align="center">
            {body}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="tonal" compact {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
