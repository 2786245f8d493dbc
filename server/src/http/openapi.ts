import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  type OpenAPIObject,
  type SchemaObject,
  SwaggerModule,
} from '@nestjs/swagger';
import { z } from 'zod';
import { realtimeEventsSchema } from '../realtime/realtime.schemas.js';
import { LIMITS } from './limits.js';

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const config = new DocumentBuilder()
    .setTitle('Tenora API')
    .setVersion('0.1.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addExtension('x-limits', LIMITS)
    .build();
  const document = SwaggerModule.createDocument(app, config, {
    autoTagControllers: false,
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  const RealtimeEvents = z.toJSONSchema(realtimeEventsSchema, {
    target: 'openapi-3.0',
  }) as SchemaObject;
  return {
    ...document,
    components: {
      ...document.components,
      schemas: { ...document.components?.schemas, RealtimeEvents },
    },
  };
}
