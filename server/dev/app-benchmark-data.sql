-- Fills a migrated database for the app's benchmark. The temporary table `cover` holds one thumbnail.
-- Business n is the nth nearest to the browser preview's location. Business 1 has the team and clients.
CREATE FUNCTION pg_temp.to_id(kind text, index integer) RETURNS uuid LANGUAGE sql IMMUTABLE
	RETURN overlay(overlay(md5(kind || index) PLACING '4' FROM 13) PLACING '8' FROM 17)::uuid;

INSERT INTO users (id, name, role, created_at)
SELECT pg_temp.to_id('owner', n), 'Owner ' || n, 'owner'::user_role, now() FROM generate_series(1, 1000) n
UNION ALL
SELECT pg_temp.to_id('client', n), 'Client ' || to_char(n, 'FM00000'), 'customer', now() FROM generate_series(1, 10000) n;

INSERT INTO user_identities (target, kind, user_id) VALUES
	('owner@example.com', 'email', pg_temp.to_id('owner', 1)),
	('customer@example.com', 'email', pg_temp.to_id('client', 1));

INSERT INTO businesses (id, owner_id, name, category, address, lat, lng, time_zone, hours, rating_avg, rating_count, star_counts, request_hash, created_at)
SELECT pg_temp.to_id('business', n), pg_temp.to_id('owner', n), 'Shop ' || to_char(n, 'FM0000'),
	CASE n % 2 WHEN 1 THEN 'barber' ELSE 'salon' END::business_category, n || ' Main Street',
	40.7178 + n * 0.0002, -73.9535, 'America/New_York',
	(SELECT jsonb_agg(jsonb_build_object('weekday', weekday, 'open', '09:00', 'close', '19:00')) FROM generate_series(0, 6) weekday),
	4, 3, '{0,0,1,1,1}', '', now()
FROM generate_series(1, 1000) n;

INSERT INTO photos (id, "full", thumbnail, created_at)
SELECT pg_temp.to_id('photo', n), thumbnail, thumbnail, now() FROM cover, generate_series(1, 1000) n;
INSERT INTO business_photos (photo_id, business_id, position)
SELECT pg_temp.to_id('photo', n), pg_temp.to_id('business', n), 0 FROM generate_series(1, 1000) n;

INSERT INTO services (id, business_id, name, price_cents, minutes, position)
SELECT pg_temp.to_id('service', n), pg_temp.to_id('business', n), 'Classic cut', 2800, 30, 0 FROM generate_series(1, 1000) n;

INSERT INTO staff_members (id, business_id, user_id, display_name, permissions, position, created_at)
SELECT pg_temp.to_id('owner member', n), pg_temp.to_id('business', n), pg_temp.to_id('owner', n), 'Owner ' || n,
	'{charge,agenda,clients,sales,notes,team}'::text[], 0, now()
FROM generate_series(1, 1000) n
UNION ALL
SELECT pg_temp.to_id('member', n), pg_temp.to_id('business', 1), NULL, 'Member ' || n, '{}', n, now() FROM generate_series(1, 11) n;

INSERT INTO business_customers (business_id, customer_id, search_name)
SELECT pg_temp.to_id('business', 1), id, search_name FROM users WHERE role = 'customer';

-- Each of the 12 members has 16 bookings a day. Today's start at client 1001 and tomorrow's at 2001.
INSERT INTO bookings (id, business_id, customer_id, staff_id, services, start_at, end_at, status, request_hash, created_at)
SELECT gen_random_uuid(), business_id, pg_temp.to_id('client', 1001 + day * 1000 + position * 20 + half_hour), staff_members.id,
	jsonb_build_array(jsonb_build_object('id', pg_temp.to_id('service', 1), 'name', 'Classic cut', 'priceCents', 2800, 'minutes', 30)),
	start_at, start_at + interval '30 minutes', 'booked', '', now()
FROM staff_members, generate_series(0, 1) day, generate_series(0, 19) half_hour,
	LATERAL (SELECT ((now() AT TIME ZONE 'America/New_York')::date + day + time '09:00' + half_hour * interval '30 minutes')
		AT TIME ZONE 'America/New_York' AS start_at) AS slot
WHERE business_id = pg_temp.to_id('business', 1) AND (position + half_hour) % 5 < 4;

ANALYZE;
