import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';
import RowGroup from '../../../components/primitives/RowGroup';
import SectionTitle from '../../../components/primitives/SectionTitle';
import QueryList from '../../../components/states/QueryList';
import {useSearchGroups, type SearchGroup} from '../../../hooks/queries/search';
import {GROUP_TITLES} from './resultLabels';
import type {ResultListProps} from './ResultSplitView';
import SearchState from './SearchState';

export default function GroupedResults({query, renderResult}: ResultListProps): ReactElement {
  const navigation = useNavigation();

  function renderGroup({id: targetType, results, hasMore}: SearchGroup): ReactElement {
    const title = GROUP_TITLES[targetType];
    const link = {
      label: `See all ${title.toLowerCase()}`,
      onPress() {
        Keyboard.dismiss();
        navigation.navigate('SearchGroup', {query, targetType});
      },
    };
    return (
      <View className="gap-2">
        <SectionTitle>{title}</SectionTitle>
        <RowGroup link={hasMore ? link : undefined}>
          {results.map(result => (
            <Fragment key={result.id}>{renderResult(result)}</Fragment>
          ))}
        </RowGroup>
      </View>
    );
  }

  return (
    <QueryList
      variant="cards"
      query={useSearchGroups(query)}
      scrollResetKey={query}
      renderItem={renderGroup}
      emptyState={
        <SearchState icon="magnify" title="No matches" message="Check the spelling, or try fewer or shorter words." />
      }
    />
  );
}
