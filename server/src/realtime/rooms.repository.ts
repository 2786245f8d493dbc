import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { charges } from '../database/tables/loyalty.js';

@Injectable()
export class RoomsRepository {
  constructor(private readonly database: Database) {}

  async findChargeBusinessId(chargeId: string): Promise<string | undefined> {
    const [charge] = await this.database
      .select({ businessId: charges.businessId })
      .from(charges)
      .where(eq(charges.id, chargeId));
    return charge?.businessId;
  }
}
