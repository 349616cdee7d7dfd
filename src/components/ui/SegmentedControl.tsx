import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import { Row } from './Row';

interface SegmentedControlProps<Value> {
  /** Accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
