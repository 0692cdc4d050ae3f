import {useState} from 'react';
import {useIsTablet} from './useIsTablet';

interface DetailSelection {
  /** The item in the detail pane. Always undefined on a phone. */
  selectedId: string | undefined;
  openDetail(id: string): void;
  clearSelection(): void;
}

/** Opens an item in the detail pane on a tablet, and through `navigateToDetail` on a phone. */
export function useDetailSelection(navigateToDetail: (id: string) => void): DetailSelection {
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState<string>();
  return {
    selectedId: isTablet ? selectedId : undefined,
    openDetail: isTablet ? setSelectedId : navigateToDetail,
    clearSelection: () => setSelectedId(undefined),
  };
}
