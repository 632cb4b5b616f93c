CREATE TABLE "card_looks" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"color" text NOT NULL,
	"icon" text
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store_id" uuid NOT NULL,
	"title" text NOT NULL,
	"multiplier" smallint NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"days" jsonb,
	"start_time" text,
	"end_time" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "held_terms" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "returns_id" bigint;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "taken_terms" jsonb;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "promotion_id" uuid;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "multiplier" smallint;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "bonus" integer;--> statement-breakpoint
ALTER TABLE "loyalty_rules" ADD COLUMN "smaller_rewards" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "loyalty_rules" ADD COLUMN "points_per_stamp" integer;--> statement-breakpoint
ALTER TABLE "loyalty_rules" ADD COLUMN "converting" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "loyalty_rules" ADD COLUMN "converted_through" uuid;--> statement-breakpoint
ALTER TABLE "loyalty_rules" ADD COLUMN "created_by" uuid;--> statement-breakpoint
ALTER TABLE "loyalty_rules" ADD COLUMN "undone_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "loyalty_rules" ADD COLUMN "undone_by" uuid;--> statement-breakpoint
ALTER TABLE "card_looks" ADD CONSTRAINT "card_looks_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "promotions_store_id_last_day_index" ON "promotions" USING btree ("store_id","last_day");--> statement-breakpoint
CREATE INDEX "ledger_entries_returns_id_index" ON "ledger_entries" USING btree ("returns_id") WHERE "ledger_entries"."returns_id" is not null;--> statement-breakpoint
CREATE INDEX "rules_converting" ON "loyalty_rules" USING btree ("store_id") WHERE "loyalty_rules"."converting";--> statement-breakpoint
-- A stamp card keeps the goal that it shows, for one reward. Its other stamps count by the rule
-- that it last earned under or, if that would outlast a goal since corrected, by the latest.
UPDATE "cards" SET "held_terms" = CASE
  WHEN kept.rest_version = kept.version OR kept.balance <= kept.threshold THEN jsonb_build_object(kept.version, kept.balance)
  ELSE jsonb_build_object(kept.version, kept.threshold, kept.rest_version, kept.balance - kept.threshold) END
FROM (
  SELECT c.id, c.balance, shown.version, shown.threshold,
    CASE WHEN earned.version >= shown.version THEN earned.version
         ELSE (SELECT max(version) FROM "loyalty_rules" WHERE store_id = c.store_id AND type = 'stamp') END AS rest_version
  FROM "cards" c,
  LATERAL (SELECT version, threshold FROM "loyalty_rules"
           WHERE store_id = c.store_id AND type = 'stamp' AND version >= c.rule_version
           ORDER BY threshold, version LIMIT 1) shown,
  LATERAL (SELECT coalesce(max(rule_version), c.rule_version) AS version FROM "ledger_entries" WHERE card_id = c.id) earned
  WHERE c.type = 'stamp' AND c.balance > 0
) kept WHERE "cards".id = kept.id;--> statement-breakpoint
-- Undoing an earlier redemption gives its stamps back on the terms that it was made by.
UPDATE "ledger_entries" SET "taken_terms" = jsonb_build_object(redeemed.version, redeemed.amount)
FROM (
  SELECT v.entry_id, v.amount, min(r.version) AS version FROM "vouchers" v
  JOIN "loyalty_rules" r ON r.store_id = v.store_id AND r.type = 'stamp' AND r.version >= v.held_rule_version
    AND r.threshold = v.amount AND r.reward_text = v.reward_text
  WHERE v.type = 'stamp' AND v.state <> 'void' GROUP BY 1, 2
) redeemed WHERE "ledger_entries".id = redeemed.entry_id;--> statement-breakpoint
ALTER TABLE "cards" DROP COLUMN "rule_version";--> statement-breakpoint
ALTER TABLE "vouchers" DROP COLUMN "held_rule_version";