CREATE TYPE "public"."booking_status" AS ENUM('booked', 'rescheduled', 'cancelled', 'done', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."business_category" AS ENUM('barber', 'salon', 'nails', 'spa', 'other_frequent', 'doctor', 'dentist', 'other_occasional');--> statement-breakpoint
CREATE TYPE "public"."card_status" AS ENUM('active', 'expired');--> statement-breakpoint
CREATE TYPE "public"."charge_status" AS ENUM('pending', 'paid', 'cancelled', 'voided');--> statement-breakpoint
CREATE TYPE "public"."pay_outcome" AS ENUM('reward_redeemed', 'below_minimum', 'already_counted_today', 'reward_earned', 'visit_added');--> statement-breakpoint
CREATE TYPE "public"."reward_status" AS ENUM('available', 'redeemed', 'expired', 'voided');--> statement-breakpoint
CREATE TYPE "public"."notification_side" AS ENUM('customer', 'business');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('booking_created', 'booking_moved', 'booking_cancelled', 'charge_voided', 'booking_reminder', 'card_expiry');--> statement-breakpoint
CREATE TYPE "public"."identity_kind" AS ENUM('email', 'phone');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('customer', 'owner', 'staff');--> statement-breakpoint
CREATE SEQUENCE "public"."payment_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid,
	"contact_id" uuid,
	"staff_id" uuid NOT NULL,
	"services" jsonb NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"status" "booking_status" NOT NULL,
	"request_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "business_photos" (
	"photo_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, ''))) STORED NOT NULL,
	"service_names" text DEFAULT '' NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(name || chr(10) || service_names)) STORED NOT NULL,
	"category" "business_category" NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"location" "cube" GENERATED ALWAYS AS (to_unit_sphere(lat, lng)) STORED NOT NULL,
	"time_zone" text NOT NULL,
	"hours" jsonb NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"star_counts" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"request_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, ''))) STORED NOT NULL,
	"price_cents" integer NOT NULL,
	"minutes" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"position" integer NOT NULL,
	"request_hash" text
);
--> statement-breakpoint
CREATE TABLE "business_customers" (
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"search_name" text,
	CONSTRAINT "business_customers_business_id_customer_id_pk" PRIMARY KEY("business_id","customer_id")
);
--> statement-breakpoint
CREATE TABLE "client_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid,
	"contact_id" uuid,
	"text" text NOT NULL,
	"author_staff_id" uuid NOT NULL,
	"request_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, ''))) STORED NOT NULL,
	"phone" text,
	"notes" text,
	"request_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"customer_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_customer_id_business_id_pk" PRIMARY KEY("customer_id","business_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"issuer_user_id" uuid,
	"issuer_business_id" uuid,
	"staff_id" uuid,
	"request_id" uuid,
	"expires_at" timestamp (3) with time zone,
	"used_by" uuid,
	"used_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"count" integer NOT NULL,
	"counted_total_cents" integer NOT NULL,
	"last_visit_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"status" "card_status" NOT NULL,
	CONSTRAINT "cards_customer_id_business_id_pk" PRIMARY KEY("customer_id","business_id"),
	CONSTRAINT "cards_count" CHECK (count BETWEEN 0 AND 9)
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"entered_by_staff_id" uuid NOT NULL,
	"services" jsonb NOT NULL,
	"services_hash" uuid GENERATED ALWAYS AS (md5(services::text)::uuid) STORED NOT NULL,
	"subtotal_cents" integer NOT NULL,
	"discount_cents" integer NOT NULL,
	"amount_cents" integer NOT NULL,
	"reward_id" uuid,
	"booking_id" uuid,
	"booking_status_before" "booking_status",
	"status" charge_status NOT NULL,
	"customer_id" uuid,
	"contact_id" uuid,
	"outcome" "pay_outcome",
	"card_before" jsonb,
	"card_after" jsonb,
	"request_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"payment_number" bigint,
	"voided_at" timestamp (3) with time zone,
	"voided_by_staff_id" uuid,
	CONSTRAINT "charges_amount" CHECK (amount_cents = subtotal_cents - discount_cents AND amount_cents >= 0)
);
--> statement-breakpoint
CREATE TABLE "rewards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"cap_cents" integer NOT NULL,
	"status" "reward_status" NOT NULL,
	"earned_by_charge_id" uuid NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"charge_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"local_date" date NOT NULL,
	"counted" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"recipient_id" uuid NOT NULL,
	"side" "notification_side" NOT NULL,
	"type" "notification_type" NOT NULL,
	"business_id" uuid NOT NULL,
	"booking_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"named_person_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sent_reminders" (
	"customer_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	CONSTRAINT "sent_reminders_customer_id_subject_id_due_date_pk" PRIMARY KEY("customer_id","subject_id","due_date")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"category" "business_category" NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_stars" CHECK (stars BETWEEN 1 AND 5)
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid,
	"display_name" text NOT NULL,
	"permissions" text[] NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"accepts_bookings" boolean DEFAULT true NOT NULL,
	"position" integer NOT NULL,
	"hours" jsonb,
	"service_ids" uuid[],
	"request_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"staff_id" uuid,
	"label" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"is_all_day" boolean NOT NULL,
	"request_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "time_off_range" CHECK (start_at < end_at)
);
--> statement-breakpoint
CREATE TABLE "user_identities" (
	"target" text PRIMARY KEY NOT NULL,
	"kind" "identity_kind" NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"target_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text,
	"search_name" text GENERATED ALWAYS AS (normalize_search_text(coalesce(name, ''))) STORED NOT NULL,
	"photo_id" uuid,
	"role" "user_role",
	"reminders_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_photos" ADD CONSTRAINT "business_photos_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_photos" ADD CONSTRAINT "business_photos_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_customers" ADD CONSTRAINT "business_customers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_customers" ADD CONSTRAINT "business_customers_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_notes" ADD CONSTRAINT "client_notes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_notes" ADD CONSTRAINT "client_notes_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_notes" ADD CONSTRAINT "client_notes_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_notes" ADD CONSTRAINT "client_notes_author_staff_id_staff_members_id_fk" FOREIGN KEY ("author_staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_issuer_user_id_users_id_fk" FOREIGN KEY ("issuer_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_issuer_business_id_businesses_id_fk" FOREIGN KEY ("issuer_business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_used_by_users_id_fk" FOREIGN KEY ("used_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_entered_by_staff_id_staff_members_id_fk" FOREIGN KEY ("entered_by_staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_reward_id_rewards_id_fk" FOREIGN KEY ("reward_id") REFERENCES "public"."rewards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_voided_by_staff_id_staff_members_id_fk" FOREIGN KEY ("voided_by_staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_earned_by_charge_id_charges_id_fk" FOREIGN KEY ("earned_by_charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_reminders" ADD CONSTRAINT "sent_reminders_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_identities" ADD CONSTRAINT "user_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bookings_calendar_index" ON "bookings" USING btree ("business_id","start_at","end_at","staff_id","status","id");--> statement-breakpoint
CREATE INDEX "bookings_customer_id_start_at_index" ON "bookings" USING btree ("customer_id","start_at");--> statement-breakpoint
CREATE INDEX "bookings_contact_id_start_at_index" ON "bookings" USING btree ("contact_id","start_at");--> statement-breakpoint
CREATE INDEX "business_photos_business_id_position_index" ON "business_photos" USING btree ("business_id","position");--> statement-breakpoint
CREATE INDEX "businesses_owner_id_index" ON "businesses" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "businesses_location_index" ON "businesses" USING gist ("location") WHERE closed_at IS NULL;--> statement-breakpoint
CREATE INDEX "businesses_category_location_index" ON "businesses" USING gist ("category","location") WHERE closed_at IS NULL;--> statement-breakpoint
CREATE INDEX "businesses_search_name_id_index" ON "businesses" USING btree ("search_name","id") WHERE closed_at IS NULL;--> statement-breakpoint
CREATE INDEX "businesses_category_search_name_id_index" ON "businesses" USING btree ("category","search_name","id") WHERE closed_at IS NULL;--> statement-breakpoint
CREATE INDEX "businesses_search_text_index" ON "businesses" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false) WHERE closed_at IS NULL;--> statement-breakpoint
CREATE INDEX "services_business_id_position_index" ON "services" USING btree ("business_id","position");--> statement-breakpoint
CREATE INDEX "business_customers_business_id_search_name_customer_id_index" ON "business_customers" USING btree ("business_id","search_name","customer_id");--> statement-breakpoint
CREATE INDEX "business_customers_customer_id_index" ON "business_customers" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "client_notes_customer_id_business_id_index" ON "client_notes" USING btree ("customer_id","business_id");--> statement-breakpoint
CREATE INDEX "client_notes_contact_id_index" ON "client_notes" USING btree ("contact_id");--> statement-breakpoint
CREATE INDEX "contacts_business_id_search_name_id_index" ON "contacts" USING btree ("business_id","search_name","id") WHERE deleted_at IS NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "contacts_business_id_phone_index" ON "contacts" USING btree ("business_id","phone");--> statement-breakpoint
CREATE INDEX "invite_codes_issuer_user_id_index" ON "invite_codes" USING btree ("issuer_user_id");--> statement-breakpoint
CREATE INDEX "invite_codes_issuer_business_id_created_at_index" ON "invite_codes" USING btree ("issuer_business_id","created_at");--> statement-breakpoint
CREATE INDEX "invite_codes_staff_id_index" ON "invite_codes" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "invite_codes_used_by_index" ON "invite_codes" USING btree ("used_by");--> statement-breakpoint
CREATE INDEX "cards_business_id_index" ON "cards" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "cards_expires_at_index" ON "cards" USING btree ("expires_at") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "charges_sales_index" ON "charges" USING btree ("business_id","paid_at","status","staff_id","services_hash","amount_cents","discount_cents") WHERE paid_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "charges_business_id_created_at_index" ON "charges" USING btree ("business_id","created_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "charges_customer_id_business_id_paid_at_index" ON "charges" USING btree ("customer_id","business_id","paid_at");--> statement-breakpoint
CREATE INDEX "charges_contact_id_paid_at_index" ON "charges" USING btree ("contact_id","paid_at") WHERE contact_id IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "charges_booking_id_index" ON "charges" USING btree ("booking_id") WHERE booking_id IS NOT NULL AND status IN ('pending', 'paid');--> statement-breakpoint
CREATE UNIQUE INDEX "charges_reward_id_index" ON "charges" USING btree ("reward_id") WHERE reward_id IS NOT NULL AND status IN ('pending', 'paid');--> statement-breakpoint
CREATE UNIQUE INDEX "rewards_earned_by_charge_id_index" ON "rewards" USING btree ("earned_by_charge_id");--> statement-breakpoint
CREATE INDEX "rewards_customer_id_business_id_index" ON "rewards" USING btree ("customer_id","business_id");--> statement-breakpoint
CREATE INDEX "rewards_business_id_earned_at_id_index" ON "rewards" USING btree ("business_id","earned_at","id") WHERE status = 'available';--> statement-breakpoint
CREATE UNIQUE INDEX "visits_charge_id_index" ON "visits" USING btree ("charge_id");--> statement-breakpoint
CREATE UNIQUE INDEX "visits_business_id_customer_id_local_date_index" ON "visits" USING btree ("business_id","customer_id","local_date") WHERE counted;--> statement-breakpoint
CREATE INDEX "notifications_recipient_id_side_created_at_id_index" ON "notifications" USING btree ("recipient_id","side","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_recipient_id_side_index" ON "notifications" USING btree ("recipient_id","side") WHERE read_at IS NULL;--> statement-breakpoint
CREATE INDEX "notifications_business_id_index" ON "notifications" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "notifications_named_person_ids_index" ON "notifications" USING gin ("named_person_ids");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_customer_id_category_index" ON "reviews" USING btree ("customer_id","category");--> statement-breakpoint
CREATE INDEX "reviews_business_id_created_at_id_index" ON "reviews" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "staff_members_business_id_position_index" ON "staff_members" USING btree ("business_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "staff_members_user_id_business_id_index" ON "staff_members" USING btree ("user_id","business_id");--> statement-breakpoint
CREATE INDEX "time_off_business_id_end_at_index" ON "time_off" USING btree ("business_id","end_at");--> statement-breakpoint
CREATE INDEX "user_identities_user_id_index" ON "user_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_photo_id_index" ON "users" USING btree ("photo_id");--> statement-breakpoint
CREATE VIEW "public"."customer_profiles" AS (SELECT business_customers.business_id, users.id,
  coalesce(users.name, 'Deleted customer') AS name, users.search_name, users.photo_id,
  users.deleted_at IS NOT NULL AS is_deleted
FROM business_customers JOIN users ON users.id = business_customers.customer_id);