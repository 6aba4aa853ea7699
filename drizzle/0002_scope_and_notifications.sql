REVOKE ALL ON users, sessions, credentials, verifications FROM portal_app;
--> statement-breakpoint
REVOKE UPDATE, DELETE ON audit_events FROM portal_app;
--> statement-breakpoint
-- Checks a sign-in and sets what the policies read, until the transaction ends.
CREATE FUNCTION enter_scope(session_token text)
RETURNS TABLE (user_id uuid, office_id uuid, role text, client_id uuid, session_id uuid)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  applied text;
BEGIN
  SELECT p.id, p.office_id, p.role, CASE WHEN p.role = 'client' THEN s.client_id END, s.id
    INTO user_id, office_id, role, client_id, session_id
    FROM sessions s JOIN profiles p ON p.id = s.user_id
   WHERE s.token = session_token AND s.expires_at > now() AND p.active;
  IF NOT FOUND THEN RETURN; END IF;
  IF role = 'client' THEN
    PERFORM FROM client_logins l
     WHERE l.user_id = enter_scope.user_id AND l.client_id = enter_scope.client_id;
    IF NOT FOUND THEN RETURN; END IF;
  END IF;
  applied := set_config('app.user_id', user_id::text, true)
    || set_config('app.office_id', office_id::text, true)
    || set_config('app.role', role, true)
    || set_config('app.client_id', coalesce(client_id::text, ''), true);
  RETURN NEXT;
END $$;
--> statement-breakpoint
REVOKE ALL ON FUNCTION enter_scope FROM PUBLIC;
--> statement-breakpoint
-- Staff cannot write their own access, yet a client that they create is theirs.
CREATE FUNCTION assign_new_clients() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO staff_access (office_id, staff_id, client_id)
  SELECT office_id, current_setting('app.user_id')::uuid, id FROM created;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER assign_new_clients AFTER INSERT ON clients
REFERENCING NEW TABLE AS created FOR EACH STATEMENT
WHEN (current_setting('app.role', true) = 'staff')
EXECUTE FUNCTION assign_new_clients();
--> statement-breakpoint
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
   ) recipient (id)
    JOIN profiles p ON p.id = recipient.id
   WHERE p.office_id = office AND p.active AND p.id IS DISTINCT FROM actor
     AND (e.client_id IS NULL OR actor_role IN ('owner', 'system') OR e.client_id = own_client
       OR e.client_id IN (SELECT a.client_id FROM staff_access a WHERE a.staff_id = actor));
END $$;
