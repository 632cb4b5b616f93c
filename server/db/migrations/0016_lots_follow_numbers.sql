-- Lots, ended vouchers and the count of rewards go where a change of number took their entries.
UPDATE "lots" SET "card_id" = n."to_card_id" FROM "number_changes" n
WHERE n."from_card_id" = "lots"."card_id" AND "entry_id" > n."after_id" AND "entry_id" <= n."through_id";
--> statement-breakpoint
UPDATE "vouchers" SET "card_id" = n."to_card_id" FROM "ledger_entries" e, "number_changes" n
WHERE e."id" = "entry_id" AND n."from_card_id" = e."card_id" AND e."id" > n."after_id" AND e."id" <= n."through_id";
--> statement-breakpoint
UPDATE "cards" SET "rewards_earned" = "rewards_earned" + passed.rewards
FROM (
  SELECT side.card_id, sum(side.sign * CASE e."kind" WHEN 'redeem' THEN 1 ELSE -1 END) AS rewards
  FROM "number_changes" n
  JOIN "ledger_entries" e ON n."from_card_id" = e."card_id" AND e."id" > n."after_id" AND e."id" <= n."through_id",
  LATERAL (VALUES (n."from_card_id", -1), (n."to_card_id", 1)) side (card_id, sign)
  WHERE e."kind" IN ('redeem', 'undo_redeem') GROUP BY 1) passed
WHERE "id" = passed.card_id;
--> statement-breakpoint
-- Points that arrived as one lot for each last day go back to the lots that they came from, newest first.
DO $$
DECLARE
  arrival record;
BEGIN
  FOR arrival IN
    SELECT n.to_card_id AS card_id, debit.id AS debit_id, (
      SELECT min(id) FROM ledger_entries
      WHERE store_id = debit.store_id AND business_day = debit.business_day AND id > debit.id
        AND kind = 'move_in' AND delta = -debit.delta AND created_at = debit.created_at) AS id
    FROM number_changes n JOIN ledger_entries debit ON debit.id = n.through_id
    WHERE debit.kind = 'move_out' AND debit.undoes_id IS NULL ORDER BY debit.id DESC
  LOOP
    WITH parts AS (
      SELECT source.id, joined.id AS joined_id, d.points, joined.remaining, joined.expired,
             sum(d.points) OVER (PARTITION BY joined.id ORDER BY source.id DESC) - d.points AS ahead
      FROM lot_debits d
      JOIN lots source ON source.card_id = arrival.card_id AND source.id = d.lot_id
      JOIN lots joined ON joined.card_id = arrival.card_id AND joined.entry_id = arrival.id
        AND joined.valid_through IS NOT DISTINCT FROM source.valid_through
      WHERE d.entry_id = arrival.debit_id),
    emptied AS (
      UPDATE lots SET remaining = 0, expired = 0 WHERE card_id = arrival.card_id AND id IN (SELECT joined_id FROM parts))
    UPDATE lots SET remaining = lots.remaining + least(points, greatest(parts.remaining - ahead, 0)),
                    expired = lots.expired + least(points, greatest(parts.expired - ahead, 0))
    FROM parts WHERE lots.card_id = arrival.card_id AND lots.id = parts.id;
  END LOOP;
END $$;
