import { View } from 'react-native';

import type { IconName } from '@/components/ui/glyphs';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/theme';

import { SheetModal, type SheetModalProps } from './SheetModal';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<
  SheetModalProps,
  'visible' | 'onClose' | 'title' | 'subtitle'
> {
  actions: readonly SheetAction[];
}

/** Calls `onClose`, then the pressed action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <SheetModal {...sheetProps}>
      <View>
        {actions.map(({ label, subtitle, icon, tone, onPress }) => (
          <ListRow
            key={label}
            flush
            title={label}
            titleColor={tone === 'danger' ? 'danger' : 'default'}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </SheetModal>
  );
}
