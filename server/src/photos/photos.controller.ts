import { Controller, Get, Param, Res, StreamableFile } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import { PHOTO_SIZES, type PhotoSize } from './encode-photo.js';
import { PhotosService } from './photos.service.js';

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Get('photos/:photoId/:size')
  @Endpoint({
    summary: 'Download a photo by its random id',
    access: 'public',
    tags: ['photos'],
    response: 'image/webp',
  })
  async getPhoto(
    @IdParam('photoId') photoId: string,
    @Param('size', { schema: z.enum(PHOTO_SIZES) }) size: PhotoSize,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const image = await this.photos.getImage(photoId, size);
    reply.header('Cache-Control', 'private, max-age=31536000, immutable');
    return new StreamableFile(image, { type: 'image/webp' });
  }
}
