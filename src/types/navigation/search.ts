import type {SearchTargetType} from '../../api/generated';

export type SearchStackParams = {
  Search: undefined;
  /** All results of one type. */
  SearchGroup: {query: string; targetType: SearchTargetType};
};
