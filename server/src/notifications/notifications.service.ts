import { Injectable } from '@nestjs/common';
import { TransactionManager } from '../database/transaction-manager.js';
import { PushSender } from '../realtime/push-sender.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { Clock } from '../time/clock.js';
import type { NotificationType } from './notification-type.js';
import {
  type Delivery,
  type NotificationContent,
  NotificationsRepository,
} from './notifications.repository.js';

interface NotificationInput {
  type: NotificationType;
  businessId: string;
  bookingId?: string | null;
  title: string;
  /** May name only the people whose ids this input holds, so that their deletion erases it. */
  body: string;
}

export interface CustomerNotificationInput extends NotificationInput {
  customerId: string;
  /** The members whom the text names. */
  staffIds?: string[];
}

export interface BusinessNotificationInput extends NotificationInput {
  /** The booked member, and after a move also the previous one. */
  staffIds: string[];
  /** The customer or contact whom the text names. */
  clientId: string | null;
  /** The user who made the change. They are not notified. */
  actorUserId: string;
}

/**
 * Stores a notification with one statement in the caller's transaction. The socket event and the
 * push follow the commit, and never fail or delay the caller.
 */
@Injectable()
export class NotificationsService {
  constructor(
    private readonly repository: NotificationsRepository,
    private readonly transactions: TransactionManager,
    private readonly realtime: RealtimeGateway,
    private readonly pushSender: PushSender,
    private readonly clock: Clock,
  ) {}

  /** Does nothing for a deleted customer. */
  async notifyCustomer(input: CustomerNotificationInput): Promise<void> {
    const content = this.buildContent(input, input.staffIds ?? []);
    const deliveries = await this.repository.insertCustomerNotification(content, input.customerId);
    this.deliverAfterCommit(deliveries);
  }

  /** The caller must hold a lock on each customer's row, and have checked that none is deleted. */
  async notifyLockedCustomers(inputs: CustomerNotificationInput[]): Promise<void> {
    if (inputs.length === 0) return;
    const rows = inputs.map((input) => ({
      ...this.buildContent(input, input.staffIds ?? []),
      recipientId: input.customerId,
      side: 'customer' as const,
    }));
    this.deliverAfterCommit(await this.repository.insertNotifications(rows));
  }

  /** Notifies the owner and those of `staffIds` who are active and have the app. */
  async notifyBusiness(input: BusinessNotificationInput): Promise<void> {
    const { staffIds, clientId, actorUserId } = input;
    const content = this.buildContent(input, clientId ? [clientId, ...staffIds] : staffIds);
    const deliveries = await this.repository.insertBusinessNotifications(
      content,
      staffIds,
      actorUserId,
    );
    this.deliverAfterCommit(deliveries);
  }

  /** Deletes every notification sent to, or naming, one of these users or members. */
  async eraseNotificationsOfPeople(personIds: [string, ...string[]]): Promise<void> {
    await this.repository.deleteNotificationsOfPeople(personIds);
  }

  /** Limited to the business, because a contact's id is client-generated and may equal a user's. */
  async eraseNotificationsOfContact(businessId: string, contactId: string): Promise<void> {
    await this.repository.deleteNotificationsOfContact(businessId, contactId);
  }

  async eraseNotificationsOfBusiness(businessId: string): Promise<void> {
    await this.repository.deleteNotificationsOfBusiness(businessId);
  }

  private buildContent(input: NotificationInput, namedPersonIds: string[]): NotificationContent {
    const { type, businessId, bookingId = null, title, body } = input;
    const createdAt = this.clock.getNow();
    return { type, businessId, bookingId, title, body, namedPersonIds, createdAt };
  }

  private deliverAfterCommit(deliveries: Delivery[]): void {
    for (const { id, recipientId, title, body } of deliveries) {
      this.realtime.emitAfterCommit([`user:${recipientId}`], 'notification:created', {
        notificationId: id,
      });
      this.transactions.runAfterCommit(() => this.pushSender.send(recipientId, title, body));
    }
  }
}
