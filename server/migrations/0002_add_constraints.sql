-- Every status except cancelled and no_show holds its [start, end) range for one staff member.
ALTER TABLE bookings ADD CONSTRAINT bookings_no_overlap
	EXCLUDE USING gist (staff_id WITH =, tstzrange(start_at, end_at) WITH &&)
	WHERE (status NOT IN ('cancelled', 'no_show'));--> statement-breakpoint
-- These two triggers keep business_customers.search_name equal to the user's.
CREATE FUNCTION copy_search_name_from_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	NEW.search_name := (SELECT search_name FROM public.users WHERE id = NEW.customer_id AND name IS NOT NULL);
	RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER copy_search_name BEFORE INSERT ON business_customers
	FOR EACH ROW EXECUTE FUNCTION copy_search_name_from_user();--> statement-breakpoint
CREATE FUNCTION copy_search_name_to_businesses() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE public.business_customers SET search_name = public.normalize_search_text(NEW.name) WHERE customer_id = NEW.id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER copy_search_name AFTER UPDATE OF name ON users
	FOR EACH ROW EXECUTE FUNCTION copy_search_name_to_businesses();--> statement-breakpoint
-- Copies service names to the business row, so that one trigram index serves the whole search.
CREATE FUNCTION copy_service_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE businesses SET service_names = (
		SELECT coalesce(string_agg(name, chr(10)), '') FROM services
		WHERE services.business_id = businesses.id AND active
	) WHERE id IN (SELECT business_id FROM changed_services);
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER services_inserted AFTER INSERT ON services
	REFERENCING NEW TABLE AS changed_services EXECUTE FUNCTION copy_service_names();--> statement-breakpoint
CREATE TRIGGER services_updated AFTER UPDATE ON services
	REFERENCING NEW TABLE AS changed_services EXECUTE FUNCTION copy_service_names();
