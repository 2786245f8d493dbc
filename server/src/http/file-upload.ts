import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyError, FastifyRequest } from 'fastify';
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

async function readFilePart(
  request: FastifyRequest,
  maxBytes: number,
): Promise<Buffer | undefined> {
  try {
    const file = await request.file({ limits: { fileSize: maxBytes, files: 1 } });
    return await file?.toBuffer();
  } catch (error) {
    // The plugin's errors have a status. Those of its parser have none, and would give 500.
    if ((error as FastifyError).statusCode) throw error;
    throw createInvalidInputError([
      { path: 'file', message: 'must be a part of a complete multipart/form-data body' },
    ]);
  }
}

/** Provides the uploaded file as a `Buffer`. A file over `maxBytes` gives 413. */
export const UploadedBuffer = createParamDecorator(
  async (maxBytes: number, context: ExecutionContext): Promise<Buffer> => {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const content = await readFilePart(request, maxBytes);
    if (!content) throw createInvalidInputError([{ path: 'file', message: 'is required' }]);
    return content;
  },
);
