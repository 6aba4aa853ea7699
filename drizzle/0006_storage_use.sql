-- Each connection counts in its own slot. An office that is being erased counts nothing.
CREATE FUNCTION count_stored_bytes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO storage_use (office_id, slot, bytes)
  SELECT c.office_id, pg_backend_pid() % 64, sum(c.size_bytes) * TG_ARGV[0]::int
    FROM changed c JOIN offices o ON o.id = c.office_id
   GROUP BY c.office_id
  ON CONFLICT (office_id, slot) DO UPDATE SET bytes = storage_use.bytes + excluded.bytes;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_added_bytes AFTER INSERT ON documents
REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_stored_bytes('1');
--> statement-breakpoint
CREATE TRIGGER count_removed_bytes AFTER DELETE ON documents
REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION count_stored_bytes('-1');
--> statement-breakpoint
-- A client may learn that the office is full, but not how much it holds.
CREATE FUNCTION office_stores_more_than(allowed bigint) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN coalesce((
    SELECT sum(bytes) FROM storage_use
     WHERE office_id = nullif(current_setting('app.office_id', true), '')::uuid
  ), 0) > allowed;
END $$;
