import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import SearchField from '../../../components/forms/SearchField';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import {useIsOnline} from '../../../hooks/useIsOnline';
import GroupedResults from './GroupedResults';
import OfflineResults from './OfflineResults';
import ResultSplitView, {type ResultRenderer} from './ResultSplitView';
import SearchState from './SearchState';

export default function SearchScreen(): ReactElement {
  const isOnline = useIsOnline();
  const [query, setQuery] = useState('');

  function renderContent(renderResult: ResultRenderer): ReactElement {
    if (!isOnline) {
      return <OfflineResults query={query} renderResult={renderResult} />;
    }
    if (query) {
      return <GroupedResults query={query} renderResult={renderResult} />;
    }
    return (
      <ScrollView keyboardDismissMode="on-drag">
        <SearchState
          icon="magnify"
          title="Find anything"
          message="Documents and the text inside them, messages, tasks, events, purchase orders and people."
        />
      </ScrollView>
    );
  }

  return (
    <ScreenLayout title="Search" offlineNote="Searching the names of offline documents">
      <ResultSplitView>
        {renderResult => (
          <>
            <View className="px-3 pb-1 pt-3">
              <SearchField
                autoFocus
                label={isOnline ? 'Search everything' : 'Search offline documents'}
                onSearch={setQuery}
              />
            </View>
            {renderContent(renderResult)}
          </>
        )}
      </ResultSplitView>
    </ScreenLayout>
  );
}
