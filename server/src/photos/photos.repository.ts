import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { photos } from '../database/tables/photos.js';
import type { PhotoSize } from './encode-photo.js';

@Injectable()
export class PhotosRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when the id already exists. */
  async insertPhoto(photo: typeof photos.$inferInsert): Promise<boolean> {
    const { rowCount } = await this.database.insert(photos).values(photo).onConflictDoNothing();
    return rowCount === 1;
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
