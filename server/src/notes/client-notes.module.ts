import { Module } from '@nestjs/common';
import { NotesRepository } from './notes.repository.js';

/** Separate from `NotesModule`, which imports the contacts feature that deletes notes. */
@Module({ providers: [NotesRepository], exports: [NotesRepository] })
export class ClientNotesModule {}
