CREATE TYPE "public"."deletion_status" AS ENUM('none', 'pending', 'rejected', 'erased');--> statement-breakpoint
CREATE TYPE "public"."device_status" AS ENUM('active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('member', 'manager', 'admin');--> statement-breakpoint
CREATE TYPE "public"."sso_type" AS ENUM('saml', 'oauth', 'password');--> statement-breakpoint
CREATE TYPE "public"."mfa_method" AS ENUM('email', 'totp');--> statement-breakpoint
CREATE TYPE "public"."channel_kind" AS ENUM('channel', 'direct');--> statement-breakpoint
CREATE TYPE "public"."widget_aggregation" AS ENUM('sum', 'average', 'last');--> statement-breakpoint
CREATE TYPE "public"."widget_type" AS ENUM('kpi', 'line', 'bar', 'pie');--> statement-breakpoint
CREATE TYPE "public"."preview_kind" AS ENUM('pdf', 'image', 'text', 'table');--> statement-breakpoint
CREATE TYPE "public"."preview_status" AS ENUM('pending', 'ready', 'failed', 'unsupported');--> statement-breakpoint
CREATE TYPE "public"."principal_type" AS ENUM('user', 'role', 'workspace');--> statement-breakpoint
CREATE TYPE "public"."recurrence_frequency" AS ENUM('daily', 'weekly', 'monthly');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('mention', 'task', 'approval', 'share', 'event');--> statement-breakpoint
CREATE TYPE "public"."purchase_order_action" AS ENUM('requested', 'reassigned', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."purchase_order_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."search_source" AS ENUM('user', 'document_name', 'document_text', 'message', 'task', 'event', 'purchase_order');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('todo', 'in_progress', 'done');--> statement-breakpoint
CREATE TYPE "public"."permission_level" AS ENUM('view', 'edit', 'manage');--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"installation_id" text NOT NULL,
	"platform" text NOT NULL,
	"model" text NOT NULL,
	"push_token" text,
	"enrolled_at" timestamp (3) with time zone NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	"status" "device_status" DEFAULT 'active' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"domain" text NOT NULL,
	"sso_type" "sso_type" DEFAULT 'password' NOT NULL,
	"mfa_required" boolean DEFAULT true NOT NULL,
	"ip_allow_list" text[] DEFAULT '{}' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "organisations_domain_unique" UNIQUE("domain")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (fold_text(name)) STORED NOT NULL,
	"email" text NOT NULL,
	"role" "role" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"email_notifications_enabled" boolean DEFAULT true NOT NULL,
	"deletion_status" "deletion_status" DEFAULT 'none' NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("org_id","email"),
	CONSTRAINT "users_erased_inactive" CHECK (not (active and deletion_status = 'erased'))
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "applied_changes_user_id_client_id_pk" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"ip" text,
	"device_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authenticators" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_secret" text NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"last_used_step" integer DEFAULT 0 NOT NULL,
	"recovery_code_hashes" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mfa_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"method" "mfa_method" NOT NULL,
	"code_hash" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"device" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"refresh_generation" integer DEFAULT 1 NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "channel_members" (
	"channel_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "channel_members_channel_id_user_id_pk" PRIMARY KEY("channel_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"workspace_id" uuid,
	"kind" "channel_kind" DEFAULT 'channel' NOT NULL,
	"name" text NOT NULL,
	"direct_key" text,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_change_sequence" integer DEFAULT 0 NOT NULL,
	"last_activity_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "channels_direct_key_unique" UNIQUE("direct_key"),
	CONSTRAINT "channels_workspace_check" CHECK ((kind = 'direct') = (workspace_id is null))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"channel_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"change_sequence" integer NOT NULL,
	"body" text NOT NULL,
	"mentions" uuid[] DEFAULT '{}' NOT NULL,
	"attachment_doc_id" uuid,
	"reply_to_id" uuid,
	"reactions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "messages_sequence_unique" UNIQUE("channel_id","sequence"),
	CONSTRAINT "messages_client_unique" UNIQUE("author_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "dashboard_layouts" (
	"user_id" uuid NOT NULL,
	"dashboard_id" uuid NOT NULL,
	"widget_order" uuid[] NOT NULL,
	"hidden" uuid[] NOT NULL,
	"pinned_widget_ids" uuid[] NOT NULL,
	CONSTRAINT "dashboard_layouts_user_id_dashboard_id_pk" PRIMARY KEY("user_id","dashboard_id")
);
--> statement-breakpoint
CREATE TABLE "dashboards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"title" text NOT NULL,
	"minimum_role" "role" NOT NULL,
	"workspace_id" uuid
);
--> statement-breakpoint
CREATE TABLE "widgets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dashboard_id" uuid NOT NULL,
	"sort_index" integer NOT NULL,
	"metric_key" text NOT NULL,
	"type" "widget_type" NOT NULL,
	"title" text NOT NULL,
	"unit" text NOT NULL,
	"aggregation" "widget_aggregation" NOT NULL,
	"target_value" numeric,
	"is_lower_better" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"document_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"body" text NOT NULL,
	"mentions" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "document_comments_client_unique" UNIQUE("author_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "document_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"document_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"client_id" uuid,
	"file_name" text NOT NULL,
	"storage_key" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"mime_type" text NOT NULL,
	"preview_status" "preview_status" NOT NULL,
	"preview_kind" "preview_kind",
	"preview_key" text,
	"preview_size_bytes" integer,
	"preview_sha256" text,
	"preview_mime_type" text,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "document_versions_number_unique" UNIQUE("document_id","number"),
	CONSTRAINT "document_versions_client_unique" UNIQUE("uploaded_by","client_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"workspace_id" uuid,
	"folder_id" uuid,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (fold_text(name)) STORED NOT NULL,
	"mime_type" text NOT NULL,
	"current_version" integer NOT NULL,
	"owner_id" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"deleted_by" uuid,
	CONSTRAINT "documents_location_check" CHECK ((workspace_id is null) = (folder_id is null))
);
--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"parent_id" uuid,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "permissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"document_id" uuid NOT NULL,
	"workspace_id" uuid NOT NULL,
	"principal_type" "principal_type" NOT NULL,
	"principal_id" text NOT NULL,
	"level" "permission_level" NOT NULL,
	CONSTRAINT "permissions_principal_unique" UNIQUE("document_id","principal_type","principal_id")
);
--> statement-breakpoint
CREATE TABLE "document_texts" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"content" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_attendees" (
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "event_attendees_event_id_user_id_pk" PRIMARY KEY("event_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start" timestamp (3) with time zone NOT NULL,
	"end" timestamp (3) with time zone NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"time_zone" text NOT NULL,
	"is_all_day" boolean DEFAULT false NOT NULL,
	"channel_id" uuid,
	"frequency" "recurrence_frequency",
	"until" date,
	"cancelled_dates" text[] DEFAULT '{}' NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "events_end_check" CHECK ("end" > start)
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "throttle_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"secret_hash" text NOT NULL,
	"secret_suffix" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "api_keys_secret_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "metric_points" (
	"metric_id" uuid NOT NULL,
	"ts" timestamp (3) with time zone NOT NULL,
	"label" text DEFAULT '' NOT NULL,
	"value" numeric NOT NULL,
	"plain_date" date,
	CONSTRAINT "metric_points_metric_id_ts_label_pk" PRIMARY KEY("metric_id","ts","label")
);
--> statement-breakpoint
CREATE TABLE "metric_rollups" (
	"metric_id" uuid NOT NULL,
	"day" date NOT NULL,
	"label" text NOT NULL,
	"total" numeric NOT NULL,
	"point_count" integer NOT NULL,
	"latest_value" numeric NOT NULL,
	CONSTRAINT "metric_rollups_metric_id_day_label_pk" PRIMARY KEY("metric_id","day","label")
);
--> statement-breakpoint
CREATE TABLE "metrics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "metrics_key_unique" UNIQUE("org_id","key")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"reason" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"title" text NOT NULL,
	"channel_id" uuid,
	"sequence" integer,
	"read" boolean DEFAULT false NOT NULL,
	"is_email_pending" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_order_counters" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_order_history" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"action" "purchase_order_action" NOT NULL,
	"actor_id" uuid NOT NULL,
	"approver_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"number" text NOT NULL,
	"supplier" text NOT NULL,
	"description" text NOT NULL,
	"amount" numeric NOT NULL,
	"currency" char(3) NOT NULL,
	"requester_id" uuid NOT NULL,
	"approver_id" uuid NOT NULL,
	"attachment_doc_id" uuid,
	"status" "purchase_order_status" DEFAULT 'pending' NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"last_activity_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(decided_at, created_at)) STORED NOT NULL,
	CONSTRAINT "purchase_orders_number_unique" UNIQUE("org_id","number"),
	CONSTRAINT "purchase_orders_amount_check" CHECK (amount > 0),
	CONSTRAINT "purchase_orders_approver_check" CHECK (approver_id <> requester_id)
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"target_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"scope_id" uuid NOT NULL,
	"sort_at" timestamp (3) with time zone NOT NULL,
	"source" "search_source" NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "search_entries_pkey" PRIMARY KEY("target_id","source")
);
--> statement-breakpoint
CREATE TABLE "saml_assertions" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sso_authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sso_configurations" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"provider" jsonb NOT NULL,
	"creates_members" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sso_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"workspace_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"assignee_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"due_date" date,
	"status" "task_status" DEFAULT 'todo' NOT NULL,
	"document_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"is_done" boolean GENERATED ALWAYS AS (status = 'done') STORED NOT NULL,
	"sort_key" bigint GENERATED ALWAYS AS (case when status = 'done'
          then -extract(epoch from coalesce(completed_at, created_at) at time zone 'UTC')::bigint
          else coalesce(due_date, date '9999-12-31') - date '1970-01-01' end) STORED NOT NULL,
	CONSTRAINT "tasks_completion_check" CHECK (completed_at is null or status = 'done')
);
--> statement-breakpoint
CREATE TABLE "workspace_members" (
	"workspace_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "workspace_members_workspace_id_user_id_pk" PRIMARY KEY("workspace_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"default_level" "permission_level" DEFAULT 'view' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authenticators" ADD CONSTRAINT "authenticators_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mfa_challenges" ADD CONSTRAINT "mfa_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_members" ADD CONSTRAINT "channel_members_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_members" ADD CONSTRAINT "channel_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dashboard_layouts" ADD CONSTRAINT "dashboard_layouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dashboard_layouts" ADD CONSTRAINT "dashboard_layouts_dashboard_id_dashboards_id_fk" FOREIGN KEY ("dashboard_id") REFERENCES "public"."dashboards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dashboards" ADD CONSTRAINT "dashboards_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dashboards" ADD CONSTRAINT "dashboards_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "widgets" ADD CONSTRAINT "widgets_dashboard_id_dashboards_id_fk" FOREIGN KEY ("dashboard_id") REFERENCES "public"."dashboards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_comments" ADD CONSTRAINT "document_comments_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_comments" ADD CONSTRAINT "document_comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_folder_id_folders_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_deleted_by_users_id_fk" FOREIGN KEY ("deleted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_parent_id_folders_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."folders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permissions" ADD CONSTRAINT "permissions_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_texts" ADD CONSTRAINT "document_texts_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_attendees" ADD CONSTRAINT "event_attendees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "metrics" ADD CONSTRAINT "metrics_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_counters" ADD CONSTRAINT "purchase_order_counters_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_history" ADD CONSTRAINT "purchase_order_history_order_id_purchase_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."purchase_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_history" ADD CONSTRAINT "purchase_order_history_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_order_history" ADD CONSTRAINT "purchase_order_history_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_attachment_doc_id_documents_id_fk" FOREIGN KEY ("attachment_doc_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_authorization_codes" ADD CONSTRAINT "sso_authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_configurations" ADD CONSTRAINT "sso_configurations_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sso_requests" ADD CONSTRAINT "sso_requests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspace_members" ADD CONSTRAINT "workspace_members_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspace_members" ADD CONSTRAINT "workspace_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workspaces" ADD CONSTRAINT "workspaces_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_search_index" ON "devices" USING gin (fold_text(model) gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "devices_active_installation_unique" ON "devices" USING btree ("user_id","installation_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "users_name_index" ON "users" USING btree ("org_id","name","id");--> statement-breakpoint
CREATE INDEX "users_role_index" ON "users" USING btree ("org_id","role","name","id");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin (search_name gin_trgm_ops,email gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "audit_entries_time_index" ON "audit_entries" USING btree ("org_id","at","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_actor_index" ON "audit_entries" USING btree ("org_id","actor_id","at","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_actor_action_index" ON "audit_entries" USING btree ("org_id","actor_id","action","at","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_action_index" ON "audit_entries" USING btree ("org_id","action","at","sequence");--> statement-breakpoint
CREATE INDEX "audit_entries_target_index" ON "audit_entries" USING btree ("target_id","at","sequence");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_device_index" ON "sessions" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "channel_members_user_index" ON "channel_members" USING btree ("user_id","channel_id");--> statement-breakpoint
CREATE INDEX "messages_change_index" ON "messages" USING btree ("channel_id","change_sequence");--> statement-breakpoint
CREATE INDEX "messages_author_index" ON "messages" USING btree ("author_id","channel_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_deleted_index" ON "messages" USING btree ("channel_id","sequence") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "messages_reply_index" ON "messages" USING btree ("reply_to_id") WHERE reply_to_id is not null;--> statement-breakpoint
CREATE INDEX "messages_attachment_index" ON "messages" USING btree ("attachment_doc_id") WHERE attachment_doc_id is not null;--> statement-breakpoint
CREATE INDEX "dashboards_title_index" ON "dashboards" USING btree ("org_id","title","id");--> statement-breakpoint
CREATE INDEX "widgets_dashboard_index" ON "widgets" USING btree ("dashboard_id","sort_index");--> statement-breakpoint
CREATE INDEX "widgets_metric_index" ON "widgets" USING btree ("metric_key");--> statement-breakpoint
CREATE INDEX "document_comments_document_index" ON "document_comments" USING btree ("document_id","created_at","id");--> statement-breakpoint
CREATE INDEX "document_versions_storage_index" ON "document_versions" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "document_versions_preview_index" ON "document_versions" USING btree ("preview_key");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_name_unique" ON "documents" USING btree ("folder_id","name_key") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "documents_updated_index" ON "documents" USING btree ("folder_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "documents_workspace_index" ON "documents" USING btree ("workspace_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "documents_search_index" ON "documents" USING gin ("search_name" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "documents_deleted_index" ON "documents" USING btree ("org_id","deleted_at","id") WHERE deleted_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "folders_root_unique" ON "folders" USING btree ("workspace_id") WHERE parent_id is null;--> statement-breakpoint
CREATE UNIQUE INDEX "folders_name_unique" ON "folders" USING btree ("parent_id",lower(normalize(name, NFC) collate "und-x-icu"));--> statement-breakpoint
CREATE INDEX "folders_workspace_index" ON "folders" USING btree ("workspace_id","name","id");--> statement-breakpoint
CREATE INDEX "permissions_principal_index" ON "permissions" USING btree ("principal_id","workspace_id","document_id");--> statement-breakpoint
CREATE INDEX "event_attendees_user_index" ON "event_attendees" USING btree ("user_id","event_id");--> statement-breakpoint
CREATE INDEX "events_end_index" ON "events" USING btree ("workspace_id","end","start");--> statement-breakpoint
CREATE INDEX "events_series_index" ON "events" USING btree ("workspace_id") WHERE frequency is not null;--> statement-breakpoint
CREATE INDEX "api_keys_organisation_index" ON "api_keys" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_feed_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_kind_index" ON "notifications" USING btree ("user_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","created_at","id") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_email_index" ON "notifications" USING btree ("created_at") WHERE is_email_pending and not read;--> statement-breakpoint
CREATE INDEX "purchase_order_history_order_index" ON "purchase_order_history" USING btree ("order_id","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_organisation_index" ON "purchase_orders" USING btree ("org_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_requester_index" ON "purchase_orders" USING btree ("requester_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_approver_index" ON "purchase_orders" USING btree ("approver_id","status","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_attachment_index" ON "purchase_orders" USING btree ("attachment_doc_id") WHERE attachment_doc_id is not null;--> statement-breakpoint
CREATE INDEX "search_entries_newest_index" ON "search_entries" USING btree ("org_id","source","sort_at","target_id");--> statement-breakpoint
CREATE INDEX "search_entries_user_index" ON "search_entries" USING gin (to_search_terms(search_text),(array[scope_id])) WITH (gin_pending_list_limit=256) WHERE source = 'user';--> statement-breakpoint
CREATE INDEX "search_entries_document_name_index" ON "search_entries" USING gin (to_search_terms(search_text),(array[scope_id])) WITH (gin_pending_list_limit=256) WHERE source = 'document_name';--> statement-breakpoint
CREATE INDEX "search_entries_document_text_index" ON "search_entries" USING gin (to_search_terms(search_text),(array[scope_id])) WITH (gin_pending_list_limit=256) WHERE source = 'document_text';--> statement-breakpoint
CREATE INDEX "search_entries_message_index" ON "search_entries" USING gin (to_search_terms(search_text),(array[scope_id])) WITH (gin_pending_list_limit=256) WHERE source = 'message';--> statement-breakpoint
CREATE INDEX "search_entries_task_index" ON "search_entries" USING gin (to_search_terms(search_text),(array[scope_id])) WITH (gin_pending_list_limit=256) WHERE source = 'task';--> statement-breakpoint
CREATE INDEX "search_entries_event_index" ON "search_entries" USING gin (to_search_terms(search_text),(array[scope_id])) WITH (gin_pending_list_limit=256) WHERE source = 'event';--> statement-breakpoint
CREATE INDEX "search_entries_purchase_order_index" ON "search_entries" USING gin (to_search_terms(search_text),(array[scope_id])) WITH (gin_pending_list_limit=256) WHERE source = 'purchase_order';--> statement-breakpoint
CREATE INDEX "tasks_organisation_index" ON "tasks" USING btree ("org_id","is_done","sort_key","id");--> statement-breakpoint
CREATE INDEX "tasks_workspace_index" ON "tasks" USING btree ("workspace_id","is_done","sort_key","id");--> statement-breakpoint
CREATE INDEX "tasks_assignee_index" ON "tasks" USING btree ("assignee_id","is_done","sort_key","id");--> statement-breakpoint
CREATE INDEX "tasks_creator_index" ON "tasks" USING btree ("creator_id","is_done","sort_key","id");--> statement-breakpoint
CREATE INDEX "tasks_document_index" ON "tasks" USING btree ("document_id") WHERE document_id is not null;--> statement-breakpoint
CREATE INDEX "workspace_members_user_index" ON "workspace_members" USING btree ("user_id","workspace_id");--> statement-breakpoint
CREATE INDEX "workspaces_name_index" ON "workspaces" USING btree ("org_id","name","id");