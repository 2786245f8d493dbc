-- Every status except cancelled and no_show holds its [start, end) range for one staff member.
ALTER TABLE bookings ADD CONSTRAINT bookings_no_overlap
	EXCLUDE USING gist (staff_id WITH =, tstzrange(start_at, end_at) WITH &&)
	WHERE (status NOT IN ('cancelled', 'no_show'));
