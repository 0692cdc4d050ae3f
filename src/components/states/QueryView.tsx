import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {hasErrorCode} from '../../api/ApiError';
import RowsSkeleton from '../skeleton/RowsSkeleton';
import {getVisibleData, type QueryState} from './queryData';
import QueryFallback from './QueryFallback';

const DEFAULT_SKELETON = (
  <View className="p-3">
    <RowsSkeleton />
  </View>
);

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

export default function QueryView<Data>({
  query,
  skeleton = DEFAULT_SKELETON,
  children,
}: QueryViewProps<Data>): ReactNode {
  // On a refused network `ScreenLayout` hides `children`. They stay mounted, so that a form keeps its text.
  const data = hasErrorCode(query.error, 'ip_not_allowed') ? query.data : getVisibleData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
