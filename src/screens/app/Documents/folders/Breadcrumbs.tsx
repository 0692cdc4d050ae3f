import {Fragment, useRef, type ReactElement} from 'react';
import {Pressable, ScrollView} from 'react-native';
import type {Folder} from '../../../../api/generated';
import Icon from '../../../../components/primitives/Icon';
import Text from '../../../../components/primitives/Text';

interface BreadcrumbsProps {
  path: Folder[];
  onOpenFolder: (folderId: string) => void;
}

/** Fills a row. A long path scrolls, and starts at its end. */
export default function Breadcrumbs({path, onOpenFolder}: BreadcrumbsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({animated: false});
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      className="flex-1"
      contentContainerStyle={{minHeight: 48, alignItems: 'center', gap: 4}}>
      {path.slice(0, -1).map(({id, name}) => (
        <Fragment key={id}>
          <Pressable
            role="button"
            onPress={() => onOpenFolder(id)}
            className="min-h-12 min-w-12 items-center justify-center active:opacity-60">
            <Text variant="rowTitle" numberOfLines={1} className="max-w-40 text-accent">
              {name}
            </Text>
          </Pressable>
          <Icon name="chevron-right" size={16} />
        </Fragment>
      ))}
      <Text role="heading" variant="rowTitle" numberOfLines={1} className="max-w-40">
        {path.at(-1)?.name}
      </Text>
    </ScrollView>
  );
}
