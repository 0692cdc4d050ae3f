import {z} from 'zod';
import {aggregationEnum, widgetTypeEnum} from '../../db/schema/dashboards.ts';
import {createPageSchema} from '../../http/pagination.ts';
import {idListSchema, idSchema, nameSchema} from '../../http/schemas.ts';
import {metricKeySchema, valueSchema} from '../metrics/schemas.ts';
import {roleSchema} from '../users/schemas.ts';

const MAX_UNIT_LENGTH = 24;

export const widgetTypeSchema = z.enum(widgetTypeEnum.enumValues).meta({id: 'WidgetType'});
export const aggregationSchema = z.enum(aggregationEnum.enumValues).meta({id: 'Aggregation'});

export const widgetSchema = z
  .object({
    id: idSchema,
    dashboardId: idSchema,
    sortIndex: z.int().describe("The widget's index in the dashboard's default order"),
    metricKey: z.string(),
    type: widgetTypeSchema,
    title: z.string(),
    unit: z.string(),
    aggregation: aggregationSchema,
    targetValue: z.number().nullable(),
    isLowerBetter: z.boolean(),
  })
  .meta({id: 'Widget'});

const widgetFieldsSchema = z.object({
  metricKey: metricKeySchema,
  type: widgetTypeSchema,
  title: nameSchema,
  unit: z.string().trim().max(MAX_UNIT_LENGTH),
  aggregation: aggregationSchema,
  targetValue: valueSchema.refine(value => value > 0, 'must be greater than 0').nullish(),
  isLowerBetter: z.boolean().optional(),
});

export const newWidgetSchema = widgetFieldsSchema.meta({id: 'NewWidget'});
export const widgetChangesSchema = widgetFieldsSchema.partial().meta({id: 'WidgetChanges'});

export const layoutChangesSchema = z
  .object({widgetOrder: idListSchema, hidden: idListSchema, pinnedWidgetIds: idListSchema})
  .meta({id: 'LayoutChanges'});

export const layoutSchema = z
  .object({
    userId: idSchema,
    dashboardId: idSchema,
    widgetOrder: z.array(z.string()).describe("Widgets that are not listed follow in the dashboard's order"),
    hidden: z.array(z.string()),
    pinnedWidgetIds: z.array(z.string()),
  })
  .meta({id: 'Layout'});

const dashboardSummarySchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    title: z.string(),
    minimumRole: roleSchema,
    workspaceId: idSchema.nullable(),
    workspaceName: z.string().nullable(),
    widgetIds: z.array(z.string()),
  })
  .meta({id: 'DashboardSummary'});

export const dashboardPageSchema = createPageSchema('DashboardPage', dashboardSummarySchema);

export const dashboardSchema = z
  .object({...dashboardSummarySchema.shape, widgets: z.array(widgetSchema), layout: layoutSchema})
  .meta({id: 'Dashboard'});

const dashboardFieldsSchema = z.object({title: nameSchema, minimumRole: roleSchema, workspaceId: idSchema.nullish()});

export const newDashboardSchema = dashboardFieldsSchema.meta({id: 'NewDashboard'});

export const dashboardChangesSchema = dashboardFieldsSchema
  .extend({widgetIds: idListSchema.describe('The default order. Widgets that are not listed go last')})
  .partial()
  .meta({id: 'DashboardChanges'});

export type Widget = z.input<typeof widgetSchema>;
export type NewWidget = z.output<typeof newWidgetSchema>;
export type WidgetChanges = z.output<typeof widgetChangesSchema>;
export type Layout = z.input<typeof layoutSchema>;
export type LayoutChanges = z.output<typeof layoutChangesSchema>;
export type DashboardSummary = z.input<typeof dashboardSummarySchema>;
export type Dashboard = z.input<typeof dashboardSchema>;
export type NewDashboard = z.output<typeof newDashboardSchema>;
export type DashboardChanges = z.output<typeof dashboardChangesSchema>;
