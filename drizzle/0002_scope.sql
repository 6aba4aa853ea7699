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
REVOKE ALL ON FUNCTION enter_scope FROM portal_app;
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
