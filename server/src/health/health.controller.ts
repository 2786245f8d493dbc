import { Controller, Get } from '@nestjs/common';
import { Pool } from 'pg';
import { z } from 'zod';
import { Endpoint } from '../http/endpoint.decorator.js';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller()
export class HealthController {
  constructor(private readonly pool: Pool) {}

  @Get('health')
  @Endpoint({
    summary: 'Check that the database answers',
    access: 'public',
    tags: ['system'],
    response: healthSchema,
  })
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.pool.query('SELECT 1');
    return { status: 'ok' };
  }
}
