import { z } from 'zod';
import { regionCodeSchema } from '../http/phone-number.js';

export const contactImportQuerySchema = z.object({ regionCode: regionCodeSchema.optional() });
export type ContactImportQuery = z.infer<typeof contactImportQuerySchema>;

const refusalReasonSchema = z
  .enum([
    'name_missing',
    'name_too_long',
    'notes_too_long',
    'phone_invalid',
    'phone_rounded',
    'cells_misaligned',
  ])
  .meta({
    id: 'ImportRefusalReason',
    description:
      'phone_rounded: a spreadsheet saved the number as 2.13E+09, so the column needs the Text format. cells_misaligned: an unquoted separator or a stray quotation mark moved the cells.',
  });
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

const importedRowSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet numbers it, from 1.'),
    name: z.string(),
    phone: z.string().nullable().describe('E.164, or the text of the cell in a refused row.'),
    status: z.enum(['added', 'duplicate', 'refused']),
    refusalReason: refusalReasonSchema.nullable(),
    duplicateOf: z
      .object({
        name: z.string(),
        rowNumber: z.int().nullable().describe('An earlier row, or null for an existing contact.'),
      })
      .nullable()
      .describe('Matched by phone number, or by name when the row has none.'),
  })
  .meta({ id: 'ImportedRow' });
export type ImportedRow = z.infer<typeof importedRowSchema>;

export const contactImportSchema = z
  .object({
    addedCount: z.int(),
    duplicateCount: z.int(),
    refusedCount: z.int(),
    ignoredColumns: z
      .array(z.string())
      .describe(
        'Headers whose data is left out. Without the notes permission, that includes notes and further phone numbers.',
      ),
    rows: z.array(importedRowSchema).describe('Every row that is not empty, in file order.'),
  })
  .meta({ id: 'ContactImport' });
export type ContactImport = z.infer<typeof contactImportSchema>;
