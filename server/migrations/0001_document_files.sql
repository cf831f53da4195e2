CREATE TYPE "public"."plan_id" AS ENUM('free', 'plus');--> statement-breakpoint
CREATE TYPE "public"."document_file_kind" AS ENUM('page', 'pdf', 'pdf_page');--> statement-breakpoint
CREATE TYPE "public"."pdf_failure" AS ENUM('damaged', 'password_protected', 'too_complex');--> statement-breakpoint
CREATE TABLE "document_files" (
	"key" uuid PRIMARY KEY NOT NULL,
	"home_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"kind" "document_file_kind" NOT NULL,
	"byte_count" integer NOT NULL,
	"removed_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "plan_id" "plan_id" DEFAULT 'free' NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "pdf_page_count" integer;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "pdf_failure" "pdf_failure";--> statement-breakpoint
ALTER TABLE "document_files" ADD CONSTRAINT "document_files_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_files" ADD CONSTRAINT "document_files_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "document_files_home_id_index" ON "document_files" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "document_files_document_id_index" ON "document_files" USING btree ("document_id");