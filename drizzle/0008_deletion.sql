-- The owner's notification is not the requester's row, and staff have no client to reach it by.
CREATE FUNCTION forget_withdrawn_deletion() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM notifications
   WHERE user_id IN (SELECT id FROM profiles WHERE office_id = OLD.office_id AND role <> 'client')
     AND kind = 'deletion_request' AND ref_id = OLD.id;
  -- Whoever heard that the office closes must hear that it does not.
  IF OLD.closes_office AND OLD.status = 'received' THEN
    UPDATE notifications
       SET detail = NULL, read = false, mailed_at = NULL, created_at = greatest(created_at, now())
     WHERE office_id = OLD.office_id AND kind = 'office_closing' AND ref_id = OLD.id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER forget_withdrawn_deletion AFTER DELETE ON deletion_requests
FOR EACH ROW EXECUTE FUNCTION forget_withdrawn_deletion();
--> statement-breakpoint
-- Handing an office over ends both people's requests: the old owner can no longer
-- close it, and the new one's going would leave it without an owner.
CREATE FUNCTION end_deletion_on_new_role() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM deletion_requests WHERE office_id = NEW.office_id AND user_id = NEW.id AND status = 'received';
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER end_deletion_on_new_role AFTER UPDATE OF role ON profiles
FOR EACH ROW WHEN (OLD.role <> NEW.role) EXECUTE FUNCTION end_deletion_on_new_role();
--> statement-breakpoint
-- Better Auth files a one-time code under the address, with no key to its user.
CREATE FUNCTION forget_codes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM verifications WHERE identifier = 'email-verification-otp-' || OLD.email;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER forget_codes AFTER DELETE ON users
FOR EACH ROW EXECUTE FUNCTION forget_codes();
--> statement-breakpoint
-- The application may not change the audit trail, and a subject's id has no key to unlink it.
CREATE FUNCTION forget_audited_person() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE audit_events SET subject_id = NULL
   WHERE subject IN ('staff', 'login') AND subject_id = OLD.id
     AND office_id = (SELECT id FROM offices WHERE id = OLD.office_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER forget_audited_person AFTER DELETE ON profiles
FOR EACH ROW EXECUTE FUNCTION forget_audited_person();
--> statement-breakpoint
-- A closed office has no job of its own, so any office's job prunes the whole log.
CREATE FUNCTION forget_old_erasures(as_of timestamptz) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  DELETE FROM erasure_log
   WHERE erased_at < as_of - interval '3 years' AND current_setting('app.role', true) = 'system';
$$;
