REVOKE ALL ON rate_limits FROM portal_app;
--> statement-breakpoint
-- Reactivating someone must not bring their old tokens and codes back to life.
CREATE FUNCTION end_sign_ins() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM sessions WHERE user_id = NEW.id;
  DELETE FROM reset_codes WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER end_sign_ins AFTER UPDATE OF active ON profiles
FOR EACH ROW WHEN (OLD.active AND NOT NEW.active)
EXECUTE FUNCTION end_sign_ins();
--> statement-breakpoint
-- A login that loses its last company gives up its address. The profile stays, to name its uploads.
CREATE FUNCTION leave_company() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM sessions WHERE user_id = OLD.user_id AND client_id = OLD.client_id;
  PERFORM FROM users WHERE id = OLD.user_id FOR UPDATE;
  IF FOUND AND NOT EXISTS (SELECT FROM client_logins WHERE user_id = OLD.user_id) THEN
    DELETE FROM users WHERE id = OLD.user_id;
    UPDATE profiles SET active = false, email = NULL WHERE id = OLD.user_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER leave_company AFTER DELETE ON client_logins
FOR EACH ROW EXECUTE FUNCTION leave_company();
