/** Options of `useCreateBookingMutation` that show the slot picker's result to the business page. */
export const SHARED_BOOKING_MUTATION = { fixedCacheKey: 'customerBooking' };
