-- Numbers are unique in the whole office, of which staff see only a part.
-- This tells them which of some numbers are taken, and not by whom.
CREATE FUNCTION taken_client_numbers(numbers text[]) RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT held.number
    FROM clients c, LATERAL (VALUES (c.tax_no), (c.national_id)) held (number)
   WHERE c.office_id = nullif(current_setting('app.office_id', true), '')::uuid
     AND current_setting('app.role', true) IN ('owner', 'staff', 'system')
  INTERSECT
  SELECT unnest(numbers)
$$;
