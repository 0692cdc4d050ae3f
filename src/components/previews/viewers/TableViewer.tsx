import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {parseTable} from '../../../utils/tables';
import {formatCount} from '../../../utils/text';
import {isExcerpt} from '../../../utils/versionFiles';
import ExcerptNote from './ExcerptNote';
import TableViewerRow from './TableViewerRow';
import {useFileText} from './useFileText';
import ViewerFrame from './ViewerFrame';
import type {ViewerProps} from './viewerProps';

const CHARACTER_WIDTH = 8.5;
const CELL_PADDING = 32;
const MAX_CHARACTERS_PER_LINE = 28;
const INDICATOR_CLEARANCE = 40;

function getColumnWidth(characterCount: number, fontScale: number): number {
  return Math.ceil(Math.min(characterCount, MAX_CHARACTERS_PER_LINE) * CHARACTER_WIDTH * fontScale) + CELL_PADDING;
}

export default function TableViewer({path, version, onExpand, onUnreadable}: ViewerProps): ReactElement {
  const text = useFileText(path, onUnreadable);
  const delimiter = version.mimeType === 'text/tab-separated-values' ? '\t' : undefined;
  const table = useMemo(() => parseTable(text ?? '', delimiter), [text, delimiter]);
  const {fontScale} = useWindowDimensions();
  const bottomInset = useBottomInset();
  const columns = table.columns.map(column => ({...column, width: getColumnWidth(column.characterCount, fontScale)}));
  const tableWidth = columns.reduce((width, column) => width + column.width, 0);
  const indicator = text === undefined ? undefined : {text: formatCount(table.rows.length, 'row')};
  return (
    <>
      {(isExcerpt(version) || table.hasOmittedColumns) && !onExpand && <ExcerptNote />}
      <ViewerFrame className="bg-surface" indicator={isExcerpt(version) ? undefined : indicator} onExpand={onExpand}>
        <ScrollView horizontal scrollEnabled={!onExpand} bounces={false} contentContainerStyle={{flexGrow: 1}}>
          <View role="table" className="grow" style={{width: tableWidth}}>
            <TableViewerRow isHeader cells={columns.map(column => column.title)} columns={columns} />
            <FlashList
              data={table.rows}
              renderItem={({item}) => <TableViewerRow cells={item} columns={columns} />}
              scrollEnabled={!onExpand}
              contentContainerStyle={{paddingBottom: bottomInset + INDICATOR_CLEARANCE}}
            />
          </View>
        </ScrollView>
      </ViewerFrame>
    </>
  );
}
