import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { IdParam } from '../http/input-schemas.js';
import { type EmptyResponse, emptyResponseSchema } from '../http/output-schemas.js';
import type { Page } from '../http/pagination.js';
import { InboxService } from './inbox.service.js';
import {
  type InboxSelector,
  inboxSelectorSchema,
  type Notification,
  notificationPageSchema,
  type NotificationsQuery,
  notificationsQuerySchema,
  type UnreadCount,
  unreadCountSchema,
} from './notifications.schemas.js';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly inbox: InboxService) {}

  @Get()
  @Endpoint({
    summary: "List the caller's notifications on one side, newest first",
    access: 'user',
    tags: ['notifications'],
    response: notificationPageSchema,
  })
  listNotifications(
    @CurrentUser() user: SessionUser,
    @Query({ schema: notificationsQuerySchema }) query: NotificationsQuery,
  ): Promise<Page<Notification>> {
    return this.inbox.listNotifications(user.id, query);
  }

  @Get('unread-count')
  @Endpoint({
    summary: "Count the caller's unread notifications on one side",
    access: 'user',
    tags: ['notifications'],
    response: unreadCountSchema,
  })
  countUnreadNotifications(
    @CurrentUser() user: SessionUser,
    @Query({ schema: inboxSelectorSchema }) query: InboxSelector,
  ): Promise<UnreadCount> {
    return this.inbox.countUnread(user.id, query);
  }

  @Post('read')
  @Endpoint({
    summary: "Mark all the caller's notifications on one side as read",
    access: 'user',
    tags: ['notifications'],
    response: emptyResponseSchema,
  })
  markAllNotificationsRead(
    @CurrentUser() user: SessionUser,
    @Body({ schema: inboxSelectorSchema }) body: InboxSelector,
  ): Promise<EmptyResponse> {
    return this.inbox.markInboxRead(user.id, body);
  }

  @Post(':notificationId/read')
  @Endpoint({
    summary: 'Mark one notification as read',
    access: 'user',
    tags: ['notifications'],
    response: emptyResponseSchema,
  })
  markNotificationRead(
    @CurrentUser() user: SessionUser,
    @IdParam('notificationId') notificationId: string,
  ): Promise<EmptyResponse> {
    return this.inbox.markRead(user.id, notificationId);
  }
}
