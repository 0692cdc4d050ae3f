import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {DocumentSort} from '../../../../api/generated';
import Icon from '../../../../components/primitives/Icon';
import Text from '../../../../components/primitives/Text';
import OptionPickerSheet from '../../../../components/sheets/OptionPickerSheet';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {openSheet} from '../../../../stores/useSheetStore';

const SORT_LABELS: Record<DocumentSort, string> = {newest: 'Newest first', oldest: 'Oldest first', name: 'By name'};
const SORT_OPTIONS = Object.values(DocumentSort).map(value => ({value, label: SORT_LABELS[value]}));

interface SortButtonProps {
  sort: DocumentSort;
  onChange: (sort: DocumentSort) => void;
}

export default function SortButton({sort, onChange}: SortButtonProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={`Sort: ${SORT_LABELS[sort]}`}
      onPress={() =>
        openSheet(<OptionPickerSheet title="Sort documents" options={SORT_OPTIONS} value={sort} onPick={onChange} />)
      }
      className="min-h-12 min-w-12 flex-row items-center justify-center gap-1 active:opacity-60">
      {!isLargeText && <Text variant="caption">{SORT_LABELS[sort]}</Text>}
      <Icon name="sort" size={isLargeText ? 24 : 16} />
    </Pressable>
  );
}
