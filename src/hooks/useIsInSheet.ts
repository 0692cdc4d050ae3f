import {useContext} from 'react';
import {SheetContext} from './useCloseSheet';

export function useIsInSheet(): boolean {
  return useContext(SheetContext) !== null;
}
