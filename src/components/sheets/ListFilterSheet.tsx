import {useState, type ReactElement, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {mergeClasses} from '../../utils/mergeClasses';
import Button from '../primitives/Button';
import ChoiceRow from '../primitives/ChoiceRow';
import Text from '../primitives/Text';
import BottomSheet from './BottomSheet';
import SheetScrollView from './SheetScrollView';

export interface FilterGroup<Filter> {
  label: string;
  isActive(filter: Filter): boolean;
  renderChoices(filter: Filter, changeFilter: (changes: Partial<Filter>) => void): ReactNode;
}

/** A group of radio buttons for `filter[key]`. The first option is the one that filters nothing. */
export function createChoiceGroup<Filter, Key extends keyof Filter>(
  label: string,
  key: Key,
  options: {value: Filter[Key]; label: string}[],
): FilterGroup<Filter> {
  return {
    label,
    isActive: filter => filter[key] !== options[0]?.value,
    renderChoices: (filter, changeFilter) => (
      <SheetScrollView>
        {options.map(option => (
          <ChoiceRow
            key={option.label}
            role="radio"
            title={option.label}
            isChecked={filter[key] === option.value}
            onPress={() => changeFilter({...filter, [key]: option.value})}
          />
        ))}
      </SheetScrollView>
    ),
  };
}

interface ListFilterSheetProps<Filter> {
  groups: FilterGroup<Filter>[];
  filter: Filter;
  defaultFilter: Filter;
  onApply: (filter: Filter) => void;
}

export default function ListFilterSheet<Filter>({
  groups,
  filter,
  defaultFilter,
  onApply,
}: ListFilterSheetProps<Filter>): ReactElement {
  const closeSheet = useCloseSheet();
  const isLargeText = useIsLargeText();
  const [draftFilter, setDraftFilter] = useState(filter);
  const [groupIndex, setGroupIndex] = useState(0);

  function applyFilter(newFilter: Filter): void {
    closeSheet();
    onApply(newFilter);
  }

  return (
    <BottomSheet
      title="Filter"
      hasList
      footer={
        <>
          <Button variant="secondary" label="Reset" onPress={() => applyFilter(defaultFilter)} />
          <Button label="Apply" onPress={() => applyFilter(draftFilter)} />
        </>
      }>
      <View className={mergeClasses('flex-1 border-y border-divider', !isLargeText && 'flex-row')}>
        <View
          role="tablist"
          className={mergeClasses('bg-surface-muted', isLargeText ? 'flex-row flex-wrap' : 'min-w-[33%]')}>
          {groups.map((group, index) => (
            <Pressable
              key={group.label}
              role="tab"
              aria-selected={index === groupIndex}
              onPress={() => setGroupIndex(index)}
              className={mergeClasses(
                'min-h-14 flex-row items-center gap-2 border-l-4 px-3 active:opacity-60',
                isLargeText && 'grow',
                index === groupIndex ? 'border-selection bg-surface' : 'border-surface-muted bg-surface-muted',
              )}>
              <Text variant="rowTitle" className={mergeClasses('shrink', index === groupIndex && 'text-accent')}>
                {group.label}
              </Text>
              {group.isActive(draftFilter) && <View className="h-2 w-2 rounded-full bg-selection" />}
            </Pressable>
          ))}
        </View>
        <View key={groupIndex} className="flex-1">
          {groups[groupIndex]?.renderChoices(draftFilter, changes =>
            setDraftFilter(previousFilter => ({...previousFilter, ...changes})),
          )}
        </View>
      </View>
    </BottomSheet>
  );
}
