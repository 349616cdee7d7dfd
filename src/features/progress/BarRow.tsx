import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing, type Tone } from '@/theme';

import { getCompletionTone } from './completionTone';

interface BarRowProps {
  name: string;
  /** Shown before the percentage, or in its place when `percent` is null. */
  status?: string;
  percent: number | null;
  threshold?: number | null;
  /** Defaults to the tone of `percent` against `threshold`. */
  tone?: Tone;
  onPress?: () => void;
}

/** One row of a horizontal bar chart. */
export function BarRow({ name, status, percent, threshold, tone, onPress }: BarRowProps) {
  const barTone = tone ?? getCompletionTone(percent ?? 0, threshold);
  const percentText = percent === null ? undefined : `${percent}%`;
  const content = (
    <>
      <Row gap="none" justify="space-between" wrap style={styles.labels}>
        <Text>{name}</Text>
        <Row gap="sm" style={styles.figures}>
          {status !== undefined && (
            <Text variant="caption" color="muted">
              {status}
            </Text>
          )}
          {percentText !== undefined && (
            <Text variant="bodyStrong" color={barTone} style={styles.percent}>
              {percentText}
            </Text>
          )}
        </Row>
      </Row>
      <ProgressBar
        thick
        percent={percent ?? 0}
        tone={barTone}
        threshold={percent === null ? undefined : (threshold ?? undefined)}
      />
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      label={[name, percentText, status].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 5 },
  labels: { columnGap: spacing.sm },
  figures: { flexShrink: 1, marginLeft: 'auto' },
  percent: { flexShrink: 0 },
});
