import { Body, Controller, Get, Ip, Post } from '@nestjs/common';
import { CurrentUser, type SessionUser } from '../access/principals.js';
import { Endpoint } from '../http/endpoint.decorator.js';
import { type EmptyResponse, emptyResponseSchema } from '../http/output-schemas.js';
import {
  type RequestCodeRequest,
  requestCodeSchema,
  type SentCode,
  sentCodeSchema,
  type Session,
  sessionSchema,
  type SignInMethods,
  signInMethodsSchema,
  type VerifyCodeRequest,
  verifyCodeSchema,
} from './auth.schemas.js';
import { AuthService } from './auth.service.js';

@Controller('auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Get('methods')
  @Endpoint({
    summary: 'Tell whether this server can send codes by SMS',
    access: 'public',
    tags: ['system'],
    response: signInMethodsSchema,
  })
  getSignInMethods(): SignInMethods {
    return this.auth.getSignInMethods();
  }

  @Post('request')
  @Endpoint({
    summary: 'Send a one-time code',
    access: 'public',
    tags: ['auth'],
    response: sentCodeSchema,
  })
  requestCode(
    @Body({ schema: requestCodeSchema }) body: RequestCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<SentCode> {
    return this.auth.requestCode(body, ipAddress);
  }

  @Post('verify')
  @Endpoint({
    summary: 'Sign in with a one-time code, or sign up with it and an invite',
    access: 'public',
    tags: ['auth'],
    response: sessionSchema,
  })
  verifyCode(
    @Body({ schema: verifyCodeSchema }) body: VerifyCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<Session> {
    return this.auth.verifyCode(body, ipAddress);
  }

  @Post('sign-out')
  @Endpoint({
    summary: "Revoke the caller's session",
    access: 'user',
    tags: ['auth'],
    response: emptyResponseSchema,
  })
  signOut(@CurrentUser() user: SessionUser): Promise<EmptyResponse> {
    return this.auth.signOut(user);
  }
}
