import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type {} from '@fastify/multipart';
import { createInvalidInputError } from './problem.js';

/** Documents a multipart body with one part named `file`. */
export function ApiFileBody(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );
}

/** Provides the uploaded file as a `Buffer`. A file over `maxBytes` gives 413. */
export const UploadedBuffer = createParamDecorator(
  async (maxBytes: number, context: ExecutionContext): Promise<Buffer> => {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const file = await request.file({ limits: { fileSize: maxBytes, files: 1 } });
    if (!file) throw createInvalidInputError([{ path: 'file', message: 'is required' }]);
    return file.toBuffer();
  },
);
