CREATE INDEX "staff_access_office_id_staff_id_client_id_index" ON "staff_access" USING btree ("office_id","staff_id","client_id");--> statement-breakpoint
-- For functions that work past row security: the subjects whose client, if they have one, the caller may reach.
CREATE FUNCTION subjects_in_reach(client_ids uuid[], ref_ids uuid[])
RETURNS TABLE (office_id uuid, actor_id uuid, actor_role text, client_id uuid, ref_id uuid)
LANGUAGE sql STABLE AS $$
  SELECT me.office_id, me.id, me.role, e.client_id, e.ref_id
    FROM (SELECT nullif(current_setting('app.office_id', true), '')::uuid, nullif(current_setting('app.user_id', true), '')::uuid,
                 current_setting('app.role', true), nullif(current_setting('app.client_id', true), '')::uuid
          OFFSET 0) me (office_id, id, role, client_id),
         unnest(client_ids, ref_ids) AS e (client_id, ref_id)
   WHERE e.client_id IS NULL OR me.role IN ('owner', 'system') OR e.client_id = me.client_id
      OR EXISTS (SELECT FROM staff_access a WHERE a.staff_id = me.id AND a.client_id = e.client_id OFFSET 0);
$$;
--> statement-breakpoint
-- `OFFSET 0` keeps each a lookup by key. As a join, a kept plan read the office's people once for each subject.
CREATE OR REPLACE FUNCTION add_notifications(
  new_kind text, audience text, client_ids uuid[], ref_ids uuid[], new_detail jsonb, happened_at timestamptz
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO notifications (office_id, user_id, client_id, kind, ref_id, detail, created_at)
  SELECT e.office_id, recipient.id, e.client_id, new_kind, e.ref_id, new_detail, happened_at
    FROM subjects_in_reach(client_ids, ref_ids) e
   CROSS JOIN LATERAL (
     SELECT l.user_id FROM client_logins l WHERE audience = 'client' AND l.client_id = e.client_id
     UNION ALL
     SELECT a.staff_id FROM staff_access a WHERE audience = 'office' AND a.client_id = e.client_id
     UNION
     SELECT o.id FROM profiles o WHERE audience <> 'client' AND o.office_id = e.office_id AND o.role = 'owner'
     UNION
     SELECT o.id FROM profiles o WHERE audience = 'everyone' AND e.actor_role = 'owner' AND o.office_id = e.office_id
   ) recipient (id)
   WHERE EXISTS (SELECT FROM profiles p
       WHERE p.office_id = e.office_id AND p.id = recipient.id AND p.active AND p.joined OFFSET 0)
     -- The owner's own act is what puts a login up for their review.
     AND (recipient.id IS DISTINCT FROM e.actor_id OR new_kind = 'login_review')
     AND NOT EXISTS (SELECT FROM notification_settings s
       WHERE s.office_id = e.office_id AND s.user_id = recipient.id AND new_kind = ANY (s.muted) OFFSET 0);
END $$;
--> statement-breakpoint
CREATE OR REPLACE FUNCTION withdraw_notifications(kinds text[], client_ids uuid[], ref_ids uuid[]) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM notifications WHERE id = ANY (ARRAY(
    SELECT said.id FROM subjects_in_reach(client_ids, ref_ids) e CROSS JOIN LATERAL (
      SELECT n.id, n.office_id FROM notifications n
       WHERE n.client_id = e.client_id AND n.ref_id = e.ref_id AND n.kind = ANY (kinds) OFFSET 0) said
     WHERE said.office_id = e.office_id));
END $$;
