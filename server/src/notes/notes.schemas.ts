import { z } from 'zod';
import { createTextSchema, idSchema } from '../http/input-schemas.js';
import { LIMITS } from '../http/limits.js';
import { idOutput, instantOutput } from '../http/output-schemas.js';
import { createPageQuerySchema, createPageSchema, instantKeySchema } from '../http/pagination.js';

export const noteTextSchema = createTextSchema(LIMITS.noteLength);

export const updateNoteSchema = z.object({ text: noteTextSchema.min(1) });
export type UpdateNoteRequest = z.infer<typeof updateNoteSchema>;

export const createNoteSchema = updateNoteSchema.extend({ id: idSchema });
export type CreateNoteRequest = z.infer<typeof createNoteSchema>;

export const setContactNotesSchema = z.object({
  text: noteTextSchema.describe('Empty text removes the notes.'),
});
export type SetContactNotesRequest = z.infer<typeof setContactNotesSchema>;

export const notesQuerySchema = createPageQuerySchema(instantKeySchema);
export type NotesQuery = z.infer<typeof notesQuerySchema>;

export const clientNoteSchema = z
  .object({
    id: idOutput,
    text: z.string(),
    authorStaffId: idOutput,
    authorName: z.string(),
    createdAt: instantOutput,
    editedAt: instantOutput.nullable(),
  })
  .meta({ id: 'ClientNote' });
export type ClientNote = z.infer<typeof clientNoteSchema>;

export const contactNotesSchema = z.object({
  contactNotes: z
    .string()
    .nullable()
    .describe("A contact's general notes, such as imported ones. They have no author."),
});
export type ContactNotes = z.infer<typeof contactNotesSchema>;

export const notePageSchema = createPageSchema(clientNoteSchema).extend(contactNotesSchema.shape);
export type NotePage = z.infer<typeof notePageSchema>;
