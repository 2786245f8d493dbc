import { Body, Controller, Delete, Get, Patch, Post, Put, Query } from '@nestjs/common';
import { CurrentMember, type Member } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import { type EmptyResponse, emptyResponseSchema } from '../http/output-schemas.js';
import {
  type ClientNote,
  clientNoteSchema,
  type ContactNotes,
  contactNotesSchema,
  type CreateNoteRequest,
  createNoteSchema,
  type NotePage,
  notePageSchema,
  type NotesQuery,
  notesQuerySchema,
  type SetContactNotesRequest,
  setContactNotesSchema,
  type UpdateNoteRequest,
  updateNoteSchema,
} from './notes.schemas.js';
import { NotesService } from './notes.service.js';

@Controller('businesses/:businessId')
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Get('clients/:clientId/notes')
  @Endpoint({
    summary: "List a customer's or contact's notes, newest first; they must not be cached on disk",
    access: 'notes',
    tags: ['notes'],
    response: notePageSchema,
  })
  listClientNotes(
    @CurrentMember() member: Member,
    @IdParam('clientId') clientId: string,
    @Query({ schema: notesQuerySchema }) query: NotesQuery,
  ): Promise<NotePage> {
    return this.notes.listNotes(member, clientId, query);
  }

  @Post('clients/:clientId/notes')
  @Endpoint({
    summary: 'Add a note about a customer or contact',
    access: 'notes',
    tags: ['notes'],
    response: clientNoteSchema,
  })
  createClientNote(
    @CurrentMember() member: Member,
    @IdParam('clientId') clientId: string,
    @Body({ schema: createNoteSchema }) body: CreateNoteRequest,
  ): Promise<ClientNote> {
    return this.notes.createNote(member, clientId, body);
  }

  @Patch('notes/:noteId')
  @Endpoint({
    summary: "Change a note's text; it keeps its author",
    access: 'notes',
    tags: ['notes'],
    response: clientNoteSchema,
  })
  updateClientNote(
    @CurrentMember() member: Member,
    @IdParam('noteId') noteId: string,
    @Body({ schema: updateNoteSchema }) body: UpdateNoteRequest,
  ): Promise<ClientNote> {
    return this.notes.updateNote(member, noteId, body.text);
  }

  @Delete('notes/:noteId')
  @Endpoint({
    summary: 'Delete a note',
    access: 'notes',
    tags: ['notes'],
    response: emptyResponseSchema,
  })
  deleteClientNote(
    @CurrentMember() member: Member,
    @IdParam('noteId') noteId: string,
  ): Promise<EmptyResponse> {
    return this.notes.deleteNote(member, noteId);
  }

  @Put('contacts/:contactId/notes')
  @Endpoint({
    summary: "Replace a contact's general notes",
    access: 'notes',
    tags: ['notes'],
    response: contactNotesSchema,
  })
  setContactNotes(
    @CurrentMember() member: Member,
    @IdParam('contactId') contactId: string,
    @Body({ schema: setContactNotesSchema }) body: SetContactNotesRequest,
  ): Promise<ContactNotes> {
    return this.notes.setContactNotes(member, contactId, body.text);
  }
}
