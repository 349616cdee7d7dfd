import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';

export interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'flush' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch. */
export function SwitchRow({ value, onChange, ...props }: ToggleRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator value={value} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}
