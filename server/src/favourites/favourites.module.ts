import { Module } from '@nestjs/common';
import { DiscoveryModule } from '../discovery/discovery.module.js';
import { UsersModule } from '../users/users.module.js';
import { FavouritesController } from './favourites.controller.js';
import { FavouritesRepository } from './favourites.repository.js';
import { FavouritesService } from './favourites.service.js';

@Module({
  imports: [DiscoveryModule, UsersModule],
  controllers: [FavouritesController],
  providers: [FavouritesRepository, FavouritesService],
  exports: [FavouritesService],
})
export class FavouritesModule {}
