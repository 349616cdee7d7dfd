import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme';

import { Card } from './Card';
import type { IconName } from './glyphs';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

interface StatCardProps {
  icon: IconName;
  tone?: Tone;
  value: string;
  label: string;
  onPress?: () => void;
}

/** Shares the width of a `<Row align="stretch">` with its siblings. */
export function StatCard({ icon, tone, value, label, onPress }: StatCardProps) {
  const pressProps = onPress ? { onPress, label: `${value} ${label}` } : {};
  return (
    <Card dense style={styles.card} {...pressProps}>
      <Row gap="sm" wrap>
        <IconTile icon={icon} tone={tone} />
        <Text variant="title">{value}</Text>
      </Row>
      <Text color="muted">{label}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
