import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {splitIntoSegments, type TextSegment} from '../../../utils/textLines';
import {isExcerpt} from '../../../utils/versionFiles';
import Text from '../../primitives/Text';
import ExcerptNote from './ExcerptNote';
import {useFileText} from './useFileText';
import ViewerFrame from './ViewerFrame';
import type {ViewerProps} from './viewerProps';

const PROSE_NAME_PATTERN = /\.(txt|md|markdown|rst|adoc)$/i;
const CODE_STYLE = {fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'})};

function CodeLine({text, lineNumber, digitCount}: TextSegment & {digitCount: number}): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Text aria-hidden variant="caption" className="leading-5" style={CODE_STYLE}>
        {String(lineNumber ?? '').padStart(digitCount, '\u00A0')}
      </Text>
      <Text className="min-w-0 flex-1 text-xs leading-5" style={CODE_STYLE}>
        {text.replaceAll('\t', '    ')}
      </Text>
    </View>
  );
}

export default function TextViewer({path, version, onExpand, onUnreadable}: ViewerProps): ReactElement {
  const text = useFileText(path, onUnreadable);
  const segments = useMemo(() => (text ? splitIntoSegments(text) : []), [text]);
  const bottomInset = useBottomInset();
  const isProse = PROSE_NAME_PATTERN.test(version.name);
  const digitCount = String(segments.length).length;
  return (
    <>
      {isExcerpt(version) && !onExpand && <ExcerptNote />}
      <ViewerFrame className="bg-surface" onExpand={onExpand}>
        <FlashList
          data={segments}
          renderItem={({item}) =>
            isProse ? (
              <Text className="leading-6">{item.text || ' '}</Text>
            ) : (
              <CodeLine {...item} digitCount={digitCount} />
            )
          }
          scrollEnabled={!onExpand}
          contentContainerStyle={{padding: 14, paddingBottom: bottomInset + 14}}
        />
      </ViewerFrame>
    </>
  );
}
