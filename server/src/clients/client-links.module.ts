import { Module } from '@nestjs/common';
import { ClientLinksRepository } from './client-links.repository.js';

@Module({ providers: [ClientLinksRepository], exports: [ClientLinksRepository] })
export class ClientLinksModule {}
