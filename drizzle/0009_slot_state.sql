-- Nobody sets a slot's state by hand: it follows the one appointment that is not cancelled.
CREATE FUNCTION follow_appointment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE slots
     SET state = coalesce(
       (SELECT CASE a.status WHEN 'approved' THEN 'booked' ELSE 'held' END
          FROM appointments a WHERE a.slot_id = NEW.slot_id AND a.status <> 'cancelled'),
       'open')
   WHERE id = NEW.slot_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER follow_appointment AFTER INSERT OR UPDATE OF status ON appointments
FOR EACH ROW EXECUTE FUNCTION follow_appointment();
