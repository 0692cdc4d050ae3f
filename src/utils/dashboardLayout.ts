import type {Dashboard, LayoutChanges, Widget} from '../api/generated';

/** Returns the widgets that the user has not hidden, in their order. Those added since then come last. */
export function listVisibleWidgets({widgets, layout}: Dashboard): Widget[] {
  const orderedWidgets = layout.widgetOrder.flatMap(widgetId => widgets.filter(widget => widget.id === widgetId));
  const newWidgets = widgets.filter(widget => !layout.widgetOrder.includes(widget.id));
  return [...orderedWidgets, ...newWidgets].filter(widget => !layout.hidden.includes(widget.id));
}

export function applyLayout(dashboard: Dashboard, changes: Partial<LayoutChanges>): Dashboard {
  return {...dashboard, layout: {...dashboard.layout, ...changes}};
}

/** Removes `id` if it is present, and adds it otherwise. */
export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id];
}

export function moveId(ids: string[], id: string, offset: number): string[] {
  const otherIds = ids.filter(otherId => otherId !== id);
  const newIndex = Math.max(0, ids.indexOf(id) + offset);
  return [...otherIds.slice(0, newIndex), id, ...otherIds.slice(newIndex)];
}

/** Replaces one dashboard's widgets in the list of all pinned widgets, at the same index. */
export function replacePinnedWidgets(
  allWidgets: Widget[],
  {dashboardId, pinnedWidgets}: {dashboardId: string; pinnedWidgets: Widget[]},
): Widget[] {
  const dashboardIds = new Set([...allWidgets.map(widget => widget.dashboardId), dashboardId]);
  return [...dashboardIds].flatMap(id =>
    id === dashboardId ? pinnedWidgets : allWidgets.filter(widget => widget.dashboardId === id),
  );
}
