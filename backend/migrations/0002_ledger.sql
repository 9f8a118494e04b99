-- The only writer of the ledger and of a member's balance. As a function it locks, counts and writes in one round trip.
-- It writes nothing for an amount of 0, a key already written, a cap already reached, or a balance that falls short.
CREATE FUNCTION write_ledger(
  member uuid, amount integer, why text, entry_key text, ref uuid, written_at timestamptz,
  cap integer, cap_since timestamptz,
  OUT applied integer, OUT balance integer, OUT missing integer
) LANGUAGE plpgsql AS $$
DECLARE
  owed integer;
  owed_change integer;
  change integer;
BEGIN
  applied := 0;
  missing := 0;
  SELECT points, points_owed INTO STRICT balance, owed FROM members WHERE id = member FOR NO KEY UPDATE;
  IF amount = 0 THEN RETURN; END IF;
  IF cap IS NOT NULL AND cap <= (
    SELECT count(*) FROM point_entries WHERE member_id = member AND reason = why AND created_at >= cap_since
  ) THEN RETURN; END IF;

  -- Taking back stops at 0 and leaves the rest owed, which refunds pay off first.
  owed_change := CASE why
    WHEN 'taken_back' THEN greatest(0, -amount - balance)
    WHEN 'refund' THEN -least(owed, amount)
    ELSE 0
  END;
  change := amount + owed_change;
  missing := greatest(0, -change - balance);
  IF missing > 0 THEN RETURN; END IF;

  INSERT INTO point_entries (member_id, delta, owed_delta, balance_after, reason, ref_id, once_key, created_at)
  VALUES (member, change, owed_change, balance + change, why, ref, entry_key, written_at)
  ON CONFLICT (once_key) DO NOTHING;
  IF NOT FOUND THEN RETURN; END IF;

  applied := change;
  balance := balance + change;
  UPDATE members SET points = balance, points_owed = owed + owed_change WHERE id = member;
END
$$;
