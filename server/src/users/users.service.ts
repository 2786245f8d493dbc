import { Injectable } from '@nestjs/common';
import { PhotosService } from '../photos/photos.service.js';
import { type UserRecord, UsersRepository } from './users.repository.js';
import type { User } from './users.schemas.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly photos: PhotosService,
  ) {}

  async getUser(userId: string): Promise<User> {
    return this.toUser(await this.repository.getUser(userId));
  }

  toUser({ id, name, role, remindersEnabled, photoId, memberships }: UserRecord): User {
    const photoUrl = photoId && this.photos.getPhotoUrl(photoId, 'full');
    return { id, name, role, remindersEnabled, photoUrl, memberships };
  }
}
