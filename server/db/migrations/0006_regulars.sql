CREATE TABLE "number_changes" (
	"from_card_id" uuid NOT NULL,
	"after_id" bigint NOT NULL,
	"through_id" bigint NOT NULL,
	"to_card_id" uuid NOT NULL,
	CONSTRAINT "number_changes_from_card_id_through_id_pk" PRIMARY KEY("from_card_id","through_id")
);
--> statement-breakpoint
CREATE TABLE "regulars" (
	"user_id" uuid NOT NULL,
	"store_id" uuid NOT NULL,
	"name" text,
	"memo" text,
	"name_import_id" bigint,
	"memo_import_id" bigint,
	CONSTRAINT "regulars_store_id_user_id_pk" PRIMARY KEY("store_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "imported_cards" ADD COLUMN "holder_id" uuid;--> statement-breakpoint
ALTER TABLE "imported_cards" ADD COLUMN "visits" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "skipped_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "skipped" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "visits" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "first_visit_day" date;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "last_visit_day" date;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "is_imported" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "cards" ADD COLUMN "is_void" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "origin_id" bigint;--> statement-breakpoint
CREATE INDEX "number_changes_to_card_id_index" ON "number_changes" USING btree ("to_card_id");--> statement-breakpoint
CREATE INDEX "regular_names_with_digits" ON "regulars" USING btree ("user_id") WHERE "regulars"."name"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "regular_memos_with_digits" ON "regulars" USING btree ("user_id") WHERE "regulars"."memo"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "imported_cards_holder_id_index" ON "imported_cards" USING btree ("holder_id") WHERE "imported_cards"."holder_id" is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_origin_id_index" ON "ledger_entries" USING btree ("origin_id") WHERE "ledger_entries"."origin_id" is not null;--> statement-breakpoint
-- A move posted each of its entries out and in, in turn and at one moment.
WITH RECURSIVE moves AS (
  SELECT id, kind, visit_day, undoes_id,
         row_number() OVER (PARTITION BY store_id, staff_id, created_at, kind ORDER BY id) AS turn,
         store_id, staff_id, created_at
  FROM ledger_entries WHERE kind IN ('move_out', 'move_in') AND (undoes_id IS NOT NULL OR visit_day IS NOT NULL)),
steps AS (
  SELECT arrival.id, departure.undoes_id AS from_id
  FROM moves arrival JOIN moves departure USING (store_id, staff_id, created_at, turn)
  WHERE arrival.kind = 'move_in' AND departure.kind = 'move_out'),
origins AS (
  SELECT id, from_id AS origin_id FROM steps WHERE from_id NOT IN (SELECT id FROM steps)
  UNION ALL
  SELECT steps.id, origins.origin_id FROM steps JOIN origins ON origins.id = steps.from_id)
UPDATE ledger_entries SET origin_id = origins.origin_id FROM origins WHERE origins.id = ledger_entries.id;
--> statement-breakpoint
UPDATE cards SET
  visits = counted.days, first_visit_day = counted.first_day, last_visit_day = counted.last_day,
  is_imported = counted.is_imported, is_void = balance = 0 AND counted.entries = 0 AND NOT counted.is_imported
FROM (
  SELECT c.id, count(e.id) AS entries, count(DISTINCT visit_day) AS days, min(visit_day) AS first_day, max(visit_day) AS last_day,
         EXISTS (SELECT FROM imported_cards WHERE card_id = c.id) AS is_imported
  FROM cards c
  LEFT JOIN (SELECT * FROM ledger_entries e
             WHERE (visit_day IS NOT NULL OR kind IN ('redeem', 'adjust', 'convert_in'))
               AND NOT EXISTS (SELECT FROM ledger_entries WHERE undoes_id = e.id)) e ON e.card_id = c.id
  GROUP BY c.id) counted
WHERE counted.id = cards.id;
