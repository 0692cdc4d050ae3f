import type {ReactElement} from 'react';
import type {ImportPreview} from '../../../../api/generated';
import type {IconName} from '../../../../components/primitives/Icon';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import RowGroup from '../../../../components/primitives/RowGroup';
import OptionPickerSheet, {type PickerOption} from '../../../../components/sheets/OptionPickerSheet';
import type {ImportFields} from '../../../../hooks/queries/metrics';
import {openSheet} from '../../../../stores/useSheetStore';

type ColumnField = 'dateColumn' | 'valueColumn' | 'labelColumn';

const COLUMN_FIELDS: {field: ColumnField; title: string; icon: IconName}[] = [
  {field: 'dateColumn', title: 'Dates', icon: 'calendar-outline'},
  {field: 'valueColumn', title: 'Values', icon: 'numeric'},
  {field: 'labelColumn', title: 'Labels', icon: 'tag-outline'},
];
const NO_COLUMN_OPTION = {value: '', label: 'None'};

interface ImportColumnsProps {
  preview: ImportPreview;
  onChange: (fields: ImportFields) => void;
}

/** The position tells truncated names apart. A column without a header already has it as its name. */
function toColumnOption(name: string, index: number): PickerOption<string> {
  const position = `Column ${index + 1}`;
  return {value: name, label: name, caption: name === position ? undefined : position};
}

/** The columns that are imported. Each can be exchanged for one that is not in use. */
export default function ImportColumns({preview, onChange}: ImportColumnsProps): ReactElement {
  const selection = {
    dateColumn: preview.dateColumn,
    valueColumn: preview.valueColumn,
    labelColumn: preview.labelColumn ?? '',
  };
  return (
    <RowGroup caption="Columns">
      {COLUMN_FIELDS.slice(0, preview.columnNames.length).map(({field, title, icon}) => {
        const columnOptions = preview.columnNames
          .map(toColumnOption)
          .filter(({value}) => value === selection[field] || !Object.values(selection).includes(value));
        const options = field === 'labelColumn' ? [NO_COLUMN_OPTION, ...columnOptions] : columnOptions;
        const picker = (
          <OptionPickerSheet
            title={title}
            options={options}
            value={selection[field]}
            onPick={name => onChange({...selection, [field]: name})}
          />
        );
        return (
          <ListRow
            key={field}
            title={title}
            caption={selection[field] || NO_COLUMN_OPTION.label}
            leading={<IconDisc icon={icon} />}
            hasChevron={options.length > 1}
            onPress={options.length > 1 ? () => openSheet(picker) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}
