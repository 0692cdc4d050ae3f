import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import QueryList from '../../../components/states/QueryList';
import {useSearchResults} from '../../../hooks/queries/search';
import type {RootScreenProps} from '../../../types/navigation';
import {GROUP_TITLES} from './resultLabels';
import ResultSplitView from './ResultSplitView';
import SearchState from './SearchState';

export default function SearchGroupScreen({route}: RootScreenProps<'SearchGroup'>): ReactElement {
  const {query, targetType} = route.params;
  const resultsQuery = useSearchResults(query, targetType);
  return (
    <ScreenLayout title={GROUP_TITLES[targetType]} subtitle={`Results for “${query}”`}>
      <ResultSplitView>
        {renderResult => (
          <QueryList
            query={resultsQuery}
            renderItem={renderResult}
            emptyState={<SearchState icon="magnify" title="No matches" message="Go back to try other words." />}
          />
        )}
      </ResultSplitView>
    </ScreenLayout>
  );
}
