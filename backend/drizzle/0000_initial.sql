CREATE TABLE "account_codes" (
	"admin_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "admin_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "admin_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "apparatus" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"competition_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"target_id" uuid NOT NULL,
	"gymnast_id" uuid,
	"apparatus_id" uuid,
	"attempt" integer,
	"field" text,
	"value_before" text,
	"value_after" text,
	"reason" text,
	"at" timestamp with time zone NOT NULL,
	"device_time" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"admin_id" uuid,
	"access_pass_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	"rule_set" jsonb NOT NULL,
	"is_final" boolean DEFAULT false NOT NULL,
	"is_held_back" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "panels" (
	"category_id" uuid NOT NULL,
	"apparatus_id" uuid NOT NULL,
	"sort_order" integer NOT NULL,
	"fields" text[] NOT NULL,
	"attempt_count" integer NOT NULL,
	CONSTRAINT "panels_category_id_apparatus_id_pk" PRIMARY KEY("category_id","apparatus_id")
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"licence_valid_until" date NOT NULL,
	"time_zone" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "competitions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"owner_id" uuid,
	"name" text NOT NULL,
	"venue" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"time_zone" text NOT NULL,
	"code" text NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"spread_threshold" numeric(7, 2) DEFAULT 0.50 NOT NULL,
	"is_anonymisation_pending" boolean DEFAULT false NOT NULL,
	"is_anonymised" boolean DEFAULT false NOT NULL,
	"program_version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "competitions_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"gymnast_id" uuid NOT NULL,
	"apparatus_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"actor_id" uuid NOT NULL,
	"reason" text,
	"opened_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	"resolution" text
);
--> statement-breakpoint
CREATE TABLE "unlock_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"gymnast_id" uuid NOT NULL,
	"apparatus_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"actor_id" uuid NOT NULL,
	"reason" text,
	"opened_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	"field" text NOT NULL,
	"resolution" text
);
--> statement-breakpoint
CREATE TABLE "gymnasts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"start_no" integer NOT NULL,
	"start_order" integer NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"club_name" text NOT NULL,
	"birth_year" integer,
	"squad_id" uuid,
	"team_id" uuid,
	"import_id" uuid,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	"is_guest" boolean DEFAULT false NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "start_list_imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"competition_id" uuid NOT NULL,
	"gymnast_count" integer NOT NULL,
	"created_entity_ids" uuid[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pass_presence" (
	"access_pass_id" uuid PRIMARY KEY NOT NULL,
	"is_connected" boolean NOT NULL,
	"last_contact_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "marks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"competition_id" uuid NOT NULL,
	"gymnast_id" uuid NOT NULL,
	"apparatus_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"field" text NOT NULL,
	"value" numeric(7, 2) NOT NULL,
	"server_received_at" timestamp with time zone NOT NULL,
	"revision" integer NOT NULL,
	"state" text DEFAULT 'sent' NOT NULL,
	"supersede_cause" text,
	"access_pass_id" uuid,
	"admin_id" uuid,
	"client_created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rejected_marks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"competition_id" uuid NOT NULL,
	"gymnast_id" uuid NOT NULL,
	"apparatus_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"field" text NOT NULL,
	"value" numeric(7, 2) NOT NULL,
	"server_received_at" timestamp with time zone NOT NULL,
	"access_pass_id" uuid NOT NULL,
	"error_code" text NOT NULL,
	"is_dismissed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_passes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"label" text NOT NULL,
	"role" text NOT NULL,
	"apparatus_id" uuid,
	"fields" text[] NOT NULL,
	"category_ids" uuid[],
	"selector" text NOT NULL,
	"password_hash" text NOT NULL,
	"valid_days" date[] NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	"device_id" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ranking_versions" (
	"ranking_id" uuid PRIMARY KEY NOT NULL,
	"competition_id" uuid NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "routines" (
	"competition_id" uuid NOT NULL,
	"gymnast_id" uuid NOT NULL,
	"apparatus_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"panel_fields" text[],
	"fields" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"outcome" text DEFAULT 'judged' NOT NULL,
	"is_disputed" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "routines_gymnast_id_apparatus_id_attempt_pk" PRIMARY KEY("gymnast_id","apparatus_id","attempt")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"competition_id" uuid NOT NULL,
	"gymnast_id" uuid NOT NULL,
	"apparatus_id" uuid NOT NULL,
	"attempt" integer NOT NULL,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"outcome" text NOT NULL,
	"is_under_review" boolean NOT NULL,
	"e_deduction" numeric(7, 3),
	"e_score" numeric(7, 3),
	"d_score" numeric(7, 3),
	"ns_penalty" numeric(7, 3),
	"total" numeric(7, 3),
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "scores_gymnast_id_apparatus_id_attempt_pk" PRIMARY KEY("gymnast_id","apparatus_id","attempt")
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"start_time" text,
	"sort_order" integer NOT NULL,
	"is_start_order_rotated" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "squads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"round_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	"first_apparatus_id" uuid
);
--> statement-breakpoint
CREATE TABLE "team_ranking_categories" (
	"team_ranking_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	CONSTRAINT "team_ranking_categories_team_ranking_id_category_id_pk" PRIMARY KEY("team_ranking_id","category_id")
);
--> statement-breakpoint
CREATE TABLE "team_rankings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"competition_id" uuid NOT NULL,
	"name" text NOT NULL,
	"counting_score_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_ranking_id" uuid NOT NULL,
	"name" text NOT NULL,
	"penalty" numeric(7, 3) DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_admin_id_admin_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."admin_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "admin_users" ADD CONSTRAINT "admin_users_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apparatus" ADD CONSTRAINT "apparatus_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_admin_id_admin_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."admin_users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_access_pass_id_access_passes_id_fk" FOREIGN KEY ("access_pass_id") REFERENCES "public"."access_passes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "panels" ADD CONSTRAINT "panels_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "panels" ADD CONSTRAINT "panels_apparatus_id_apparatus_id_fk" FOREIGN KEY ("apparatus_id") REFERENCES "public"."apparatus"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competitions" ADD CONSTRAINT "competitions_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competitions" ADD CONSTRAINT "competitions_owner_id_admin_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."admin_users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_gymnast_id_gymnasts_id_fk" FOREIGN KEY ("gymnast_id") REFERENCES "public"."gymnasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlock_requests" ADD CONSTRAINT "unlock_requests_gymnast_id_gymnasts_id_fk" FOREIGN KEY ("gymnast_id") REFERENCES "public"."gymnasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gymnasts" ADD CONSTRAINT "gymnasts_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gymnasts" ADD CONSTRAINT "gymnasts_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gymnasts" ADD CONSTRAINT "gymnasts_squad_id_squads_id_fk" FOREIGN KEY ("squad_id") REFERENCES "public"."squads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gymnasts" ADD CONSTRAINT "gymnasts_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gymnasts" ADD CONSTRAINT "gymnasts_import_id_start_list_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."start_list_imports"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "start_list_imports" ADD CONSTRAINT "start_list_imports_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pass_presence" ADD CONSTRAINT "pass_presence_access_pass_id_access_passes_id_fk" FOREIGN KEY ("access_pass_id") REFERENCES "public"."access_passes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "marks" ADD CONSTRAINT "marks_gymnast_id_gymnasts_id_fk" FOREIGN KEY ("gymnast_id") REFERENCES "public"."gymnasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rejected_marks" ADD CONSTRAINT "rejected_marks_gymnast_id_gymnasts_id_fk" FOREIGN KEY ("gymnast_id") REFERENCES "public"."gymnasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_passes" ADD CONSTRAINT "access_passes_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_passes" ADD CONSTRAINT "access_passes_apparatus_id_apparatus_id_fk" FOREIGN KEY ("apparatus_id") REFERENCES "public"."apparatus"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ranking_versions" ADD CONSTRAINT "ranking_versions_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routines" ADD CONSTRAINT "routines_gymnast_id_gymnasts_id_fk" FOREIGN KEY ("gymnast_id") REFERENCES "public"."gymnasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_gymnast_id_gymnasts_id_fk" FOREIGN KEY ("gymnast_id") REFERENCES "public"."gymnasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "squads" ADD CONSTRAINT "squads_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "squads" ADD CONSTRAINT "squads_first_apparatus_id_apparatus_id_fk" FOREIGN KEY ("first_apparatus_id") REFERENCES "public"."apparatus"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_ranking_categories" ADD CONSTRAINT "team_ranking_categories_team_ranking_id_team_rankings_id_fk" FOREIGN KEY ("team_ranking_id") REFERENCES "public"."team_rankings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_ranking_categories" ADD CONSTRAINT "team_ranking_categories_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_rankings" ADD CONSTRAINT "team_rankings_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_team_ranking_id_team_rankings_id_fk" FOREIGN KEY ("team_ranking_id") REFERENCES "public"."team_rankings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apparatus_competition_index" ON "apparatus" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "audit_entries_competition_index" ON "audit_entries" USING btree ("competition_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_gymnast_index" ON "audit_entries" USING btree ("gymnast_id");--> statement-breakpoint
CREATE INDEX "sessions_admin_index" ON "sessions" USING btree ("admin_id");--> statement-breakpoint
CREATE INDEX "sessions_pass_index" ON "sessions" USING btree ("access_pass_id");--> statement-breakpoint
CREATE INDEX "categories_competition_index" ON "categories" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "competitions_club_index" ON "competitions" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "disputes_competition_index" ON "disputes" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "unlock_requests_competition_index" ON "unlock_requests" USING btree ("competition_id");--> statement-breakpoint
CREATE UNIQUE INDEX "gymnasts_start_no_index" ON "gymnasts" USING btree ("competition_id","start_no");--> statement-breakpoint
CREATE INDEX "gymnasts_category_index" ON "gymnasts" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "start_list_imports_competition_index" ON "start_list_imports" USING btree ("competition_id");--> statement-breakpoint
CREATE UNIQUE INDEX "marks_current_field_index" ON "marks" USING btree ("gymnast_id","apparatus_id","attempt","field") WHERE "marks"."supersede_cause" is null;--> statement-breakpoint
CREATE INDEX "marks_gymnast_index" ON "marks" USING btree ("gymnast_id");--> statement-breakpoint
CREATE INDEX "marks_competition_index" ON "marks" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "rejected_marks_competition_index" ON "rejected_marks" USING btree ("competition_id");--> statement-breakpoint
CREATE UNIQUE INDEX "access_passes_selector_index" ON "access_passes" USING btree ("competition_id","selector");--> statement-breakpoint
CREATE INDEX "routines_apparatus_index" ON "routines" USING btree ("competition_id","apparatus_id");--> statement-breakpoint
CREATE INDEX "scores_competition_index" ON "scores" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "rounds_competition_index" ON "rounds" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "squads_round_index" ON "squads" USING btree ("round_id");--> statement-breakpoint
CREATE INDEX "team_rankings_competition_index" ON "team_rankings" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "teams_ranking_index" ON "teams" USING btree ("team_ranking_id");