import { createBusiness, createCharge, createCustomer } from './api';
import { payVisits } from './payVisits';

/** A business far from the demo ones, and a customer with `visitCount` visits there. */
export async function createReturningCustomer(visitCount: number) {
  const [business, customer] = [
    await createBusiness({ lat: 42.9, lng: -78.9 }),
    await createCustomer(),
  ];
  await payVisits(business, customer, { visitCount, amountCents: 4200 });
  const charge = await createCharge(business, 4200, {
    serviceIds: business.services.map(({ id }) => id),
  });
  return { business, customer, charge };
}
