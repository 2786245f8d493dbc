import { createBusiness, createCharge, createCustomer, setServerTime } from './api';
import { START_TIME } from './createConfig';

/** A business far from the demo ones, and a customer with `visitCount` visits there. */
export async function createRegular(visitCount: number) {
  const [business, customer] = [
    await createBusiness({ lat: 42.9, lng: -78.9 }),
    await createCustomer(),
  ];
  for (let day = 1; day <= visitCount; day++) {
    await setServerTime(`2027-01-0${day}T12:00:00-05:00`);
    await customer.call('POST', `/charges/${(await createCharge(business, 4200)).id}/pay`);
  }
  await setServerTime(START_TIME);
  const charge = await createCharge(business, 4200, {
    serviceIds: business.services.map(({ id }) => id),
  });
  return { business, customer, charge };
}
