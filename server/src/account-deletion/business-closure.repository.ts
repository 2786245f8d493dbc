import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { ERASED_CONTACT_FIELDS } from '../contacts/contacts.repository.js';
import { Database } from '../database/database.js';
import { businesses, businessPhotos } from '../database/tables/businesses.js';
import { clientNotes, contacts } from '../database/tables/clients.js';
import { inviteCodes } from '../database/tables/invites.js';
import { photos } from '../database/tables/photos.js';
import { staffMembers } from '../database/tables/staff.js';
import { timeOff } from '../database/tables/time-off.js';

@Injectable()
export class BusinessClosureRepository {
  constructor(private readonly database: Database) {}

  async listMemberUserIds(businessId: string): Promise<string[]> {
    const members = await this.database
      .select({ userId: staffMembers.userId })
      .from(staffMembers)
      .where(eq(staffMembers.businessId, businessId));
    return members.flatMap(({ userId }) => userId ?? []);
  }

  /** The name, address and services stay, because customers' past bookings show them. */
  async closeBusiness(businessId: string, closedAt: Date): Promise<void> {
    const photoIds = this.database
      .select({ photoId: businessPhotos.photoId })
      .from(businessPhotos)
      .where(eq(businessPhotos.businessId, businessId));
    await this.database.delete(photos).where(inArray(photos.id, photoIds));
    await this.database.delete(clientNotes).where(eq(clientNotes.businessId, businessId));
    await this.database.delete(timeOff).where(eq(timeOff.businessId, businessId));
    await this.database
      .delete(inviteCodes)
      .where(and(eq(inviteCodes.issuerBusinessId, businessId), isNull(inviteCodes.usedAt)));
    await this.database
      .update(contacts)
      .set({ ...ERASED_CONTACT_FIELDS, deletedAt: closedAt })
      .where(and(eq(contacts.businessId, businessId), isNull(contacts.deletedAt)));
    await this.database.update(businesses).set({ closedAt }).where(eq(businesses.id, businessId));
  }
}
