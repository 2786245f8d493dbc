import { Body, Controller, Delete, Get, Patch, Put } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { ApiFileBody, UploadedBuffer } from '../http/file-upload.js';
import { LIMITS } from '../http/limits.js';
import { type User, userSchema } from '../users/users.schemas.js';
import {
  type Account,
  accountSchema,
  type UpdateAccountRequest,
  updateAccountSchema,
} from './account.schemas.js';
import { AccountService } from './account.service.js';

@Controller('me')
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Get()
  @Endpoint({
    summary: "Read the caller's account and memberships",
    access: 'user',
    tags: ['account'],
    response: accountSchema,
  })
  getAccount(@CurrentUser() user: SessionUser): Promise<Account> {
    return this.account.getAccount(user.id);
  }

  @Patch()
  @Endpoint({
    summary: "Change the caller's name, role or reminder setting",
    access: 'user',
    tags: ['account'],
    response: userSchema,
  })
  updateAccount(
    @CurrentUser() user: SessionUser,
    @Body({ schema: updateAccountSchema }) body: UpdateAccountRequest,
  ): Promise<User> {
    return this.account.updateAccount(user.id, body);
  }

  @Put('photo')
  @ApiFileBody()
  @Endpoint({
    summary: "Replace the caller's photo",
    access: 'user',
    tags: ['account'],
    response: userSchema,
  })
  setAccountPhoto(
    @CurrentUser() user: SessionUser,
    @UploadedBuffer(LIMITS.photoBytes) upload: Buffer,
  ): Promise<User> {
    return this.account.setPhoto(user.id, upload);
  }

  @Delete('photo')
  @Endpoint({
    summary: "Remove the caller's photo",
    access: 'user',
    tags: ['account'],
    response: userSchema,
  })
  removeAccountPhoto(@CurrentUser() user: SessionUser): Promise<User> {
    return this.account.removePhoto(user.id);
  }
}
