import {useState} from 'react';
import {useIsTablet} from './useIsTablet';

interface DetailSelection<Id> {
  /** The item in the detail pane. Always undefined on a phone. */
  selectedId: Id | undefined;
  openDetail(id: Id): void;
  clearSelection(): void;
}

/** Opens an item in the detail pane on a tablet, and through `navigateToDetail` on a phone. */
export function useDetailSelection<Id = string>(navigateToDetail: (id: Id) => void): DetailSelection<Id> {
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<Id>();
  return {
    selectedId: isTablet ? selectedId : undefined,
    openDetail: isTablet ? setSelectedId : navigateToDetail,
    clearSelection: () => setSelectedId(undefined),
  };
}
