import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Row';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  count?: number;
  /** The quieter form, for day headings. */
  muted?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, count, muted, trailing, style }: SectionHeadingProps) {
  return (
    <Row justify="space-between" style={[styles.heading, style]}>
      <Text
        role="heading"
        variant={muted ? 'bodyStrong' : 'heading'}
        color={muted ? 'muted' : 'default'}
      >
        {title}
        {count !== undefined && <Text variant="heading" color="muted">{` ${count}`}</Text>}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.xs } });
