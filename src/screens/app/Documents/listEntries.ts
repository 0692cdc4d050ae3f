import type {ReactElement} from 'react';

/** A row of a list that holds several kinds of item. */
export interface ListEntry {
  id: string;
  group: string;
  renderRow(): ReactElement;
}

export function toListEntries<Item extends {id: string}>(
  group: string,
  items: Item[],
  renderItem: (item: Item) => ReactElement,
): ListEntry[] {
  return items.map(item => ({id: item.id, group, renderRow: () => renderItem(item)}));
}
