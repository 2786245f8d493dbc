import { createCharge, setServerTime, type TestUser } from './api';
import { START_TIME } from './createConfig';

/** Pays one charge a day from 1 January, for at most 13 days, then restores the server's clock. */
export async function payVisits(
  business: Parameters<typeof createCharge>[0],
  customer: TestUser,
  { visitCount, amountCents }: { visitCount: number; amountCents: number },
) {
  for (let day = 1; day <= visitCount; day++) {
    await setServerTime(`2027-01-${String(day).padStart(2, '0')}T12:00:00-05:00`);
    await customer.call('POST', `/charges/${(await createCharge(business, amountCents)).id}/pay`);
  }
  await setServerTime(START_TIME);
}
