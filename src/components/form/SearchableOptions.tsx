import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

import type { Option } from './option';
import { SearchField } from './SearchField';
import { searchOptions } from './searchOptions';

interface SearchableOptionsProps<Value extends string> {
  options: readonly Option<Value>[];
  /** Listed first, as of the time that the sheet opened. */
  selectedValues: readonly Value[];
  renderOption: (option: Option<Value>) => ReactElement;
}

/** The search field and virtualized list of a long OptionSheet. */
export function SearchableOptions<Value extends string>({
  options,
  selectedValues,
  renderOption,
}: SearchableOptionsProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [initialSelection] = useState(() => new Set(selectedValues));
  const getRank = ({ value }: Option<Value>) => (initialSelection.has(value) ? 0 : 1);
  const selectedFirst = [...options].sort((first, second) => getRank(first) - getRank(second));
  const matches = searchOptions(selectedFirst, query);

  return (
    <>
      <SearchField label={t('form.search')} value={query} onChangeText={setQuery} />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option: Option<Value>) => option.value}
        renderItem={({ item }: { item: Option<Value> }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={
          <Text color="muted" align="center" style={styles.empty}>
            {t('form.noMatches')}
          </Text>
        }
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, empty: { padding: spacing.xl } });
