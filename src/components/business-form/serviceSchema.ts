import { z } from 'zod';
import { LIMITS, type Service } from '@/api/generated';
import { createNameSchema } from '@/utils/formSchemas';
import { formatPrice, parseCents } from '@/utils/money';

const AMBIGUOUS_PRICE = /^\$?\s*(\d{1,3})([.,])(\d{3})$/;

function describePriceProblem(text: string): string {
  if (text === '') return 'Enter a price.';
  const [match, wholePart, separator, fractionPart] = AMBIGUOUS_PRICE.exec(text) ?? [];
  if (!match) return 'Enter a price like 25 or 12.50.';
  const separatorName = separator === ',' ? 'comma' : 'point';
  return `The ${separatorName} could mark thousands or cents. Type ${Number(`${wholePart}${fractionPart}`)}, or use two decimals.`;
}

export const serviceSchema = z
  .object({
    name: createNameSchema("Enter the service's name."),
    price: z
      .string()
      .trim()
      .transform((text, context) => {
        const priceCents = parseCents(text);
        if (priceCents === undefined) context.addIssue(describePriceProblem(text));
        else if (priceCents > LIMITS.chargeSubtotalCents)
          context.addIssue(`A price can be up to ${formatPrice(LIMITS.chargeSubtotalCents)}.`);
        return priceCents ?? z.NEVER;
      }),
    minutes: z
      .string()
      .trim()
      .regex(/^0*[1-9]\d*$/, 'Enter whole minutes, like 30.')
      .transform(Number)
      .refine(
        (minutes) => minutes <= LIMITS.serviceMinutes,
        `A service can last up to ${LIMITS.serviceMinutes} minutes.`,
      ),
  })
  .transform(({ name, price, minutes }) => ({ name, priceCents: price, minutes }));

type ServiceValues = z.input<typeof serviceSchema>;

export function toServiceValues({
  name = '',
  priceCents,
  minutes = 30,
}: Partial<Service>): ServiceValues {
  const price = priceCents === undefined ? '' : formatPrice(priceCents).replace(/[$,]/g, '');
  return { name, price, minutes: String(minutes) };
}
