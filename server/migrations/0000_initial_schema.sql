CREATE TYPE "public"."home_kind" AS ENUM('property', 'car');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('invited', 'active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."odometer_unit" AS ENUM('mi', 'km');--> statement-breakpoint
CREATE TYPE "public"."property_type" AS ENUM('house', 'apartment', 'multifamily', 'office', 'small_business');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('receipt', 'work_order', 'warranty', 'insurance', 'manual', 'deed', 'other', 'photo');--> statement-breakpoint
CREATE TYPE "public"."expense_category" AS ENUM('repair', 'maintenance', 'capital_improvement', 'insurance', 'tax', 'utility', 'vehicle', 'other');--> statement-breakpoint
CREATE TYPE "public"."item_category" AS ENUM('appliance', 'system', 'part', 'furniture', 'electronics', 'vehicle_part', 'other');--> statement-breakpoint
CREATE TYPE "public"."project_status" AS ENUM('draft', 'estimated', 'scheduled', 'done', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."recurrence" AS ENUM('none', 'daily', 'weekly', 'monthly', 'quarterly', 'yearly');--> statement-breakpoint
CREATE TYPE "public"."recurrence_basis" AS ENUM('due', 'completion');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"email_verified_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email"),
	CONSTRAINT "profiles_email_lower_case" CHECK ("profiles"."email" = lower("profiles"."email"))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "homes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" "home_kind" NOT NULL,
	"name" text NOT NULL,
	"property_type" "property_type",
	"address_line" text NOT NULL,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"postal" text NOT NULL,
	"country" char(2) NOT NULL,
	"purchase_date" date,
	"purchase_price_cents" bigint,
	"make" text,
	"model" text,
	"year" integer,
	"plate" text,
	"vin" text,
	"odometer" integer,
	"odometer_unit" "odometer_unit",
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "homes_name_length" CHECK (length("homes"."name") between 1 and 200),
	CONSTRAINT "homes_property_type" CHECK (("homes"."kind" = 'property') = ("homes"."property_type" is not null)),
	CONSTRAINT "homes_purchase_price_range" CHECK ("homes"."purchase_price_cents" between 0 and 10000000000),
	CONSTRAINT "homes_odometer_range" CHECK ("homes"."odometer" between 0 and 9999999)
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"home_id" uuid NOT NULL,
	"user_id" uuid,
	"role" "membership_role" NOT NULL,
	"status" "membership_status" NOT NULL,
	"invited_email" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_active_user" CHECK ("memberships"."status" <> 'active' or "memberships"."user_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"home_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"error_code" text,
	CONSTRAINT "mutation_results_home_id_id_pk" PRIMARY KEY("home_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "sync_epoch_singleton" CHECK ("sync_epoch"."is_singleton")
);
--> statement-breakpoint
CREATE TABLE "contractors" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"name" text NOT NULL,
	"trade" text NOT NULL,
	"phone" text,
	"email" text,
	"notes" text,
	CONSTRAINT "contractors_home_id_id_unique" UNIQUE("home_id","id"),
	CONSTRAINT "contractors_name_length" CHECK (length("contractors"."name") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"title" text NOT NULL,
	"type" "document_type" NOT NULL,
	"page_keys" text[] NOT NULL,
	"pdf_key" text,
	"ocr_text" text NOT NULL,
	"doc_date" date,
	"amount_cents" integer,
	"vendor" text,
	"item_id" uuid,
	"expires_on" date,
	"policy_number" text,
	"created_by" uuid,
	CONSTRAINT "documents_home_id_id_unique" UNIQUE("home_id","id"),
	CONSTRAINT "documents_title_length" CHECK (length("documents"."title") between 1 and 200),
	CONSTRAINT "documents_amount_cents_range" CHECK ("documents"."amount_cents" between 0 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"date" date NOT NULL,
	"amount_cents" integer NOT NULL,
	"category" "expense_category" NOT NULL,
	"vendor" text NOT NULL,
	"note" text,
	"contractor_id" uuid,
	"document_id" uuid,
	"unit_id" uuid,
	"service_event_id" uuid,
	CONSTRAINT "expenses_home_id_id_unique" UNIQUE("home_id","id"),
	CONSTRAINT "expenses_amount_cents_range" CHECK ("expenses"."amount_cents" between 0 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"name" text NOT NULL,
	"category" "item_category" NOT NULL,
	"unit_id" uuid,
	"parent_item_id" uuid,
	"location" text,
	"brand" text,
	"model" text,
	"serial" text,
	"specs" jsonb NOT NULL,
	"reorder_url" text,
	"warranty_end" date,
	"purchase_date" date,
	"purchase_price_cents" integer,
	"notes" text,
	CONSTRAINT "items_home_id_id_unique" UNIQUE("home_id","id"),
	CONSTRAINT "items_name_length" CHECK (length("items"."name") between 1 and 200),
	CONSTRAINT "items_purchase_price_cents_range" CHECK ("items"."purchase_price_cents" between 0 and 100000000),
	CONSTRAINT "items_reorder_url_scheme" CHECK ("items"."reorder_url" ~* '^https?://')
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"title" text NOT NULL,
	"scope" text NOT NULL,
	"contractor_id" uuid,
	"estimate_cents" integer,
	"scheduled_date" date,
	"status" "project_status" NOT NULL,
	"item_ids" uuid[] NOT NULL,
	"share_token" text,
	"share_expires" timestamp with time zone,
	CONSTRAINT "projects_share_token_unique" UNIQUE("share_token"),
	CONSTRAINT "projects_home_id_id_unique" UNIQUE("home_id","id"),
	CONSTRAINT "projects_title_length" CHECK (length("projects"."title") between 1 and 200),
	CONSTRAINT "projects_estimate_cents_range" CHECK ("projects"."estimate_cents" between 0 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "service_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"description" text NOT NULL,
	"date" date NOT NULL,
	"item_id" uuid,
	"contractor_id" uuid,
	"cost_cents" integer,
	"odometer" integer,
	"document_ids" uuid[] NOT NULL,
	CONSTRAINT "service_events_home_id_id_unique" UNIQUE("home_id","id"),
	CONSTRAINT "service_events_cost_cents_range" CHECK ("service_events"."cost_cents" between 0 and 100000000)
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"title" text NOT NULL,
	"notes" text,
	"due" date,
	"recurrence" "recurrence" NOT NULL,
	"interval" integer NOT NULL,
	"recurrence_basis" "recurrence_basis" NOT NULL,
	"anchor_day" integer,
	"due_odometer" integer,
	"odometer_interval" integer,
	"assignee_id" uuid,
	"item_id" uuid,
	"contractor_id" uuid,
	"status" "task_status" NOT NULL,
	"completed_at" timestamp with time zone,
	"completed_on" date,
	CONSTRAINT "tasks_home_id_id_unique" UNIQUE("home_id","id"),
	CONSTRAINT "tasks_title_length" CHECK (length("tasks"."title") between 1 and 200),
	CONSTRAINT "tasks_interval_range" CHECK ("tasks"."interval" between 1 and 999),
	CONSTRAINT "tasks_anchor_day_range" CHECK ("tasks"."anchor_day" between 1 and 31),
	CONSTRAINT "tasks_completed_when_done" CHECK (("tasks"."status" = 'done') = ("tasks"."completed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"label" text NOT NULL,
	CONSTRAINT "units_home_id_id_unique" UNIQUE("home_id","id"),
	CONSTRAINT "units_label_length" CHECK (length("units"."label") between 1 and 200)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homes" ADD CONSTRAINT "homes_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contractors" ADD CONSTRAINT "contractors_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_created_by_profiles_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_item_id_fk" FOREIGN KEY ("home_id","item_id") REFERENCES "public"."items"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_contractor_id_fk" FOREIGN KEY ("home_id","contractor_id") REFERENCES "public"."contractors"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_document_id_fk" FOREIGN KEY ("home_id","document_id") REFERENCES "public"."documents"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_unit_id_fk" FOREIGN KEY ("home_id","unit_id") REFERENCES "public"."units"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_service_event_id_fk" FOREIGN KEY ("home_id","service_event_id") REFERENCES "public"."service_events"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_unit_id_fk" FOREIGN KEY ("home_id","unit_id") REFERENCES "public"."units"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_parent_item_id_fk" FOREIGN KEY ("home_id","parent_item_id") REFERENCES "public"."items"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_contractor_id_fk" FOREIGN KEY ("home_id","contractor_id") REFERENCES "public"."contractors"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_events" ADD CONSTRAINT "service_events_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_events" ADD CONSTRAINT "service_events_item_id_fk" FOREIGN KEY ("home_id","item_id") REFERENCES "public"."items"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_events" ADD CONSTRAINT "service_events_contractor_id_fk" FOREIGN KEY ("home_id","contractor_id") REFERENCES "public"."contractors"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_profiles_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_item_id_fk" FOREIGN KEY ("home_id","item_id") REFERENCES "public"."items"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_contractor_id_fk" FOREIGN KEY ("home_id","contractor_id") REFERENCES "public"."contractors"("home_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "homes_owner_id_index" ON "homes" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_home_user" ON "memberships" USING btree ("home_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_owner" ON "memberships" USING btree ("home_id") WHERE "memberships"."role" = 'owner';--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "contractors_home_id_revision_index" ON "contractors" USING btree ("home_id","revision");--> statement-breakpoint
CREATE INDEX "documents_home_id_revision_index" ON "documents" USING btree ("home_id","revision");--> statement-breakpoint
CREATE INDEX "documents_item_id_index" ON "documents" USING btree ("item_id") WHERE "documents"."item_id" is not null;--> statement-breakpoint
CREATE INDEX "documents_created_by_index" ON "documents" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "expenses_home_id_revision_index" ON "expenses" USING btree ("home_id","revision");--> statement-breakpoint
CREATE INDEX "expenses_contractor_id_index" ON "expenses" USING btree ("contractor_id") WHERE "expenses"."contractor_id" is not null;--> statement-breakpoint
CREATE INDEX "expenses_document_id_index" ON "expenses" USING btree ("document_id") WHERE "expenses"."document_id" is not null;--> statement-breakpoint
CREATE INDEX "expenses_unit_id_index" ON "expenses" USING btree ("unit_id") WHERE "expenses"."unit_id" is not null;--> statement-breakpoint
CREATE INDEX "expenses_service_event_id_index" ON "expenses" USING btree ("service_event_id") WHERE "expenses"."service_event_id" is not null;--> statement-breakpoint
CREATE INDEX "items_home_id_revision_index" ON "items" USING btree ("home_id","revision");--> statement-breakpoint
CREATE INDEX "items_unit_id_index" ON "items" USING btree ("unit_id") WHERE "items"."unit_id" is not null;--> statement-breakpoint
CREATE INDEX "items_parent_item_id_index" ON "items" USING btree ("parent_item_id") WHERE "items"."parent_item_id" is not null;--> statement-breakpoint
CREATE INDEX "projects_home_id_revision_index" ON "projects" USING btree ("home_id","revision");--> statement-breakpoint
CREATE INDEX "projects_contractor_id_index" ON "projects" USING btree ("contractor_id") WHERE "projects"."contractor_id" is not null;--> statement-breakpoint
CREATE INDEX "service_events_home_id_revision_index" ON "service_events" USING btree ("home_id","revision");--> statement-breakpoint
CREATE INDEX "service_events_item_id_index" ON "service_events" USING btree ("item_id") WHERE "service_events"."item_id" is not null;--> statement-breakpoint
CREATE INDEX "service_events_contractor_id_index" ON "service_events" USING btree ("contractor_id") WHERE "service_events"."contractor_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_home_id_revision_index" ON "tasks" USING btree ("home_id","revision");--> statement-breakpoint
CREATE INDEX "tasks_item_id_index" ON "tasks" USING btree ("item_id") WHERE "tasks"."item_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_contractor_id_index" ON "tasks" USING btree ("contractor_id") WHERE "tasks"."contractor_id" is not null;--> statement-breakpoint
CREATE INDEX "tasks_assignee_id_index" ON "tasks" USING btree ("assignee_id");--> statement-breakpoint
CREATE INDEX "units_home_id_revision_index" ON "units" USING btree ("home_id","revision");