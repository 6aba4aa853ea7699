CREATE TABLE "batch_tallies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"office_id" uuid DEFAULT nullif(current_setting('app.office_id', true), '')::uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"due_date" date,
	"requests" integer NOT NULL,
	"clients" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "batch_tallies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "document_requests_client_id_period_index";--> statement-breakpoint
DROP INDEX "notifications_unread";--> statement-breakpoint
ALTER TABLE "batch_tallies" ADD CONSTRAINT "batch_tallies_office_id_offices_id_fk" FOREIGN KEY ("office_id") REFERENCES "public"."offices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "batch_tallies_office_id_batch_id_index" ON "batch_tallies" USING btree ("office_id","batch_id");--> statement-breakpoint
CREATE INDEX "audit_events_office_id_action_at_id_index" ON "audit_events" USING btree ("office_id","action","at","id");--> statement-breakpoint
CREATE INDEX "documents_office_id_category_uploaded_at_id_index" ON "documents" USING btree ("office_id","category","uploaded_at","id");--> statement-breakpoint
CREATE INDEX "notifications_by_group" ON "notifications" USING btree ("client_id","day","kind","read","created_at","id");--> statement-breakpoint
CREATE INDEX "document_requests_of_clients" ON "document_requests" USING btree ("client_id","period","batch_id","category","stage","due_date","office_id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("office_id","user_id","day","created_at","id") WHERE not read;--> statement-breakpoint
CREATE POLICY "allow_select" ON "batch_tallies" AS PERMISSIVE FOR SELECT TO "portal_app" USING (office_id = (select nullif(current_setting('app.office_id', true), '')::uuid) and ((select nullif(current_setting('app.role', true), '') in ('owner', 'system'))));--> statement-breakpoint
-- Only tallies that nobody holds are merged, so two writers never wait for each other here.
-- A client's requests enter a batch in one statement and leave it in one, so each counts the client once.
-- An office that is being erased counts nothing.
CREATE FUNCTION tally_requests() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  sign int := TG_ARGV[0];
BEGIN
  WITH changes AS (
    SELECT office_id, batch_id, stage, due_date, sign * count(*) AS requests,
           sign * count(*) FILTER (WHERE place = 1 AND TG_OP <> 'UPDATE') AS clients
      FROM (SELECT office_id, batch_id, stage, due_date, row_number() OVER (PARTITION BY batch_id, client_id) AS place
              FROM changed WHERE batch_id IS NOT NULL) r
     GROUP BY office_id, batch_id, stage, due_date
    HAVING (SELECT true FROM offices o WHERE o.id = r.office_id)
  ), merged AS (
    DELETE FROM batch_tallies WHERE id = ANY (ARRAY(
      SELECT free.id FROM changes c CROSS JOIN LATERAL (
        SELECT t.id FROM batch_tallies t
         WHERE t.office_id = c.office_id AND t.batch_id = c.batch_id AND t.stage = c.stage
           AND t.due_date IS NOT DISTINCT FROM c.due_date
           FOR UPDATE SKIP LOCKED) free))
    RETURNING office_id, batch_id, stage, due_date, requests, clients
  )
  INSERT INTO batch_tallies (office_id, batch_id, stage, due_date, requests, clients)
  SELECT office_id, batch_id, stage, due_date, sum(requests), sum(clients)
    FROM (TABLE changes UNION ALL TABLE merged) parts
   GROUP BY office_id, batch_id, stage, due_date
  HAVING sum(requests) <> 0 OR sum(clients) <> 0;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER tally_added AFTER INSERT ON document_requests
REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION tally_requests('1');
--> statement-breakpoint
CREATE TRIGGER tally_as_they_are AFTER UPDATE ON document_requests
REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION tally_requests('1');
--> statement-breakpoint
CREATE TRIGGER tally_as_they_were AFTER UPDATE ON document_requests
REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION tally_requests('-1');
--> statement-breakpoint
CREATE TRIGGER tally_removed AFTER DELETE ON document_requests
REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION tally_requests('-1');
--> statement-breakpoint
INSERT INTO batch_tallies (office_id, batch_id, stage, due_date, requests, clients)
SELECT office_id, batch_id, stage, due_date, count(*), count(*) FILTER (WHERE place = 1)
  FROM (SELECT *, row_number() OVER (PARTITION BY batch_id, client_id) AS place
          FROM document_requests WHERE batch_id IS NOT NULL) r
 GROUP BY office_id, batch_id, stage, due_date;
