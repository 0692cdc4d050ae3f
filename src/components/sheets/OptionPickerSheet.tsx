import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {normalizeForSearch} from '../../utils/text';
import SearchField from '../forms/SearchField';
import ChoiceRow from '../primitives/ChoiceRow';
import EmptyState from '../states/EmptyState';
import BottomSheet from './BottomSheet';
import SheetScrollView from './SheetScrollView';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface PickerOption<Value extends string> {
  value: Value;
  label: string;
  caption?: string;
  leading?: ReactNode;
}

interface OptionPickerSheetProps<Value extends string> {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onPick: (value: Value) => void;
}

export default function OptionPickerSheet<Value extends string>({
  title,
  options,
  value,
  onPick,
}: OptionPickerSheetProps<Value>): ReactElement {
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');

  function renderOption(option: PickerOption<Value>): ReactElement {
    const pickOption = (): void => {
      closeSheet();
      onPick(option.value);
    };
    return (
      <ChoiceRow
        key={option.value}
        role="radio"
        title={option.label}
        caption={option.caption}
        leading={option.leading}
        isChecked={option.value === value}
        onPress={pickOption}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <BottomSheet title={title}>
        <View className="-mx-3.5">{options.map(renderOption)}</View>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={title} hasList>
      <View className="px-3 pb-2">
        <SearchField label="Search" onSearch={setQuery} />
      </View>
      <FlashList
        data={options.filter(({label, caption = ''}) =>
          normalizeForSearch(`${label} ${caption}`).includes(normalizeForSearch(query)),
        )}
        keyExtractor={option => option.value}
        renderItem={({item}) => renderOption(item)}
        ListEmptyComponent={<EmptyState icon="magnify" title="No matches" message="Try another word." />}
        maintainVisibleContentPosition={{disabled: true}}
        renderScrollComponent={SheetScrollView}
      />
    </BottomSheet>
  );
}
