import { instantSchema } from '../../src/http/input-schemas.js';

/** Returns the instant at which `DEMO_NOW` fixes the clock, or undefined for the system time. */
export function getDemoNow(): Date | undefined {
  const demoNow = process.env.DEMO_NOW;
  if (!demoNow) return undefined;
  const { data } = instantSchema.safeParse(demoNow);
  if (!data)
    throw new Error(
      `DEMO_NOW must be an ISO instant such as 2027-01-14T10:30:00-05:00, received ${demoNow}`,
    );
  return data;
}
