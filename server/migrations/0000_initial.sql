CREATE TABLE "audit_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"complex_id" uuid NOT NULL,
	"manager_id" uuid,
	"action" text NOT NULL,
	"target_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"consumed" boolean NOT NULL,
	"idempotency_key" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "verification_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "automation_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"automation_id" uuid NOT NULL,
	"complex_id" uuid NOT NULL,
	"trigger" jsonb NOT NULL,
	"triggered_at" timestamp (3) with time zone NOT NULL,
	"chain_depth" integer NOT NULL,
	"status" text NOT NULL,
	"skip_reason" text,
	"unmet_condition" jsonb,
	"actions" jsonb NOT NULL,
	"action_results" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"heartbeat_at" timestamp (3) with time zone,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "automations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"complex_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"name" text NOT NULL,
	"enabled" boolean DEFAULT true NOT NULL,
	"needs_edit" boolean DEFAULT false NOT NULL,
	"conditions" jsonb NOT NULL,
	"actions" jsonb NOT NULL,
	"next_run_at" timestamp (3) with time zone,
	"last_run_at" timestamp (3) with time zone,
	"created_by" uuid,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "complexes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"completed_on" date NOT NULL,
	"time_zone" text DEFAULT 'Asia/Seoul' NOT NULL,
	"iot_enabled" boolean NOT NULL,
	"features" text[] NOT NULL,
	"gateway_url" text,
	"gateway_secret_salt" uuid DEFAULT gen_random_uuid() NOT NULL,
	"previous_secret_salt" uuid,
	"previous_secret_expires_at" timestamp (3) with time zone,
	"gateway_online" boolean DEFAULT true NOT NULL,
	"weather" jsonb
);
--> statement-breakpoint
CREATE TABLE "consent_documents" (
	"version" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "consent_documents_version_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"terms" jsonb NOT NULL,
	"privacy" jsonb NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "control_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"occupancy_index" integer NOT NULL,
	"target" text NOT NULL,
	"device_id" uuid,
	"user_id" uuid,
	"source" text NOT NULL,
	"automation_name" text,
	"chain_depth" integer DEFAULT 0 NOT NULL,
	"command" jsonb NOT NULL,
	"result" text NOT NULL,
	"idempotency_key" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"driver" text NOT NULL,
	"capabilities" jsonb,
	"room" text NOT NULL,
	"name" text NOT NULL,
	"english_room" text,
	"english_name" text,
	"state" jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"online" boolean NOT NULL,
	"online_observed_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "elevator_calls" (
	"household_id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"current_floor" integer,
	"direction" text,
	"observed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "energy_readings" (
	"household_id" uuid NOT NULL,
	"month" text NOT NULL,
	"utility" text NOT NULL,
	"amount" double precision NOT NULL,
	"unit" text NOT NULL,
	"observed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "energy_readings_household_id_month_utility_pk" PRIMARY KEY("household_id","month","utility")
);
--> statement-breakpoint
CREATE TABLE "event_reads" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "event_reads_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"type" text NOT NULL,
	"payload" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"parcel_id" text,
	"collected_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "visitor_images" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"facility_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'booked' NOT NULL,
	"cancelled_by_manager" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"complex_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"slot_minutes" integer NOT NULL,
	"open_hour" integer NOT NULL,
	"close_hour" integer NOT NULL,
	"capacity" integer NOT NULL,
	"max_bookings_per_week" integer NOT NULL,
	"closed_dates" text[] NOT NULL,
	"is_open" boolean NOT NULL,
	"created_by" uuid,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"complex_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"report_count" integer DEFAULT 0 NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"idempotency_key" text,
	"post_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_images" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"post_id" uuid,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "post_likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"complex_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"report_count" integer DEFAULT 0 NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"idempotency_key" text,
	"image_ids" uuid[] NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	CONSTRAINT "user_blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "gateway_report_receipts" (
	"complex_id" uuid NOT NULL,
	"report_id" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "gateway_report_receipts_complex_id_report_id_pk" PRIMARY KEY("complex_id","report_id")
);
--> statement-breakpoint
CREATE TABLE "households" (
	"id" uuid PRIMARY KEY NOT NULL,
	"complex_id" uuid NOT NULL,
	"building" text NOT NULL,
	"unit" text NOT NULL,
	"floor" integer NOT NULL,
	"sort_key" text GENERATED ALWAYS AS (lpad(building, 20, '0') || lpad(unit, 20, '0')) STORED NOT NULL,
	"registration_code_hash" text,
	"occupancy_index" integer DEFAULT 0 NOT NULL,
	"previous_occupancy_ended_at" timestamp (3) with time zone,
	"device_sync_pending" boolean DEFAULT false NOT NULL,
	CONSTRAINT "households_occupancy_unique" UNIQUE("id","occupancy_index")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"complex_id" uuid NOT NULL,
	"household_id" uuid,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_household_check" CHECK ((role = 'manager') = (household_id is null))
);
--> statement-breakpoint
CREATE TABLE "abuse_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"comment_id" uuid,
	"content_id" uuid GENERATED ALWAYS AS (coalesce(comment_id, post_id)) STORED NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notice_reads" (
	"notice_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "notice_reads_notice_id_user_id_pk" PRIMARY KEY("notice_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"complex_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"english_title" text,
	"english_body" text,
	"pinned" boolean NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"created_by" uuid,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "security_states" (
	"household_id" uuid PRIMARY KEY NOT NULL,
	"mode" text NOT NULL,
	"observed_at" timestamp (3) with time zone NOT NULL,
	"changed_at" timestamp (3) with time zone,
	"changed_by" uuid,
	"change_source" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"push_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_subject" text NOT NULL,
	"password_hash" text NOT NULL,
	"password_change_key" text,
	"display_name" text NOT NULL,
	"locale" text NOT NULL,
	"consent_version" text,
	"consent_at" timestamp (3) with time zone,
	"notification_settings" jsonb DEFAULT '{"parcel":true,"visitor":true,"notice":true}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "visitor_car_deliveries" (
	"reservation_id" uuid PRIMARY KEY NOT NULL,
	"complex_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"reservation" jsonb,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "visitor_car_reservations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"household_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"date" date NOT NULL,
	"from_hour" integer NOT NULL,
	"to_hour" integer NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"created_by" uuid,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "ballots" (
	"vote_id" uuid NOT NULL,
	"household_id" uuid NOT NULL,
	"occupancy_index" integer NOT NULL,
	"option_index" integer NOT NULL,
	"cast_by" uuid,
	"cast_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ballots_vote_id_household_id_pk" PRIMARY KEY("vote_id","household_id")
);
--> statement-breakpoint
CREATE TABLE "votes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"complex_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"options" text[] NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"household_count" integer NOT NULL,
	"total_ballot_count" integer DEFAULT 0 NOT NULL,
	"ballot_counts" integer[],
	"created_by" uuid,
	"idempotency_key" text
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "audit_logs" ADD CONSTRAINT "audit_logs_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_logs" ADD CONSTRAINT "audit_logs_manager_id_users_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "automation_runs" ADD CONSTRAINT "automation_runs_automation_id_automations_id_fk" FOREIGN KEY ("automation_id") REFERENCES "public"."automations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "automations" ADD CONSTRAINT "automations_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "automations" ADD CONSTRAINT "automations_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "automations" ADD CONSTRAINT "automations_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "control_logs" ADD CONSTRAINT "control_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "control_logs" ADD CONSTRAINT "control_logs_occupancy_fk" FOREIGN KEY ("household_id","occupancy_index") REFERENCES "public"."households"("id","occupancy_index") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "elevator_calls" ADD CONSTRAINT "elevator_calls_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "energy_readings" ADD CONSTRAINT "energy_readings_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reads" ADD CONSTRAINT "event_reads_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reads" ADD CONSTRAINT "event_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitor_images" ADD CONSTRAINT "visitor_images_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facilities" ADD CONSTRAINT "facilities_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_images" ADD CONSTRAINT "post_images_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_images" ADD CONSTRAINT "post_images_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_likes" ADD CONSTRAINT "post_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "households" ADD CONSTRAINT "households_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abuse_reports" ADD CONSTRAINT "abuse_reports_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abuse_reports" ADD CONSTRAINT "abuse_reports_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "abuse_reports" ADD CONSTRAINT "abuse_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reads" ADD CONSTRAINT "notice_reads_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_reads" ADD CONSTRAINT "notice_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "security_states" ADD CONSTRAINT "security_states_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "security_states" ADD CONSTRAINT "security_states_changed_by_users_id_fk" FOREIGN KEY ("changed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitor_car_deliveries" ADD CONSTRAINT "visitor_car_deliveries_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitor_car_deliveries" ADD CONSTRAINT "visitor_car_deliveries_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitor_car_reservations" ADD CONSTRAINT "visitor_car_reservations_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visitor_car_reservations" ADD CONSTRAINT "visitor_car_reservations_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ballots" ADD CONSTRAINT "ballots_vote_id_votes_id_fk" FOREIGN KEY ("vote_id") REFERENCES "public"."votes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ballots" ADD CONSTRAINT "ballots_household_id_households_id_fk" FOREIGN KEY ("household_id") REFERENCES "public"."households"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ballots" ADD CONSTRAINT "ballots_cast_by_users_id_fk" FOREIGN KEY ("cast_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "votes" ADD CONSTRAINT "votes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_logs_complex_id_at_index" ON "audit_logs" USING btree ("complex_id","at");--> statement-breakpoint
CREATE INDEX "automation_runs_automation_id_triggered_at_id_index" ON "automation_runs" USING btree ("automation_id","triggered_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "automation_runs_minute_unique" ON "automation_runs" USING btree ("automation_id","triggered_at") WHERE trigger ->> 'type' = 'time';--> statement-breakpoint
CREATE UNIQUE INDEX "automation_runs_unfinished_unique" ON "automation_runs" USING btree ("automation_id") WHERE status in ('queued', 'running');--> statement-breakpoint
CREATE INDEX "automation_runs_queued_index" ON "automation_runs" USING btree ("complex_id","id") WHERE status = 'queued';--> statement-breakpoint
CREATE INDEX "automations_household_id_index" ON "automations" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "automations_next_run_at_index" ON "automations" USING btree ("next_run_at");--> statement-breakpoint
CREATE UNIQUE INDEX "automations_created_by_idempotency_key_index" ON "automations" USING btree ("created_by","idempotency_key");--> statement-breakpoint
CREATE INDEX "control_logs_household_id_at_id_index" ON "control_logs" USING btree ("household_id","at","id");--> statement-breakpoint
CREATE INDEX "control_logs_device_id_at_id_index" ON "control_logs" USING btree ("device_id","at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "control_logs_user_id_idempotency_key_index" ON "control_logs" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "control_logs_pending_elevator_unique" ON "control_logs" USING btree ("household_id") WHERE target = 'elevator' and result = 'pending';--> statement-breakpoint
CREATE INDEX "control_logs_pending_index" ON "control_logs" USING btree ("at") WHERE result = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "devices_household_id_external_id_index" ON "devices" USING btree ("household_id","external_id");--> statement-breakpoint
CREATE INDEX "event_reads_user_id_index" ON "event_reads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "events_household_id_type_at_id_index" ON "events" USING btree ("household_id","type","at","id");--> statement-breakpoint
CREATE INDEX "visitor_images_captured_at_index" ON "visitor_images" USING btree ("captured_at");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_slot_unique" ON "bookings" USING btree ("facility_id","start","household_id") WHERE status = 'booked';--> statement-breakpoint
CREATE INDEX "bookings_household_id_start_id_index" ON "bookings" USING btree ("household_id","start","id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_created_by_idempotency_key_index" ON "bookings" USING btree ("created_by","idempotency_key");--> statement-breakpoint
CREATE INDEX "facilities_complex_id_index" ON "facilities" USING btree ("complex_id");--> statement-breakpoint
CREATE UNIQUE INDEX "facilities_created_by_idempotency_key_index" ON "facilities" USING btree ("created_by","idempotency_key");--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "comments_author_id_idempotency_key_index" ON "comments" USING btree ("author_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "comments_moderation_index" ON "comments" USING btree ("complex_id") WHERE hidden or report_count > 0;--> statement-breakpoint
CREATE INDEX "post_images_post_id_index" ON "post_images" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "post_images_uploader_id_index" ON "post_images" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "post_likes_user_id_index" ON "post_likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "posts_complex_id_created_at_id_index" ON "posts" USING btree ("complex_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "posts_author_id_idempotency_key_index" ON "posts" USING btree ("author_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "posts_moderation_index" ON "posts" USING btree ("complex_id") WHERE hidden or report_count > 0;--> statement-breakpoint
CREATE INDEX "gateway_report_receipts_received_at_index" ON "gateway_report_receipts" USING btree ("received_at");--> statement-breakpoint
CREATE UNIQUE INDEX "households_complex_id_building_unit_index" ON "households" USING btree ("complex_id","building","unit");--> statement-breakpoint
CREATE INDEX "households_complex_id_sort_key_index" ON "households" USING btree ("complex_id","sort_key");--> statement-breakpoint
CREATE INDEX "households_complex_id_unit_index" ON "households" USING btree ("complex_id","unit");--> statement-breakpoint
CREATE INDEX "households_sync_pending_index" ON "households" USING btree ("complex_id") WHERE device_sync_pending;--> statement-breakpoint
CREATE INDEX "households_without_code_index" ON "households" USING btree ("complex_id","sort_key") WHERE registration_code_hash is null;--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_resident_unique" ON "memberships" USING btree ("user_id") WHERE role <> 'manager' and status <> 'removed';--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_manager_unique" ON "memberships" USING btree ("user_id") WHERE role = 'manager' and status <> 'removed';--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_head_unique" ON "memberships" USING btree ("household_id") WHERE role = 'head' and status <> 'removed';--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_household_id_index" ON "memberships" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "memberships_complex_id_index" ON "memberships" USING btree ("complex_id");--> statement-breakpoint
CREATE UNIQUE INDEX "abuse_reports_content_id_reporter_id_index" ON "abuse_reports" USING btree ("content_id","reporter_id");--> statement-breakpoint
CREATE INDEX "abuse_reports_post_id_index" ON "abuse_reports" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "abuse_reports_comment_id_index" ON "abuse_reports" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "notice_reads_user_id_index" ON "notice_reads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notices_complex_id_pinned_published_at_id_index" ON "notices" USING btree ("complex_id","pinned","published_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "notices_created_by_idempotency_key_index" ON "notices" USING btree ("created_by","idempotency_key");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "visitor_car_reservations_household_id_ends_at_id_index" ON "visitor_car_reservations" USING btree ("household_id","ends_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "visitor_car_reservations_created_by_idempotency_key_index" ON "visitor_car_reservations" USING btree ("created_by","idempotency_key");--> statement-breakpoint
CREATE INDEX "ballots_household_id_index" ON "ballots" USING btree ("household_id");--> statement-breakpoint
CREATE INDEX "ballots_cast_by_index" ON "ballots" USING btree ("cast_by");--> statement-breakpoint
CREATE INDEX "votes_complex_id_status_closes_at_id_index" ON "votes" USING btree ("complex_id","status","closes_at","id");--> statement-breakpoint
CREATE INDEX "votes_open_index" ON "votes" USING btree ("closes_at") WHERE status = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "votes_created_by_idempotency_key_index" ON "votes" USING btree ("created_by","idempotency_key");