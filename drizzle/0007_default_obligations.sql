-- Triggers, so that a client gets its returns however it was written, and the register need not know of returns.
CREATE FUNCTION default_obligations(kind text, book_type text)
RETURNS TABLE (type text, frequency text) LANGUAGE sql IMMUTABLE AS $$
  SELECT * FROM (VALUES
    ('vat', 'monthly'),
    ('withholding', 'monthly'),
    ('provisional', 'quarterly'),
    (CASE kind WHEN 'company' THEN 'corporate' ELSE 'income' END, 'yearly')
  ) AS usual
  WHERE book_type IN ('balance_sheet', 'business_account')
$$;
--> statement-breakpoint
CREATE FUNCTION oblige_new_clients() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO return_obligations (office_id, client_id, type, frequency)
  SELECT c.office_id, c.id, d.type, d.frequency FROM created c, default_obligations(c.kind, c.book_type) d;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER oblige_new_clients AFTER INSERT ON clients
REFERENCING NEW TABLE AS created FOR EACH STATEMENT EXECUTE FUNCTION oblige_new_clients();
--> statement-breakpoint
-- A new book type counts from this month. A change in the client's first month, or of
-- their kind, mends a mistake and so counts from the beginning.
CREATE FUNCTION follow_book_type() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  changed_at timestamp := NEW.updated_at AT TIME ZONE 'Europe/Istanbul';
  this_month text := to_char(changed_at, 'YYYY-MM');
  last_month timestamp := changed_at - interval '1 month';
  mends boolean := NEW.kind <> OLD.kind OR this_month <= greatest(
    NEW.track_from, to_char(NEW.created_at AT TIME ZONE 'Europe/Istanbul', 'YYYY-MM'));
  dropped text[] := ARRAY(
    SELECT type FROM default_obligations(OLD.kind, OLD.book_type)
    EXCEPT SELECT type FROM default_obligations(NEW.kind, NEW.book_type));
BEGIN
  DELETE FROM return_obligations
   WHERE client_id = NEW.id AND type = ANY (dropped) AND (mends OR starts >= this_month);

  -- A quarter or a year that has begun is still owed.
  UPDATE return_obligations
     SET ends = least(ends, to_char(CASE frequency
           WHEN 'monthly' THEN last_month
           WHEN 'quarterly' THEN date_trunc('quarter', last_month) + interval '2 months'
           ELSE date_trunc('year', last_month) + interval '11 months' END, 'YYYY-MM'))
   WHERE client_id = NEW.id AND type = ANY (dropped);

  INSERT INTO return_obligations (office_id, client_id, type, frequency, starts)
  SELECT NEW.office_id, NEW.id, added.type, added.frequency, greatest(
           CASE WHEN NOT mends THEN this_month END,
           to_char(to_date(own.last_period, 'YYYY-MM') + interval '1 month', 'YYYY-MM'))
    FROM (SELECT * FROM default_obligations(NEW.kind, NEW.book_type)
          EXCEPT SELECT * FROM default_obligations(OLD.kind, OLD.book_type)) added,
         LATERAL (SELECT max(ends) AS last_period, bool_or(ends IS NULL) AS goes_on
                    FROM return_obligations o WHERE o.client_id = NEW.id AND o.type = added.type) own
   WHERE own.goes_on IS NOT TRUE;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER follow_book_type AFTER UPDATE OF kind, book_type ON clients FOR EACH ROW
WHEN (NEW.kind <> OLD.kind OR NEW.book_type <> OLD.book_type)
EXECUTE FUNCTION follow_book_type();
