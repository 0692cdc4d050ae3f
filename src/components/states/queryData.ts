import {isAccessRefusal} from '../../api/ApiError';

/** The part of a query's result that the state components read. */
export interface QueryState<Data> {
  error: unknown;
  data: Data | undefined;
  refetch(): Promise<unknown>;
}

/** Cached data stands in after a transport or server error, but never after a refusal. */
export function getVisibleData<Data>({data, error}: QueryState<Data>): Data | undefined {
  return isAccessRefusal(error) ? undefined : data;
}
