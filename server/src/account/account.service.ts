import { Injectable } from '@nestjs/common';
import { TransactionManager } from '../database/transaction-manager.js';
import { AVATAR_DIMENSIONS, encodePhoto, type PhotoSize } from '../photos/encode-photo.js';
import { PhotosService } from '../photos/photos.service.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import { UsersService } from '../users/users.service.js';
import { AccountRepository } from './account.repository.js';
import type { Account, UpdateAccountRequest } from './account.schemas.js';

@Injectable()
export class AccountService {
  constructor(
    private readonly usersRepository: UsersRepository,
    private readonly users: UsersService,
    private readonly repository: AccountRepository,
    private readonly photos: PhotosService,
    private readonly transactions: TransactionManager,
  ) {}

  async getAccount(userId: string): Promise<Account> {
    const record = await this.repository.getAccount(userId);
    return { ...this.users.toUser(record), email: record.email, phone: record.phone };
  }

  async updateAccount(userId: string, changes: UpdateAccountRequest): Promise<User> {
    await this.usersRepository.updateUser(userId, changes);
    return this.users.getUser(userId);
  }

  async setPhoto(userId: string, upload: Buffer): Promise<User> {
    return this.replacePhoto(userId, await encodePhoto(upload, AVATAR_DIMENSIONS));
  }

  removePhoto(userId: string): Promise<User> {
    return this.replacePhoto(userId, null);
  }

  private replacePhoto(userId: string, images: Record<PhotoSize, Buffer> | null): Promise<User> {
    return this.transactions.runInTransaction(async () => {
      const { photoId: previousPhotoId } = await this.usersRepository.lockUser(userId);
      const photoId = images && (await this.photos.storePhoto(images));
      await this.usersRepository.updateUser(userId, { photoId });
      if (previousPhotoId) await this.photos.deletePhoto(previousPhotoId);
      return this.users.getUser(userId);
    });
  }
}
