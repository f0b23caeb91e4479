import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Public } from '../auth/auth.decorators.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { Returns } from '../http/decorators.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Returns(z.object({ status: z.literal('ok') }))
  async getHealth() {
    await this.database.execute(sql`select 1`).catch(() => {
      throw new ApiError('unavailable', 'PostgreSQL is unreachable');
    });
    return { status: 'ok' };
  }
}
