import { Avatar } from '@/components/ui/Avatar';
import { CheckboxIndicator } from '@/components/ui/CheckboxIndicator';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

import type { Option } from './option';

interface OptionRowProps {
  option: Option;
  selected: boolean;
  multiple?: boolean;
  onPress: () => void;
}

export function OptionRow({ option, selected, multiple, onPress }: OptionRowProps) {
  return (
    <ListRow
      flush
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      title={option.label}
      titleColor={selected && !multiple ? 'primary' : 'default'}
      subtitle={option.subtitle}
      leading={
        option.avatar ? (
          <Avatar name={option.label} />
        ) : (
          option.icon && <IconTile icon={option.icon} tone={option.tone} />
        )
      }
      trailing={
        multiple ? (
          <CheckboxIndicator checked={selected} />
        ) : (
          selected && <Icon name="check-line" color="primary" />
        )
      }
      onPress={onPress}
    />
  );
}
