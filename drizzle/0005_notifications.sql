-- A client may not read who works for them, so the recipients are found here.
CREATE FUNCTION add_notifications(
  new_kind text, audience text, client_ids uuid[], ref_ids uuid[], new_detail jsonb, happened_at timestamptz
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  office uuid := nullif(current_setting('app.office_id', true), '');
  actor uuid := nullif(current_setting('app.user_id', true), '');
  actor_role text := current_setting('app.role', true);
  own_client uuid := nullif(current_setting('app.client_id', true), '');
BEGIN
  INSERT INTO notifications (office_id, user_id, client_id, kind, ref_id, detail, created_at)
  SELECT office, p.id, e.client_id, new_kind, e.ref_id, new_detail, happened_at
    FROM unnest(client_ids, ref_ids) AS e (client_id, ref_id)
   CROSS JOIN LATERAL (
     SELECT l.user_id FROM client_logins l WHERE audience = 'client' AND l.client_id = e.client_id
     UNION ALL
     SELECT a.staff_id FROM staff_access a WHERE audience = 'office' AND a.client_id = e.client_id
     UNION
     SELECT o.id FROM profiles o WHERE audience <> 'client' AND o.office_id = office AND o.role = 'owner'
     UNION
     SELECT o.id FROM profiles o WHERE audience = 'everyone' AND actor_role = 'owner' AND o.office_id = office
   ) recipient (id)
    JOIN profiles p ON p.id = recipient.id
   WHERE p.office_id = office AND p.active AND p.joined
     -- The owner's own act is what puts a login up for their review.
     AND (p.id IS DISTINCT FROM actor OR new_kind = 'login_review')
     AND NOT EXISTS (SELECT FROM notification_settings s
       WHERE s.office_id = office AND s.user_id = p.id AND new_kind = ANY (s.muted))
     AND (e.client_id IS NULL OR actor_role IN ('owner', 'system') OR e.client_id = own_client
       OR e.client_id IN (SELECT a.client_id FROM staff_access a WHERE a.staff_id = actor));
END $$;
--> statement-breakpoint
-- The rows belong to their recipients, so whoever undoes the act cannot see them.
CREATE FUNCTION withdraw_notifications(kinds text[], client_ids uuid[], ref_ids uuid[]) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  office uuid := nullif(current_setting('app.office_id', true), '');
  actor uuid := nullif(current_setting('app.user_id', true), '');
  actor_role text := current_setting('app.role', true);
  own_client uuid := nullif(current_setting('app.client_id', true), '');
BEGIN
  DELETE FROM notifications n
   USING unnest(client_ids, ref_ids) AS e (client_id, ref_id)
   WHERE n.office_id = office AND n.client_id = e.client_id AND n.ref_id = e.ref_id AND n.kind = ANY (kinds)
     AND (actor_role IN ('owner', 'system') OR e.client_id = own_client
       OR e.client_id IN (SELECT a.client_id FROM staff_access a WHERE a.staff_id = actor));
END $$;
--> statement-breakpoint
-- Lets the office know whom a message would reach, without showing it anyone's settings.
CREATE FUNCTION clients_listening(new_kind text, client_ids uuid[]) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT DISTINCT l.client_id
    FROM client_logins l JOIN profiles p ON p.id = l.user_id AND p.active
   WHERE l.office_id = nullif(current_setting('app.office_id', true), '')::uuid AND l.client_id = ANY (client_ids)
     AND NOT EXISTS (SELECT FROM notification_settings s
       WHERE s.office_id = l.office_id AND s.user_id = l.user_id AND new_kind = ANY (s.muted))
     AND (current_setting('app.role', true) IN ('owner', 'system') OR l.client_id IN (
       SELECT a.client_id FROM staff_access a WHERE a.staff_id = nullif(current_setting('app.user_id', true), '')::uuid));
$$;
