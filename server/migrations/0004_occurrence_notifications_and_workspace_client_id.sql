ALTER TABLE "notifications" ADD COLUMN "occurrence_start" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "workspaces" ADD COLUMN "client_id" uuid;--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_client_id_unique" UNIQUE("org_id","client_id");