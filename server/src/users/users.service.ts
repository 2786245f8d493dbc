import { Injectable } from '@nestjs/common';
import { MembershipsService } from '../access/memberships.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { UsersRepository } from './users.repository.js';
import type { User } from './users.schemas.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly repository: UsersRepository,
    private readonly memberships: MembershipsService,
    private readonly photos: PhotosService,
  ) {}

  async getUser(userId: string): Promise<User> {
    const { id, name, role, remindersEnabled, photoId } = await this.repository.getUser(userId);
    const memberships = await this.memberships.listMemberships(userId);
    return {
      id,
      name,
      role,
      remindersEnabled,
      photoUrl: photoId && this.photos.getPhotoUrl(photoId, 'full'),
      memberships,
    };
  }
}
