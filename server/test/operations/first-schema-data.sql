-- Rows in the schema of 0001_create_tables. A later migration must accept them as they are.
DO $$
DECLARE
	owner_id uuid := '00000000-0000-4000-8000-000000000001';
	customer_id uuid := '00000000-0000-4000-8000-000000000002';
	business_id uuid := '00000000-0000-4000-8000-000000000003';
	staff_id uuid := gen_random_uuid();
	service_id uuid := gen_random_uuid();
	contact_id uuid := gen_random_uuid();
	booking_id uuid := gen_random_uuid();
	charge_id uuid := gen_random_uuid();
	photo_id uuid := gen_random_uuid();
	created_at timestamptz := '2027-01-15T12:00:00-05:00';
	service_snapshots jsonb := jsonb_build_array(
		jsonb_build_object('id', service_id, 'name', 'Classic cut', 'priceCents', 2500, 'minutes', 30));
BEGIN
	INSERT INTO photos (id, "full", thumbnail, created_at) VALUES (photo_id, '\x00', '\x00', created_at);
	INSERT INTO users (id, name, role, created_at) VALUES
		(owner_id, 'Marco Bellini', 'owner', created_at), (customer_id, 'Sam Ortiz', 'customer', created_at);
	INSERT INTO user_identities (target, kind, user_id) VALUES
		('marco@example.com', 'email', owner_id), ('+12125550142', 'phone', customer_id);
	INSERT INTO sessions (token_hash, user_id, last_used_at, created_at)
		SELECT translate(encode(sha256(token), 'base64'), '+/=', '-_'), user_id, created_at, created_at
		FROM (VALUES ('owner-token'::bytea, owner_id), ('customer-token', customer_id)) AS tokens (token, user_id);
	INSERT INTO invite_codes (code, issuer_user_id, used_by, used_at, created_at)
		VALUES ('ABCD2345', owner_id, customer_id, created_at, created_at);

	INSERT INTO businesses (id, owner_id, name, category, address, lat, lng, time_zone, hours, request_hash, created_at)
		VALUES (business_id, owner_id, 'Northside Barbers', 'barber', '12 Bedford Ave', 40.72, -73.95,
			'America/New_York', '[{"weekday": 2, "open": "09:00", "close": "18:00"}]', '', created_at);
	INSERT INTO business_photos (photo_id, business_id, position) VALUES (photo_id, business_id, 0);
	INSERT INTO services (id, business_id, name, price_cents, minutes, position)
		VALUES (service_id, business_id, 'Classic cut', 2500, 30, 0);
	INSERT INTO staff_members (id, business_id, user_id, display_name, permissions, position, created_at)
		VALUES (staff_id, business_id, owner_id, 'Marco', '{charge,agenda,clients,sales,notes,team}', 0, created_at);
	INSERT INTO time_off (id, business_id, staff_id, label, start_at, end_at, is_all_day, request_hash, created_at)
		VALUES (gen_random_uuid(), business_id, staff_id, 'Lunch', '2027-02-02T12:00-05:00', '2027-02-02T13:00-05:00', false, '', created_at);

	INSERT INTO business_customers (business_id, customer_id, search_name) VALUES (business_id, customer_id, 'sam ortiz');
	INSERT INTO contacts (id, business_id, name, phone, request_hash, created_at)
		VALUES (contact_id, business_id, 'Walter Reed', '+12125550143', '', created_at);
	INSERT INTO client_notes (id, business_id, customer_id, text, author_staff_id, request_hash, created_at)
		VALUES (gen_random_uuid(), business_id, customer_id, 'Number 2 on the sides', staff_id, '', created_at);
	INSERT INTO bookings (id, business_id, customer_id, staff_id, services, start_at, end_at, status, request_hash, created_at)
		VALUES (booking_id, business_id, customer_id, staff_id, service_snapshots,
			'2027-02-02T10:00-05:00', '2027-02-02T10:30-05:00', 'booked', '', created_at);
	INSERT INTO notifications (recipient_id, side, type, business_id, booking_id, title, body, named_person_ids, created_at)
		VALUES (owner_id, 'business', 'booking_created', business_id, booking_id, 'New booking', 'Sam Ortiz', ARRAY[customer_id], created_at);
	INSERT INTO sent_reminders (customer_id, subject_id, due_date) VALUES (customer_id, booking_id, '2027-02-02');

	INSERT INTO charges (id, business_id, staff_id, entered_by_staff_id, services, subtotal_cents, discount_cents,
			amount_cents, status, customer_id, outcome, request_hash, created_at, expires_at, paid_at)
		VALUES (charge_id, business_id, staff_id, staff_id, service_snapshots, 2500, 0,
			2500, 'paid', customer_id, 'reward_earned', '', created_at, created_at + interval '15 minutes', created_at);
	INSERT INTO visits (business_id, customer_id, charge_id, amount_cents, local_date, counted, created_at)
		VALUES (business_id, customer_id, charge_id, 2500, '2027-01-15', true, created_at);
	INSERT INTO cards (business_id, customer_id, count, counted_total_cents, last_visit_at, expires_at, status)
		VALUES (business_id, customer_id, 0, 0, created_at, '2027-07-15T23:59:59.999-04:00', 'active');
	INSERT INTO rewards (business_id, customer_id, cap_cents, status, earned_by_charge_id, earned_at)
		VALUES (business_id, customer_id, 2500, 'available', charge_id, created_at);
	INSERT INTO reviews (business_id, customer_id, category, stars, text, created_at)
		VALUES (business_id, customer_id, 'barber', 5, 'Sharp fade', created_at);
	INSERT INTO favourites (customer_id, business_id, created_at) VALUES (customer_id, business_id, created_at);
END $$;
