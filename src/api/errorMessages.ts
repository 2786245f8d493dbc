import { formatCount } from '@/utils/text';
import type { ApiError, ErrorCode } from './apiError';
import { LIMITS } from './generated';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  // Any route
  no_connection: 'No connection, try again',
  invalid_input: "Something you entered isn't valid. Check it and try again.",
  unauthenticated: 'Please sign in again.',
  permission_denied: "You don't have permission for this. Ask the owner.",
  not_found: 'This is no longer available.',
  payload_too_large: 'That file is too large.',
  id_conflict: 'This was already saved with other details. Check it before trying again.',
  name_required: 'Add your name in Profile first.',
  photo_invalid: "We couldn't read that photo. Try another one.",
  rate_limited: 'Too many attempts.',

  // Sign-in and invites
  invite_invalid: 'Code not valid',
  invite_required: 'You need an invite code to join.',
  code_invalid: "That code isn't right. Check it and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_locked: 'Too many wrong codes. Ask for a new one.',
  phone_sign_in_unavailable: "We can't text codes right now. Use your e-mail instead.",
  code_delivery_failed: "We couldn't send your code. Try again in a moment.",

  // Businesses, reviews and favourites
  service_inactive: 'One of these services is no longer offered.',
  own_business: "You can't do this at a business where you work.",
  category_locked: "The category can't change after your first visit.",
  service_limit_reached: `A business can have up to ${LIMITS.servicesPerBusiness} services.`,
  photo_limit_reached: `A business can have up to ${LIMITS.photosPerBusiness} photos.`,
  review_requires_visit: 'You can review a business after a visit that counts.',
  review_replacement_unconfirmed: 'This would replace your review of another business.',

  // Charges
  charge_expired: 'This code has expired. Ask for a new one.',
  charge_already_paid: 'This code has already been paid.',
  charge_cancelled: 'This charge was cancelled. Ask for a new code.',
  charge_for_another_customer: 'This charge is for another customer.',
  reward_unavailable: 'This Treat was already used or has expired.',
  booking_not_chargeable: "A cancelled or no-show booking can't be charged.",
  booking_already_charged: 'This booking is already paid.',
  charge_not_paid: 'Only a paid charge can be voided.',
  charge_not_latest: "Only a customer's latest sale can be voided. Void the later ones first.",
  void_period_expired: 'Sales can be voided for 7 days.',

  // Bookings and schedules
  slot_taken: 'That time was just taken. Pick another.',
  outside_hours: 'That time is outside working hours.',
  start_not_bookable: "That time can't be booked. Pick another.",
  staff_not_bookable: "That person doesn't take bookings for these services.",
  booking_limit_reached: `You can hold up to ${LIMITS.upcomingBookingsPerBusiness} upcoming bookings at one business.`,
  booking_already_started: 'This booking has already started. Talk to the business to change it.',
  booking_not_started: "This booking hasn't started yet.",
  booking_not_changeable: 'This booking can no longer be changed.',

  // Team, clients and sales
  staff_inactive: 'That person is no longer on the team.',
  staff_has_bookings: 'Move or cancel their upcoming bookings first.',
  staff_has_app: 'This team member already has the app.',
  team_full: 'The team is full. Deactivate someone first.',
  already_member: "You're already on this team.",
  owner_cannot_leave: "The owner can't leave the business.",
  not_team_invite: 'That code is for joining Tenora, not a team. Ask for a team code.',
  contact_duplicate: 'You already have a contact with this phone number.',
  contact_has_bookings: 'Cancel their upcoming bookings first.',
  import_not_utf8: 'Save the file as "CSV UTF-8" in your spreadsheet app, then try again.',
  import_malformed: "We couldn't read this file as CSV.",
  import_name_column_missing: 'The file needs a header row with a "Name" column.',
  import_too_many_rows: 'The file has too many rows. Split it and import each part.',
};

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** Returns text for users from the `error` of a query or mutation. */
export function getErrorMessage(error: unknown): string {
  const { code, retryAfterSeconds } = error as ApiError;
  const message = ERROR_MESSAGES[code] ?? UNKNOWN_ERROR_MESSAGE;
  return retryAfterSeconds
    ? `${message} Try again in ${formatCount(Math.ceil(retryAfterSeconds / 60), 'minute')}.`
    : message;
}
