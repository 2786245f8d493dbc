import { validate as isUuid } from 'uuid';

/** The QR code holds a deep link to the pay route, so the phone's own camera also opens it. */
const CHARGE_LINK_PREFIX = 'tenora://pay/';

export function createChargeLink(chargeId: string): string {
  return CHARGE_LINK_PREFIX + chargeId;
}

/** Returns the charge id, or undefined when `text` is not a Tenora payment code. */
export function parseChargeLink(text: string): string | undefined {
  const chargeId = text.slice(CHARGE_LINK_PREFIX.length);
  return text.startsWith(CHARGE_LINK_PREFIX) && isUuid(chargeId) ? chargeId : undefined;
}
