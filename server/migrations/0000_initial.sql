CREATE TYPE "public"."entitlement_state" AS ENUM('none', 'trial', 'active', 'grace', 'expired');--> statement-breakpoint
CREATE TYPE "public"."insight_kind" AS ENUM('trend', 'peak_time', 'suggestion', 'milestone');--> statement-breakpoint
CREATE TYPE "public"."entry_source" AS ENUM('app', 'widget', 'manual');--> statement-breakpoint
CREATE TYPE "public"."friendship_status" AS ENUM('pending', 'accepted', 'declined');--> statement-breakpoint
CREATE TYPE "public"."goal_status" AS ENUM('active', 'achieved', 'ended');--> statement-breakpoint
CREATE TYPE "public"."milestone_kind" AS ENUM('first_day_met', 'streak_3', 'streak_7', 'streak_30', 'target_lowered');--> statement-breakpoint
CREATE TYPE "public"."product_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"google_subject" text,
	"password_hash" text,
	"handle" text,
	"display_name" text DEFAULT '' NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"timezone_pinned" boolean DEFAULT false NOT NULL,
	"share_with_friends" boolean DEFAULT false NOT NULL,
	"show_on_leaderboard" boolean DEFAULT false NOT NULL,
	"default_product_id" uuid,
	"change_counter" bigint DEFAULT 0 NOT NULL,
	"last_synced_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_requested_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_google_subject_unique" UNIQUE("google_subject"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"state" "entitlement_state" NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"trial_used" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_runs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"made_for" date NOT NULL,
	"refresh_day" date NOT NULL,
	"refreshes" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "insights" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"kind" "insight_kind" NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"period_start" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"account_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change_number" bigint NOT NULL,
	"logged_at" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	"hour" smallint NOT NULL,
	"timezone" text NOT NULL,
	"source" "entry_source" NOT NULL,
	"product_id" uuid,
	"strength_mg" numeric(5, 2),
	"unit_cost" numeric(13, 6),
	"currency" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "log_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"epoch" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "blocks_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" "friendship_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "friendship_of_two" CHECK ("friendships"."requester_id" <> "friendships"."addressee_id")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "goals_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"status" "goal_status" DEFAULT 'active' NOT NULL,
	"plans" jsonb NOT NULL,
	"ended_on" date,
	"reviewed_through" date,
	"reviewed_change" bigint
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"goal_id" uuid NOT NULL,
	"kind" "milestone_kind" NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "milestones_goal_id_kind_pk" PRIMARY KEY("goal_id","kind")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"brand" text NOT NULL,
	"name" text NOT NULL,
	"flavour" text NOT NULL,
	"strength_mg" numeric(5, 2) NOT NULL,
	"pouches_per_can" smallint,
	"status" "product_status" DEFAULT 'pending' NOT NULL,
	"created_by" uuid
);
--> statement-breakpoint
CREATE TABLE "user_products" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"price_per_can" numeric(13, 6),
	"pouches_per_can" smallint,
	"currency" text,
	CONSTRAINT "user_products_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "note_reports" (
	"rating_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "note_reports_rating_id_user_id_pk" PRIMARY KEY("rating_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"reviewed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_rating_per_product" UNIQUE("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "deleted_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "google_tickets" (
	"ticket_hash" text PRIMARY KEY NOT NULL,
	"address_hash" text NOT NULL,
	"google_subject" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "google_visits" (
	"state" text PRIMARY KEY NOT NULL,
	"nonce" text NOT NULL,
	"pkce_verifier" text NOT NULL,
	"app_challenge" text NOT NULL,
	"return_to" text NOT NULL,
	"hand_back_hash" text,
	"callback_query" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "google_visits_hand_back_hash_unique" UNIQUE("hand_back_hash")
);
--> statement-breakpoint
CREATE TABLE "known_devices" (
	"device_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text NOT NULL,
	"holder" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_address_hash_holder_pk" PRIMARY KEY("address_hash","holder")
);
--> statement-breakpoint
CREATE TABLE "sign_in_tries" (
	"subject_hash" text NOT NULL,
	"holder" text NOT NULL,
	"limit_name" text NOT NULL,
	"used" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sign_in_tries_subject_hash_holder_limit_name_pk" PRIMARY KEY("subject_hash","holder","limit_name")
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_runs" ADD CONSTRAINT "coach_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "insights" ADD CONSTRAINT "insights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_products" ADD CONSTRAINT "user_products_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_products" ADD CONSTRAINT "user_products_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_reports" ADD CONSTRAINT "note_reports_rating_id_ratings_id_fk" FOREIGN KEY ("rating_id") REFERENCES "public"."ratings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_reports" ADD CONSTRAINT "note_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_awaiting_purge" ON "users" USING btree ("deleted_requested_at") WHERE "users"."deleted_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "insights_by_user" ON "insights" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entries_by_change" ON "log_entries" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "entries_by_day" ON "log_entries" USING btree ("user_id","day");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_friendship_a_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_by_requester" ON "friendships" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "friendships_by_addressee" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE INDEX "goals_by_user" ON "goals" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_running_goal" ON "goals" USING btree ("user_id") WHERE "goals"."ended_on" is null;--> statement-breakpoint
CREATE INDEX "products_by_author" ON "products" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "push_tokens_by_user" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_by_session" ON "push_tokens" USING btree ("session_hash");--> statement-breakpoint
CREATE INDEX "reports_by_user" ON "note_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ratings_by_product" ON "ratings" USING btree ("product_id","created_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "known_devices_by_user" ON "known_devices" USING btree ("user_id");