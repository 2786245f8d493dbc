import { Module } from '@nestjs/common';
import { CardsModule } from '../cards/cards.module.js';
import { ClientListRepository } from './client-list.repository.js';
import { ClientsController } from './clients.controller.js';
import { ClientsRepository } from './clients.repository.js';
import { ClientsService } from './clients.service.js';

@Module({
  imports: [CardsModule],
  controllers: [ClientsController],
  providers: [ClientListRepository, ClientsRepository, ClientsService],
  exports: [ClientsRepository],
})
export class ClientsModule {}
