import type {Widget} from '../../api/generated';

/** What is needed to draw a widget, which a preview has before it is saved. */
export type WidgetSettings = Omit<Widget, 'id' | 'dashboardId'>;

export type WidgetShape = 'tile' | 'progress' | 'pie' | 'timeChart';

/** Approximate heights in dp. They balance the columns, and size the loading and empty states. */
export const SHAPE_HEIGHTS: Record<WidgetShape, {card: number; content: number}> = {
  tile: {card: 130, content: 64},
  progress: {card: 104, content: 20},
  pie: {card: 204, content: 120},
  timeChart: {card: 244, content: 160},
};

export function getWidgetShape({type, targetValue}: WidgetSettings): WidgetShape {
  if (type === 'kpi') {
    return targetValue === null ? 'tile' : 'progress';
  }
  return type === 'pie' ? 'pie' : 'timeChart';
}

/** Puts up to `maxTileCount` neighbouring tiles in one row. Every other widget has a row of its own. */
export function groupIntoRows(widgets: Widget[], maxTileCount: number): Widget[][] {
  const rows: Widget[][] = [];
  for (const widget of widgets) {
    const lastRow = rows.at(-1);
    if (
      lastRow &&
      lastRow.length < maxTileCount &&
      [...lastRow, widget].every(item => getWidgetShape(item) === 'tile')
    ) {
      lastRow.push(widget);
    } else {
      rows.push([widget]);
    }
  }
  return rows;
}

/** Adds each row to the column that is shortest so far. */
export function distributeRows(rows: Widget[][], columnCount: number): Widget[][][] {
  const columns = Array.from({length: columnCount}, () => ({height: 0, rows: [] as Widget[][]}));
  for (const row of rows) {
    const shortestColumn = columns.reduce((shortest, column) => (column.height < shortest.height ? column : shortest));
    shortestColumn.rows.push(row);
    shortestColumn.height += Math.max(...row.map(widget => SHAPE_HEIGHTS[getWidgetShape(widget)].card));
  }
  return columns.map(column => column.rows);
}
