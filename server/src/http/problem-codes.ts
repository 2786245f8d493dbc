/** Every stable error `code` with its HTTP status. The app maps each code to text for users. */
export const PROBLEM_STATUSES = {
  // Any route
  invalid_input: 400,
  unauthenticated: 401,
  permission_denied: 403,
  not_found: 404,
  payload_too_large: 413,
  id_conflict: 422,
  name_required: 422,
  photo_invalid: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Sign-in and invites
  invite_invalid: 422,
  invite_required: 422,
  code_invalid: 422,
  code_expired: 422,
  code_locked: 422,
  phone_sign_in_unavailable: 422,
  code_delivery_failed: 502,

  // Businesses, reviews and favourites
  service_inactive: 422,
  own_business: 422,
  category_locked: 422,
  service_limit_reached: 422,
  photo_limit_reached: 422,
  review_requires_visit: 422,
  review_replacement_unconfirmed: 422,

  // Charges
  charge_expired: 410,
  charge_already_paid: 422,
  charge_cancelled: 422,
  charge_for_another_customer: 422,
  reward_unavailable: 422,
  booking_not_chargeable: 422,
  booking_already_charged: 422,
  charge_not_paid: 422,
  charge_not_latest: 422,
  void_period_expired: 422,

  // Bookings and schedules
  slot_taken: 409,
  outside_hours: 422,
  start_not_bookable: 422,
  staff_not_bookable: 422,
  booking_limit_reached: 422,
  booking_already_started: 422,
  booking_not_started: 422,
  booking_not_changeable: 422,

  // Team, clients and sales
  staff_inactive: 422,
  staff_has_bookings: 422,
  staff_has_app: 422,
  team_full: 422,
  already_member: 422,
  owner_cannot_leave: 422,
  not_team_invite: 422,
  contact_duplicate: 422,
  contact_has_bookings: 422,
  import_not_utf8: 422,
  import_malformed: 422,
  import_name_column_missing: 422,
  import_too_many_rows: 422,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUSES;
