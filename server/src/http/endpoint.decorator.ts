import { applyDecorators, HttpCode } from '@nestjs/common';
import { RouteSchema } from '@nestjs/platform-fastify';
import {
  ApiBearerAuth,
  ApiExtension,
  ApiOperation,
  ApiParam,
  ApiResponse,
  ApiTags,
} from '@nestjs/swagger';
import type { z } from 'zod';
import { Access, type AccessRule } from '../access/access-rule.js';
import { problemSchema } from './problem.js';

type ResourceTag =
  | 'account'
  | 'auth'
  | 'bookings'
  | 'businesses'
  | 'cards'
  | 'charges'
  | 'clients'
  | 'contacts'
  | 'favourites'
  | 'invites'
  | 'notes'
  | 'notifications'
  | 'photos'
  | 'reviews'
  | 'sales'
  | 'schedules'
  | 'system'
  | 'team';

interface EndpointOptions {
  summary: string;
  access: AccessRule;
  /**
   * The resources that the route reads (GET) or changes (other methods). After a change, the app
   * refetches every query that shares a tag with it.
   */
  tags: ResourceTag[];
  /** Fields outside this schema are removed from the response. A media type declares a file. */
  response: z.ZodObject | 'image/webp' | 'text/csv';
}

function declareResponse(response: EndpointOptions['response']): MethodDecorator {
  const success = { status: 200, description: 'Success' };
  if (typeof response === 'string') {
    return ApiResponse({ ...success, content: { [response]: { schema: { type: 'string' } } } });
  }
  return applyDecorators(
    RouteSchema({ response: { 200: response } }),
    ApiResponse({ ...success, standardSchema: response }),
  );
}

function declareAccessInputs(access: AccessRule): MethodDecorator[] {
  if (access === 'public') return [];
  if (access === 'user') return [ApiBearerAuth()];
  return [ApiBearerAuth(), ApiParam({ name: 'businessId', type: 'string', format: 'uuid' })];
}

/** Declares a route's access rule, response schema and OpenAPI operation. Success is always 200. */
export function Endpoint({ summary, access, tags, response }: EndpointOptions): MethodDecorator {
  return applyDecorators(
    Access(access),
    HttpCode(200),
    declareResponse(response),
    ApiOperation({ summary }),
    ApiTags(...tags),
    ApiExtension('x-access', access),
    ApiResponse({
      status: 'default',
      description: 'Problem document',
      standardSchema: problemSchema,
    }),
    ...declareAccessInputs(access),
  );
}
