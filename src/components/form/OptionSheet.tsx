import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SheetModal } from '@/components/layout/SheetModal';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import type { Option } from './option';
import { OptionRow } from './OptionRow';
import { SearchableOptions } from './SearchableOptions';

const maxOptionCountWithoutSearch = 8;

type OptionSheetProps<Value extends string> = {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  emptyText?: string;
} & (
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
);

/** A single choice closes the sheet. With `multiple`, each press calls `onChange`. */
export function OptionSheet<Value extends string>(props: OptionSheetProps<Value>) {
  const { visible, onClose, title, subtitle, options, emptyText } = props;
  const { t } = useTranslation();
  const isLong = options.length > maxOptionCountWithoutSearch;
  const selectedValues = props.multiple
    ? props.value
    : options.map(({ value }) => value).filter((value) => value === props.value);

  function selectValue(value: Value) {
    if (!props.multiple) {
      props.onChange(value);
      onClose();
    } else if (props.value.includes(value)) {
      props.onChange(props.value.filter((selectedValue) => selectedValue !== value));
    } else {
      props.onChange([...props.value, value]);
    }
  }

  const renderOption = (option: Option<Value>) => (
    <OptionRow
      key={option.value}
      option={option}
      multiple={props.multiple}
      selected={selectedValues.includes(option.value)}
      onPress={() => selectValue(option.value)}
    />
  );

  return (
    <SheetModal visible={visible} onClose={onClose} title={title} subtitle={subtitle} tall={isLong}>
      {isLong ? (
        <SearchableOptions
          options={options}
          selectedValues={selectedValues}
          renderOption={renderOption}
        />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
      {options.length === 0 && <Text color="muted">{emptyText ?? t('form.noOptions')}</Text>}
      {props.multiple && <Button label={t('actions.done')} onPress={onClose} />}
    </SheetModal>
  );
}
