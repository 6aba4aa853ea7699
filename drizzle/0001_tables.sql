CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"slot_id" uuid,
	"client_id" uuid NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"note" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"decided_by" uuid,
	CONSTRAINT "known_status" CHECK ("appointments"."status" in ('pending', 'approved', 'cancelled'))
);
--> statement-breakpoint
ALTER TABLE "appointments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"minutes" integer NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	CONSTRAINT "slots_office_id_id_unique" UNIQUE("office_id","id"),
	CONSTRAINT "known_state" CHECK ("slots"."state" in ('open', 'held', 'booked')),
	CONSTRAINT "slot_length" CHECK (minutes between 15 and 120)
);
--> statement-breakpoint
ALTER TABLE "slots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"actor_id" uuid,
	"client_id" uuid,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"subject_id" uuid,
	"detail" jsonb,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "known_action" CHECK ("audit_events"."action" in ('download', 'export', 'import', 'create', 'update', 'delete')),
	CONSTRAINT "known_subject" CHECK ("audit_events"."subject" in ('office', 'client', 'invite', 'login', 'staff', 'request', 'standing_request', 'reminder', 'document', 'return', 'obligation', 'extension', 'slot', 'appointment', 'task', 'invoice', 'deletion_request'))
);
--> statement-breakpoint
ALTER TABLE "audit_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text
);
--> statement-breakpoint
ALTER TABLE "credentials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	"client_id" uuid,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT true NOT NULL,
	"image" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "verifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"body" text NOT NULL,
	"payload" jsonb,
	"question_id" uuid,
	"drafts" jsonb,
	"client_ids" uuid[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "known_role" CHECK ("chat_messages"."role" in ('user', 'assistant'))
);
--> statement-breakpoint
ALTER TABLE "chat_messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "client_notes" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid PRIMARY KEY NOT NULL,
	"notes" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "client_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "client_officers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"full_name" text NOT NULL,
	"role" text NOT NULL,
	"share_pct" numeric(7, 4),
	CONSTRAINT "known_role" CHECK ("client_officers"."role" in ('partner', 'manager')),
	CONSTRAINT "share_in_range" CHECK (share_pct between 0 and 100)
);
--> statement-breakpoint
ALTER TABLE "client_officers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"tax_office" text,
	"tax_no" text,
	"national_id" text,
	"nace_code" text,
	"book_type" text NOT NULL,
	"phone" text,
	"email" text,
	"archived" boolean DEFAULT false NOT NULL,
	"archived_at" timestamp(3) with time zone,
	"track_from" text NOT NULL,
	"sort_key" text collate "C" NOT NULL,
	"search_text" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "clients_office_id_id_unique" UNIQUE("office_id","id"),
	CONSTRAINT "clients_tax_no_unique" UNIQUE("office_id","tax_no"),
	CONSTRAINT "clients_national_id_unique" UNIQUE("office_id","national_id"),
	CONSTRAINT "known_kind" CHECK ("clients"."kind" in ('person', 'company')),
	CONSTRAINT "known_book_type" CHECK ("clients"."book_type" in ('balance_sheet', 'business_account', 'simplified', 'none')),
	CONSTRAINT "has_a_number" CHECK (tax_no is not null or national_id is not null)
);
--> statement-breakpoint
ALTER TABLE "clients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"closes_office" boolean NOT NULL,
	"status" text DEFAULT 'received' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"due_date" date NOT NULL,
	"done_at" timestamp(3) with time zone,
	CONSTRAINT "deletion_requests_office_id_user_id_unique" UNIQUE("office_id","user_id"),
	CONSTRAINT "known_role" CHECK ("deletion_requests"."role" in ('owner', 'staff', 'client')),
	CONSTRAINT "known_status" CHECK ("deletion_requests"."status" in ('received', 'done'))
);
--> statement-breakpoint
ALTER TABLE "deletion_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "erasure_log" (
	"id" uuid PRIMARY KEY NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"role" text NOT NULL,
	"closed_office" boolean NOT NULL,
	"logins" integer NOT NULL,
	"documents" integer NOT NULL,
	"requested_at" timestamp(3) with time zone NOT NULL,
	"erased_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "erasure_log" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_exports" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"folder" text NOT NULL,
	CONSTRAINT "document_exports_document_id_user_id_client_id_pk" PRIMARY KEY("document_id","user_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "document_exports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_words" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"document_id" uuid NOT NULL,
	"word" text collate "C" NOT NULL,
	CONSTRAINT "document_words_document_id_word_pk" PRIMARY KEY("document_id","word")
);
--> statement-breakpoint
ALTER TABLE "document_words" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"request_id" uuid,
	"category" text NOT NULL,
	"period" text,
	"file_key" text NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"origin" text DEFAULT 'client' NOT NULL,
	"uploaded_by" uuid,
	"uploaded_at" timestamp(3) with time zone NOT NULL,
	"seen_by_office" boolean DEFAULT false NOT NULL,
	"review" text DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"preview" text DEFAULT 'pending' NOT NULL,
	"page_count" integer,
	"late" boolean DEFAULT false NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "documents_office_id_id_unique" UNIQUE("office_id","id"),
	CONSTRAINT "known_category" CHECK ("documents"."category" in ('receipt', 'invoice', 'bank_slip', 'certificate', 'other')),
	CONSTRAINT "known_mime" CHECK ("documents"."mime" in ('image/jpeg', 'image/png', 'application/pdf')),
	CONSTRAINT "known_origin" CHECK ("documents"."origin" in ('client', 'office', 'return')),
	CONSTRAINT "known_review" CHECK ("documents"."review" in ('pending', 'accepted', 'rejected')),
	CONSTRAINT "known_preview" CHECK ("documents"."preview" in ('pending', 'ready', 'locked', 'damaged'))
);
--> statement-breakpoint
ALTER TABLE "documents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "storage_use" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"slot" smallint NOT NULL,
	"bytes" bigint NOT NULL,
	CONSTRAINT "storage_use_office_id_slot_pk" PRIMARY KEY("office_id","slot")
);
--> statement-breakpoint
ALTER TABLE "storage_use" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "download_tickets" (
	"ticket_hash" text PRIMARY KEY NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_call" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "download_tickets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid,
	"staff_id" uuid,
	"email" text,
	"code_hash" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invites_code_hash_unique" UNIQUE("code_hash"),
	CONSTRAINT "one_guest" CHECK (num_nonnulls(client_id, staff_id) = 1)
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "reset_codes_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL,
	"counterparty" text NOT NULL,
	"net" numeric(14, 2) NOT NULL,
	"vat_rate" integer NOT NULL,
	"vat" numeric(14, 2) NOT NULL,
	"total" numeric(14, 2) NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "known_source" CHECK ("invoices"."source" in ('assistant', 'manual')),
	CONSTRAINT "known_vat_rate" CHECK (vat_rate in (0, 1, 10, 20))
);
--> statement-breakpoint
ALTER TABLE "invoices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mail_outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"sealed_mail" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "mail_outbox" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"muted" text[] NOT NULL,
	"mail" boolean NOT NULL,
	CONSTRAINT "notification_settings_office_id_user_id_pk" PRIMARY KEY("office_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "notification_settings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid,
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"detail" jsonb,
	"read" boolean DEFAULT false NOT NULL,
	"mailed_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"day" date GENERATED ALWAYS AS ((created_at at time zone 'Europe/Istanbul')::date) STORED NOT NULL,
	CONSTRAINT "known_kind" CHECK ("notifications"."kind" in ('upload', 'document_request', 'request_reopened', 'request_answer', 'rejection', 'reminder', 'return_filed', 'appointment_request', 'appointment_decision', 'appointment_withdrawal', 'client_joined', 'login_review', 'deletion_request', 'office_closing'))
);
--> statement-breakpoint
ALTER TABLE "notifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "offices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "offices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "client_logins" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"invited_by" uuid,
	"joined_at" timestamp(3) with time zone NOT NULL,
	"last_used_at" timestamp(3) with time zone,
	"needs_review" boolean DEFAULT false NOT NULL,
	CONSTRAINT "client_logins_user_id_client_id_pk" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "client_logins" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"email" text,
	"language" text DEFAULT 'tr' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"joined" boolean DEFAULT true NOT NULL,
	"push_tokens" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "profiles_office_id_id_unique" UNIQUE("office_id","id"),
	CONSTRAINT "known_role" CHECK ("profiles"."role" in ('owner', 'staff', 'client')),
	CONSTRAINT "known_language" CHECK ("profiles"."language" in ('tr', 'en'))
);
--> statement-breakpoint
ALTER TABLE "profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "staff_access" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "staff_access_staff_id_client_id_pk" PRIMARY KEY("staff_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "staff_access" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "last_reminders" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"reminded_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "last_reminders_office_id_client_id_pk" PRIMARY KEY("office_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "last_reminders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reminder_schedules" (
	"office_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"automatic" boolean NOT NULL,
	"days_before" integer[] NOT NULL,
	"repeat_days" integer
);
--> statement-breakpoint
ALTER TABLE "reminder_schedules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "document_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"batch_id" uuid,
	"category" text NOT NULL,
	"period" text,
	"note" text DEFAULT '' NOT NULL,
	"due_date" date,
	"stage" text DEFAULT 'waiting' NOT NULL,
	"status" text GENERATED ALWAYS AS (case stage when 'waiting' then 'open' when 'cancelled' then 'cancelled' else 'fulfilled' end) STORED NOT NULL,
	"outcome" text,
	"reopened" boolean DEFAULT false NOT NULL,
	"reason" text,
	"created_by" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "document_requests_office_id_id_unique" UNIQUE("office_id","id"),
	CONSTRAINT "known_category" CHECK ("document_requests"."category" in ('receipt', 'invoice', 'bank_slip', 'certificate', 'other')),
	CONSTRAINT "known_stage" CHECK ("document_requests"."stage" in ('waiting', 'some_sent', 'all_sent', 'accepted', 'cancelled')),
	CONSTRAINT "known_outcome" CHECK ("document_requests"."outcome" in ('all_sent', 'nothing', 'on_paper', 'closed'))
);
--> statement-breakpoint
ALTER TABLE "document_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "request_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"categories" text[] NOT NULL,
	"period" text,
	"note" text DEFAULT '' NOT NULL,
	"standing_id" uuid,
	"created_by" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "request_batches_office_id_id_unique" UNIQUE("office_id","id"),
	CONSTRAINT "sent_once_a_period" UNIQUE("standing_id","period")
);
--> statement-breakpoint
ALTER TABLE "request_batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "standing_clients" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"standing_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "standing_clients_standing_id_client_id_pk" PRIMARY KEY("standing_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "standing_clients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "standing_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"categories" text[] NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"send_day" integer NOT NULL,
	"due_day" integer NOT NULL,
	"all_clients" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"next_send_on" date NOT NULL,
	"created_by" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "standing_requests_office_id_id_unique" UNIQUE("office_id","id"),
	CONSTRAINT "real_days" CHECK (send_day between 1 and 31 and due_day between 1 and 31)
);
--> statement-breakpoint
ALTER TABLE "standing_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "dropped_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"file_key" text,
	"sha256" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"reading" jsonb NOT NULL,
	"choice" jsonb,
	"dropped_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "dropped_files_user_id_sha256_unique" UNIQUE("user_id","sha256")
);
--> statement-breakpoint
ALTER TABLE "dropped_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "return_changes" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"return_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"change_id" uuid NOT NULL,
	"change_size" integer NOT NULL,
	"cause" text NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	"attached" uuid[] NOT NULL,
	"detached" uuid[] NOT NULL,
	"changed_by" uuid,
	"changed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "return_changes_return_id_version_pk" PRIMARY KEY("return_id","version"),
	CONSTRAINT "known_cause" CHECK ("return_changes"."cause" in ('mark', 'import', 'file', 'undo'))
);
--> statement-breakpoint
ALTER TABLE "return_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "return_extension_clients" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"extension_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "return_extension_clients_extension_id_client_id_pk" PRIMARY KEY("extension_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "return_extension_clients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "return_extensions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"type" text NOT NULL,
	"period" text collate "C" NOT NULL,
	"due_date" date NOT NULL,
	"note" text NOT NULL,
	"for_all" boolean NOT NULL,
	CONSTRAINT "return_extensions_office_id_id_unique" UNIQUE("office_id","id"),
	CONSTRAINT "known_type" CHECK ("return_extensions"."type" in ('vat', 'withholding', 'provisional', 'income', 'corporate'))
);
--> statement-breakpoint
ALTER TABLE "return_extensions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "return_files" (
	"document_id" uuid PRIMARY KEY NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"return_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"corrected" boolean DEFAULT false NOT NULL,
	"filed_at" date,
	CONSTRAINT "known_kind" CHECK ("return_files"."kind" in ('return', 'slip'))
);
--> statement-breakpoint
ALTER TABLE "return_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "return_obligations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"type" text NOT NULL,
	"frequency" text NOT NULL,
	"starts" text collate "C",
	"ends" text collate "C",
	CONSTRAINT "known_type" CHECK ("return_obligations"."type" in ('vat', 'withholding', 'provisional', 'income', 'corporate')),
	CONSTRAINT "known_frequency" CHECK ("return_obligations"."frequency" in ('monthly', 'quarterly', 'yearly'))
);
--> statement-breakpoint
ALTER TABLE "return_obligations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "returns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"type" text NOT NULL,
	"period" text collate "C" NOT NULL,
	"status" text,
	"filed_at" date,
	"amount" numeric(14, 2),
	"pay_by" date,
	"off_cycle" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_by" uuid,
	CONSTRAINT "returns_id_office_id_unique" UNIQUE("id","office_id"),
	CONSTRAINT "returns_client_id_type_period_unique" UNIQUE("client_id","type","period"),
	CONSTRAINT "known_type" CHECK ("returns"."type" in ('vat', 'withholding', 'provisional', 'income', 'corporate')),
	CONSTRAINT "known_status" CHECK ("returns"."status" in ('pending', 'filed', 'n_a')),
	CONSTRAINT "dated_only_when_filed" CHECK (case when status = 'filed' then filed_at is not null else num_nonnulls(filed_at, amount, pay_by) = 0 end)
);
--> statement-breakpoint
ALTER TABLE "returns" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stored_replies" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"sealed_reply" text NOT NULL,
	"client_ids" uuid[] NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "stored_replies_user_id_fingerprint_pk" PRIMARY KEY("user_id","fingerprint")
);
--> statement-breakpoint
ALTER TABLE "stored_replies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "recurring_tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid,
	"title" text NOT NULL,
	"rule" text NOT NULL,
	"day" integer NOT NULL,
	"month" integer,
	"assignee" uuid,
	"next_due" date NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "recurring_tasks_office_id_id_unique" UNIQUE("office_id","id"),
	CONSTRAINT "known_rule" CHECK ("recurring_tasks"."rule" in ('monthly', 'quarterly', 'yearly')),
	CONSTRAINT "real_date" CHECK (day between 1 and 31 and month between 1 and 12)
);
--> statement-breakpoint
ALTER TABLE "recurring_tasks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "task_occurrences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"due" date NOT NULL,
	"done_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "task_occurrences_task_id_due_unique" UNIQUE("task_id","due")
);
--> statement-breakpoint
ALTER TABLE "task_occurrences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_slot_id_fk" FOREIGN KEY ("office_id","slot_id") REFERENCES "public"."slots"("office_id","id") ON DELETE set null ("slot_id") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_decided_by_fk" FOREIGN KEY ("office_id","decided_by") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("decided_by") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_id_fk" FOREIGN KEY ("office_id","actor_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("actor_id") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_id_profiles_id_fk" FOREIGN KEY ("id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_notes" ADD CONSTRAINT "client_notes_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_officers" ADD CONSTRAINT "client_officers_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("user_id") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_exports" ADD CONSTRAINT "document_exports_document_id_fk" FOREIGN KEY ("office_id","document_id") REFERENCES "public"."documents"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_exports" ADD CONSTRAINT "document_exports_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_words" ADD CONSTRAINT "document_words_document_id_fk" FOREIGN KEY ("office_id","document_id") REFERENCES "public"."documents"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_request_id_fk" FOREIGN KEY ("office_id","request_id") REFERENCES "public"."document_requests"("office_id","id") ON DELETE set null ("request_id") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploaded_by_fk" FOREIGN KEY ("office_id","uploaded_by") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("uploaded_by") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_use" ADD CONSTRAINT "storage_use_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "download_tickets" ADD CONSTRAINT "download_tickets_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_staff_id_fk" FOREIGN KEY ("office_id","staff_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_fk" FOREIGN KEY ("office_id","invited_by") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_outbox" ADD CONSTRAINT "mail_outbox_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_logins" ADD CONSTRAINT "client_logins_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_logins" ADD CONSTRAINT "client_logins_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_logins" ADD CONSTRAINT "client_logins_invited_by_fk" FOREIGN KEY ("office_id","invited_by") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("invited_by") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_access" ADD CONSTRAINT "staff_access_staff_id_fk" FOREIGN KEY ("office_id","staff_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_access" ADD CONSTRAINT "staff_access_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "last_reminders" ADD CONSTRAINT "last_reminders_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_schedules" ADD CONSTRAINT "reminder_schedules_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_requests" ADD CONSTRAINT "document_requests_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_requests" ADD CONSTRAINT "document_requests_batch_id_fk" FOREIGN KEY ("office_id","batch_id") REFERENCES "public"."request_batches"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_requests" ADD CONSTRAINT "document_requests_created_by_fk" FOREIGN KEY ("office_id","created_by") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("created_by") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_batches" ADD CONSTRAINT "request_batches_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_batches" ADD CONSTRAINT "request_batches_standing_id_fk" FOREIGN KEY ("office_id","standing_id") REFERENCES "public"."standing_requests"("office_id","id") ON DELETE set null ("standing_id") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_batches" ADD CONSTRAINT "request_batches_created_by_fk" FOREIGN KEY ("office_id","created_by") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("created_by") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_clients" ADD CONSTRAINT "standing_clients_standing_id_fk" FOREIGN KEY ("office_id","standing_id") REFERENCES "public"."standing_requests"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_clients" ADD CONSTRAINT "standing_clients_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_requests" ADD CONSTRAINT "standing_requests_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standing_requests" ADD CONSTRAINT "standing_requests_created_by_fk" FOREIGN KEY ("office_id","created_by") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("created_by") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dropped_files" ADD CONSTRAINT "dropped_files_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_changes" ADD CONSTRAINT "return_changes_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_changes" ADD CONSTRAINT "return_changes_return_id_fk" FOREIGN KEY ("office_id","return_id") REFERENCES "public"."returns"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_changes" ADD CONSTRAINT "return_changes_changed_by_fk" FOREIGN KEY ("office_id","changed_by") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("changed_by") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_extension_clients" ADD CONSTRAINT "return_extension_clients_extension_id_fk" FOREIGN KEY ("office_id","extension_id") REFERENCES "public"."return_extensions"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_extension_clients" ADD CONSTRAINT "return_extension_clients_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_extensions" ADD CONSTRAINT "return_extensions_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_files" ADD CONSTRAINT "return_files_document_id_fk" FOREIGN KEY ("office_id","document_id") REFERENCES "public"."documents"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_files" ADD CONSTRAINT "return_files_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_files" ADD CONSTRAINT "return_files_return_id_fk" FOREIGN KEY ("office_id","return_id") REFERENCES "public"."returns"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_obligations" ADD CONSTRAINT "return_obligations_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returns" ADD CONSTRAINT "returns_updated_by_fk" FOREIGN KEY ("office_id","updated_by") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("updated_by") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_replies" ADD CONSTRAINT "stored_replies_user_id_fk" FOREIGN KEY ("office_id","user_id") REFERENCES "public"."profiles"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_tasks" ADD CONSTRAINT "recurring_tasks_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_tasks" ADD CONSTRAINT "recurring_tasks_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_tasks" ADD CONSTRAINT "recurring_tasks_assignee_fk" FOREIGN KEY ("office_id","assignee") REFERENCES "public"."profiles"("office_id","id") ON DELETE set null ("assignee") ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_occurrences" ADD CONSTRAINT "task_occurrences_task_id_fk" FOREIGN KEY ("office_id","task_id") REFERENCES "public"."recurring_tasks"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_appointment_a_slot" ON "appointments" USING btree ("slot_id") WHERE status <> 'cancelled';--> statement-breakpoint
CREATE INDEX "appointments_office_id_starts_at_id_index" ON "appointments" USING btree ("office_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "appointments_client_id_starts_at_id_index" ON "appointments" USING btree ("client_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "appointments_decided_by_index" ON "appointments" USING btree ("decided_by");--> statement-breakpoint
CREATE INDEX "appointments_slot_id_index" ON "appointments" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "slots_office_id_starts_at_index" ON "slots" USING btree ("office_id","starts_at");--> statement-breakpoint
CREATE INDEX "audit_events_office_id_at_id_index" ON "audit_events" USING btree ("office_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_events_client_id_at_id_index" ON "audit_events" USING btree ("client_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_events_actor_id_at_id_index" ON "audit_events" USING btree ("actor_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_events_subject_id_index" ON "audit_events" USING btree ("subject_id") WHERE subject in ('staff', 'login');--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_position_index" ON "chat_messages" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "client_officers_client_id_index" ON "client_officers" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "clients_office_id_archived_sort_key_id_index" ON "clients" USING btree ("office_id","archived","sort_key","id");--> statement-breakpoint
CREATE INDEX "deletion_requests_office_id_created_at_id_index" ON "deletion_requests" USING btree ("office_id","created_at","id");--> statement-breakpoint
CREATE INDEX "document_exports_user_id_index" ON "document_exports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "document_words_by_word" ON "document_words" USING btree ("office_id","word","client_id","document_id");--> statement-breakpoint
CREATE INDEX "documents_office_id_uploaded_at_id_index" ON "documents" USING btree ("office_id","uploaded_at","id");--> statement-breakpoint
CREATE INDEX "documents_office_id_period_uploaded_at_id_index" ON "documents" USING btree ("office_id","period","uploaded_at","id");--> statement-breakpoint
CREATE INDEX "documents_client_id_uploaded_at_id_index" ON "documents" USING btree ("client_id","uploaded_at","id");--> statement-breakpoint
CREATE INDEX "documents_client_id_period_category_index" ON "documents" USING btree ("client_id","period","category");--> statement-breakpoint
CREATE INDEX "documents_client_id_sha256_index" ON "documents" USING btree ("client_id","sha256");--> statement-breakpoint
CREATE INDEX "documents_request_id_index" ON "documents" USING btree ("request_id") WHERE request_id is not null;--> statement-breakpoint
CREATE INDEX "documents_waiting" ON "documents" USING btree ("client_id","uploaded_at","id") WHERE review = 'pending' and deleted_at is null;--> statement-breakpoint
CREATE INDEX "documents_not_accepted" ON "documents" USING btree ("office_id","review","uploaded_at","id") WHERE review <> 'accepted';--> statement-breakpoint
CREATE INDEX "documents_of_returns" ON "documents" USING btree ("office_id","uploaded_at","id") WHERE origin = 'return';--> statement-breakpoint
CREATE INDEX "documents_of_returns_by_hash" ON "documents" USING btree ("office_id","sha256") WHERE origin = 'return';--> statement-breakpoint
CREATE INDEX "documents_unseen" ON "documents" USING btree ("office_id","client_id") WHERE not seen_by_office and deleted_at is null;--> statement-breakpoint
CREATE INDEX "documents_in_trash" ON "documents" USING btree ("office_id","deleted_at","id") WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX "documents_uploaded_by_index" ON "documents" USING btree ("uploaded_by");--> statement-breakpoint
CREATE INDEX "download_tickets_user_id_index" ON "download_tickets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invites_client_id_index" ON "invites" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "invites_staff_id_index" ON "invites" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "invites_office_id_invited_by_index" ON "invites" USING btree ("office_id","invited_by");--> statement-breakpoint
CREATE INDEX "invoices_office_id_date_id_index" ON "invoices" USING btree ("office_id","date","id");--> statement-breakpoint
CREATE INDEX "invoices_client_id_date_id_index" ON "invoices" USING btree ("client_id","date","id");--> statement-breakpoint
CREATE INDEX "mail_outbox_office_id_expires_at_index" ON "mail_outbox" USING btree ("office_id","expires_at");--> statement-breakpoint
CREATE INDEX "notifications_user_id_day_created_at_id_index" ON "notifications" USING btree ("user_id","day","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("office_id","user_id","day") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_client_id_ref_id_index" ON "notifications" USING btree ("client_id","ref_id");--> statement-breakpoint
CREATE INDEX "client_logins_client_id_index" ON "client_logins" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "client_logins_office_id_invited_by_index" ON "client_logins" USING btree ("office_id","invited_by");--> statement-breakpoint
CREATE INDEX "profiles_office_id_role_index" ON "profiles" USING btree ("office_id","role");--> statement-breakpoint
CREATE UNIQUE INDEX "one_owner" ON "profiles" USING btree ("office_id") WHERE role = 'owner';--> statement-breakpoint
CREATE UNIQUE INDEX "one_colleague_per_address" ON "profiles" USING btree ("office_id","email") WHERE role <> 'client';--> statement-breakpoint
CREATE INDEX "staff_access_client_id_index" ON "staff_access" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "document_requests_client_id_period_index" ON "document_requests" USING btree ("client_id","period");--> statement-breakpoint
CREATE INDEX "document_requests_batch_id_created_at_id_index" ON "document_requests" USING btree ("batch_id","created_at","id");--> statement-breakpoint
CREATE INDEX "document_requests_office_id_period_created_at_id_index" ON "document_requests" USING btree ("office_id","period","created_at","id");--> statement-breakpoint
CREATE INDEX "document_requests_office_id_created_at_id_index" ON "document_requests" USING btree ("office_id","created_at","id");--> statement-breakpoint
CREATE INDEX "document_requests_by_stage" ON "document_requests" USING btree ("office_id","stage","created_at","id");--> statement-breakpoint
CREATE INDEX "document_requests_created_by_index" ON "document_requests" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "request_batches_office_id_created_at_id_index" ON "request_batches" USING btree ("office_id","created_at","id");--> statement-breakpoint
CREATE INDEX "request_batches_created_by_index" ON "request_batches" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "standing_clients_client_id_index" ON "standing_clients" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "standing_requests_created_by_index" ON "standing_requests" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "return_changes_change_id_index" ON "return_changes" USING btree ("change_id");--> statement-breakpoint
CREATE INDEX "return_changes_changed_by_index" ON "return_changes" USING btree ("changed_by");--> statement-breakpoint
CREATE INDEX "return_changes_client_id_index" ON "return_changes" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "return_extension_clients_client_id_index" ON "return_extension_clients" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "return_files_return_id_index" ON "return_files" USING btree ("return_id");--> statement-breakpoint
CREATE INDEX "return_files_client_id_index" ON "return_files" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "return_obligations_client_id_type_index" ON "return_obligations" USING btree ("client_id","type");--> statement-breakpoint
CREATE INDEX "returns_statuses" ON "returns" USING btree ("client_id","type","period","status","office_id");--> statement-breakpoint
CREATE INDEX "returns_exceptions" ON "returns" USING btree ("office_id") WHERE status = 'pending' or off_cycle;--> statement-breakpoint
CREATE INDEX "returns_updated_by_index" ON "returns" USING btree ("updated_by");--> statement-breakpoint
CREATE INDEX "stored_replies_office_id_created_at_index" ON "stored_replies" USING btree ("office_id","created_at");--> statement-breakpoint
CREATE INDEX "recurring_tasks_office_id_active_next_due_id_index" ON "recurring_tasks" USING btree ("office_id","active","next_due","id");--> statement-breakpoint
CREATE INDEX "recurring_tasks_assignee_index" ON "recurring_tasks" USING btree ("assignee");--> statement-breakpoint
CREATE INDEX "recurring_tasks_client_id_index" ON "recurring_tasks" USING btree ("client_id");--> statement-breakpoint
CREATE POLICY "allow_select" ON "appointments" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "appointments" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) and status = 'pending'));--> statement-breakpoint
CREATE POLICY "allow_update" ON "appointments" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "slots" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (true));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "slots" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff'))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "slots" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "audit_events" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "audit_events" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (actor_id is not distinct from (select nullif(current_setting('app.user_id', true), '')::uuid) and (client_id is null or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "chat_messages" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) and not exists (select from unnest(client_ids) about (id) where ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or about.id = (select nullif(current_setting('app.client_id', true), '')::uuid) or about.id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))) is not true)));--> statement-breakpoint
CREATE POLICY "allow_all" ON "client_notes" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "client_officers" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "client_officers" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "client_officers" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "client_officers" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "clients" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or id = (select nullif(current_setting('app.client_id', true), '')::uuid) or id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "clients" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff'))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "clients" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or id = (select nullif(current_setting('app.client_id', true), '')::uuid) or id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "deletion_requests" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or (select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "deletion_requests" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) and closes_office = (select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "deletion_requests" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('system'))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "deletion_requests" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid)));--> statement-breakpoint
CREATE POLICY "allow_select" ON "erasure_log" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "erasure_log" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('system'))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "document_exports" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "document_words" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "document_words" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "document_words" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))) and (select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "documents" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) or deleted_at is null)));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "documents" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) or origin = 'client' and review = 'pending' and not seen_by_office)));--> statement-breakpoint
CREATE POLICY "allow_update" ON "documents" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))) and (select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff'))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "documents" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or origin = 'client' and review = 'pending' and not seen_by_office)));--> statement-breakpoint
CREATE POLICY "allow_select" ON "storage_use" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "download_tickets" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or (select nullif(current_setting('app.role', true), '') in ('system'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "invites" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "invites" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))) and invited_by = (select nullif(current_setting('app.user_id', true), '')::uuid)));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "invites" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "reset_codes" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "invoices" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "mail_outbox" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (true));--> statement-breakpoint
CREATE POLICY "allow_all" ON "mail_outbox" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('system'))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "notification_settings" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or (select nullif(current_setting('app.role', true), '') in ('system')))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "notifications" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or (select nullif(current_setting('app.role', true), '') in ('system'))) and (client_id is null or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "notifications" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or (select nullif(current_setting('app.role', true), '') in ('system'))) and (client_id is null or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "notifications" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or (select nullif(current_setting('app.role', true), '') in ('system'))) and (client_id is null or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "offices" AS PERMISSIVE FOR SELECT TO "portal_app" USING (id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (true));--> statement-breakpoint
CREATE POLICY "allow_update" ON "offices" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "offices" AS PERMISSIVE FOR DELETE TO "portal_app" USING (id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('system'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "client_logins" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "client_logins" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "client_logins" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "profiles" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or id = (select nullif(current_setting('app.user_id', true), '')::uuid) or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and (role <> 'client' or id in (select user_id from client_logins)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "profiles" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) and role = 'staff'));--> statement-breakpoint
CREATE POLICY "allow_update" ON "profiles" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or (id = (select nullif(current_setting('app.user_id', true), '')::uuid) and role = (select nullif(current_setting('app.role', true), '')))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "profiles" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('system'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "staff_access" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "staff_access" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "staff_access" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "staff_access" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "last_reminders" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "last_reminders" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "last_reminders" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "last_reminders" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "reminder_schedules" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff'))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "reminder_schedules" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "reminder_schedules" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "reminder_schedules" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "document_requests" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "document_requests" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "document_requests" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "request_batches" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and created_by = (select nullif(current_setting('app.user_id', true), '')::uuid)) or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and exists (select from document_requests r where r.batch_id = request_batches.id))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "request_batches" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and created_by = (select nullif(current_setting('app.user_id', true), '')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "standing_clients" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))) and standing_id in (select id from standing_requests)));--> statement-breakpoint
CREATE POLICY "allow_all" ON "standing_requests" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and created_by = (select nullif(current_setting('app.user_id', true), '')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "dropped_files" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('system')) or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and user_id = (select nullif(current_setting('app.user_id', true), '')::uuid))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "return_changes" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "return_changes" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "return_extension_clients" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "return_extension_clients" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "return_extension_clients" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "return_extension_clients" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "return_extensions" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or for_all or exists (select from return_extension_clients chosen where chosen.extension_id = return_extensions.id)));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "return_extensions" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "return_extensions" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "return_extensions" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "return_files" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "return_files" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "return_files" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "return_files" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "return_obligations" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "return_obligations" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "return_obligations" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "return_obligations" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "returns" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "returns" AS PERMISSIVE FOR INSERT TO "portal_app" WITH CHECK (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "returns" AS PERMISSIVE FOR UPDATE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "returns" AS PERMISSIVE FOR DELETE TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "stored_replies" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (user_id = (select nullif(current_setting('app.user_id', true), '')::uuid) or (select nullif(current_setting('app.role', true), '') in ('system'))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "recurring_tasks" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system', 'staff')) and (client_id is null or ((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid))))));--> statement-breakpoint
CREATE POLICY "allow_all" ON "task_occurrences" AS PERMISSIVE FOR ALL TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (exists (select from recurring_tasks t where t.id = task_id)));