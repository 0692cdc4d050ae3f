import {z} from 'zod';
import {booleanTextSchema} from '../../../http/schemas.ts';
import {metricPointSchema, writableKeySchema} from '../schemas.ts';
import {DATE_ORDERS} from './parseDate.ts';
import {DECIMAL_MARKS} from './parseNumber.ts';

const columnNameSchema = z.string().trim().optional();

export const importFieldsSchema = z.object({
  metricKey: writableKeySchema,
  dryRun: booleanTextSchema.optional(),
  dateColumn: columnNameSchema,
  valueColumn: columnNameSchema,
  labelColumn: columnNameSchema.describe('An empty value imports no labels'),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
});

const questionSchema = z
  .object({
    field: z.enum(['dateColumn', 'valueColumn', 'labelColumn', 'dateOrder', 'decimalMark']),
    ambiguousCell: z.object({rowNumber: z.int(), text: z.string()}).optional(),
    options: z.array(
      z.object({
        value: z.string(),
        example: z.string().describe("The column's first cell, or how this option reads ambiguousCell"),
      }),
    ),
  })
  .meta({id: 'ImportQuestion'});

export const importResultSchema = z
  .object({
    importedCount: z.int(),
    skippedCount: z.int(),
    question: questionSchema.optional().describe('Set by a dry run that needs another field to read the file'),
    preview: z
      .object({
        columnNames: z.array(z.string()),
        dateColumn: z.string(),
        valueColumn: z.string(),
        labelColumn: z.string().nullable(),
        rows: z.array(z.object({...metricPointSchema.shape, rowNumber: z.int()})).describe('The first points'),
      })
      .meta({id: 'ImportPreview'})
      .optional(),
  })
  .meta({id: 'MetricImportResult'});

export type ImportFields = z.output<typeof importFieldsSchema>;
export type ImportQuestion = z.input<typeof questionSchema>;
export type ImportResult = z.input<typeof importResultSchema>;
