import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '@/api/generated';
import { CATEGORIES } from '@/design-system';
import { type CoordinatesProblem, parseCoordinates } from '@/utils/coordinates';
import { createNameSchema, createTextSchema } from '@/utils/formSchemas';

const COORDINATES_EXAMPLE = '40.7178, -73.9535';

const COORDINATES_MESSAGES: Record<CoordinatesProblem, string> = {
  empty: 'Use your location, or paste coordinates from a maps app.',
  unreadable: `Enter a latitude and a longitude, like ${COORDINATES_EXAMPLE}.`,
  link_without_coordinates:
    "This link doesn't include coordinates. Press and hold the spot in your maps app, then copy its numbers.",
  single_number: `That's only one number. Enter a latitude and a longitude, like ${COORDINATES_EXAMPLE}.`,
  ambiguous: "We can't tell which comma separates the two numbers. Put a space between them.",
  latitude_out_of_range: 'The latitude comes first, and is between -90 and 90.',
  longitude_out_of_range: 'The longitude comes second, and is between -180 and 180.',
};

/** The details that setup and settings share. */
export const detailsSchema = z.object({
  name: createNameSchema("Enter your business's name."),
  category: z
    .enum(CATEGORIES)
    .nullable()
    .pipe(z.enum(CATEGORIES, 'Choose the category that fits best.')),
  address: createTextSchema(LIMITS.addressLength).min(1, 'Enter your address.'),
  pin: z.string().transform((text, context) => {
    const { coordinates, problem } = parseCoordinates(text);
    if (coordinates) return coordinates;
    context.addIssue(COORDINATES_MESSAGES[problem]);
    return z.NEVER;
  }),
  /** Null leaves the time zone to the server, which derives it from a new or moved pin. */
  chosenTimeZone: z.string().nullable(),
});

export type DetailsValues = z.input<typeof detailsSchema>;
export type Details = z.output<typeof detailsSchema>;
export type DetailsForm = UseFormReturn<DetailsValues, unknown, Details>;
export type DetailsControl = DetailsForm['control'];
