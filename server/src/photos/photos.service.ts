import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config.js';
import type { Person } from '../http/output-schemas.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import { Clock } from '../time/clock.js';
import type { PhotoSize } from './encode-photo.js';
import { PhotosRepository } from './photos.repository.js';

@Injectable()
export class PhotosService {
  constructor(
    private readonly repository: PhotosRepository,
    private readonly config: Config,
    private readonly clock: Clock,
  ) {}

  /** Stores the result of `encodePhoto`, which is slow and belongs outside the transaction. */
  async storePhoto(
    images: Record<PhotoSize, Buffer>,
    photoId: string = randomUUID(),
  ): Promise<string> {
    const isInserted = await this.repository.insertPhoto({
      id: photoId,
      ...images,
      createdAt: this.clock.getNow(),
    });
    if (!isInserted)
      throw new ProblemError('id_conflict', `id ${photoId} is already used by another photo`);
    return photoId;
  }

  deletePhoto(photoId: string): Promise<void> {
    return this.repository.deletePhoto(photoId);
  }

  async getImage(photoId: string, size: PhotoSize): Promise<Buffer> {
    const image = await this.repository.findImage(photoId, size);
    if (!image) throw createNotFoundError('photoId', photoId);
    return image;
  }

  getPhotoUrl(photoId: string, size: PhotoSize): string {
    return `${this.config.publicUrl}/photos/${photoId}/${size}`;
  }

  getThumbnailUrl(photoId: string | null): string | null {
    return photoId === null ? null : this.getPhotoUrl(photoId, 'thumbnail');
  }

  toGalleryPhoto(photoId: string): { id: string; thumbnailUrl: string; fullUrl: string } {
    return {
      id: photoId,
      thumbnailUrl: this.getPhotoUrl(photoId, 'thumbnail'),
      fullUrl: this.getPhotoUrl(photoId, 'full'),
    };
  }

  toPerson({ id, name, photoId }: { id: string; name: string; photoId: string | null }): Person {
    return { id, name, photoUrl: this.getThumbnailUrl(photoId) };
  }
}
