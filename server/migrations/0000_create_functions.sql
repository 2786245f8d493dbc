-- These extensions are trusted, so the database's owner can create them without a superuser.
CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS cube;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- Names are schema-qualified because pg_restore runs with an empty search_path.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
	LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
	RETURN lower(public.unaccent('public.unaccent', input));--> statement-breakpoint
-- A LIKE pattern that finds the input anywhere, with its wildcard characters escaped.
CREATE FUNCTION to_search_pattern(input text) RETURNS text
	LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
	RETURN '%' || regexp_replace(public.normalize_search_text(input), '([\\%_])', '\\\1', 'g') || '%';--> statement-breakpoint
CREATE FUNCTION to_unit_sphere(lat double precision, lng double precision) RETURNS public.cube
	LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
	RETURN public.cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);
