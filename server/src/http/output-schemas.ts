import { z } from 'zod';

// Responses declare formats without checking them: the values come from typed columns.
export const idOutput = z.string().meta({ format: 'uuid' });
export const instantOutput = z.string().meta({ format: 'date-time' });
export const localDateOutput = z.string().meta({ format: 'date' });

export const emptyResponseSchema = z.object({}).meta({ id: 'EmptyResponse' });
export type EmptyResponse = z.infer<typeof emptyResponseSchema>;

/** A person as other people see them. It has no phone number or e-mail address. */
export const personSchema = z
  .object({ id: idOutput, name: z.string(), photoUrl: z.string().nullable() })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

/** A list that an input limit keeps short enough to need no paging. */
export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

export interface List<Item> {
  items: Item[];
}
