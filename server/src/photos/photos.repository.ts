import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { getOnlyRow } from '../database/query-helpers.js';
import { photos } from '../database/tables/photos.js';
import type { PhotoSize } from './encode-photo.js';

@Injectable()
export class PhotosRepository {
  constructor(private readonly database: Database) {}

  async insertPhoto(images: Record<PhotoSize, Buffer>, createdAt: Date): Promise<string> {
    const rows = await this.database
      .insert(photos)
      .values({ ...images, createdAt })
      .returning({ id: photos.id });
    return getOnlyRow(rows).id;
  }

  async findImage(photoId: string, size: PhotoSize): Promise<Buffer | undefined> {
    const [photo] = await this.database
      .select({ image: photos[size] })
      .from(photos)
      .where(eq(photos.id, photoId));
    return photo?.image;
  }

  async deletePhoto(photoId: string): Promise<void> {
    await this.database.delete(photos).where(eq(photos.id, photoId));
  }
}
