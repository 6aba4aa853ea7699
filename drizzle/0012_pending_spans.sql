CREATE TABLE "pending_spans" (
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"sort_key" text collate "C" NOT NULL,
	"type" text NOT NULL,
	"first_period" text collate "C" NOT NULL,
	"last_period" text collate "C" NOT NULL,
	"months" integer,
	"by_hand" boolean NOT NULL,
	CONSTRAINT "pending_spans_client_id_type_first_period_pk" PRIMARY KEY("client_id","type","first_period")
);
--> statement-breakpoint
ALTER TABLE "pending_spans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "returns_statuses";--> statement-breakpoint
DROP INDEX "returns_exceptions";--> statement-breakpoint
ALTER TABLE "pending_spans" ADD CONSTRAINT "pending_spans_client_id_fk" FOREIGN KEY ("office_id","client_id") REFERENCES "public"."clients"("office_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "pending_spans_by_name" ON "pending_spans" USING btree ("office_id","type","sort_key","client_id","first_period","last_period","months","by_hand");--> statement-breakpoint
CREATE INDEX "returns_filed" ON "returns" USING btree ("office_id","type","period","client_id") WHERE status = 'filed';--> statement-breakpoint
ALTER TABLE "returns" DROP COLUMN "off_cycle";--> statement-breakpoint
CREATE POLICY "allow_select" ON "pending_spans" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and (((select nullif(current_setting('app.role', true), '') in ('owner', 'system')) or client_id = (select nullif(current_setting('app.client_id', true), '')::uuid) or client_id in (select mine.client_id from staff_access mine where mine.staff_id = (select nullif(current_setting('app.user_id', true), '')::uuid)))));