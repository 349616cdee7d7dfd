import { CheckboxIndicator } from '@/components/ui/CheckboxIndicator';
import { ListRow } from '@/components/ui/ListRow';

import type { ToggleRowProps } from './SwitchRow';

/** A row that is one checkbox. */
export function CheckRow({ value, onChange, ...props }: ToggleRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      trailing={<CheckboxIndicator checked={value} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}
