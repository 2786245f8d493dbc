import { randomInt } from 'node:crypto';
import { LIMITS } from '../http/limits.js';

/** A–Z and 2–9 without I and O, which people misread as digits. */
const GENERATED_CHARACTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const VALID_CODE = new RegExp(`^[A-Z2-9]{${LIMITS.inviteCodeLength}}$`);

export function generateInviteCode(): string {
  return Array.from({ length: LIMITS.inviteCodeLength }, () =>
    GENERATED_CHARACTERS.charAt(randomInt(GENERATED_CHARACTERS.length)),
  ).join('');
}

/** Ignores letter case, spaces and hyphens. Returns undefined when `input` cannot be a code. */
export function parseInviteCode(input: string): string | undefined {
  const code = input.replaceAll(/[\s\p{Dash}]/gu, '').toUpperCase();
  return VALID_CODE.test(code) ? code : undefined;
}
