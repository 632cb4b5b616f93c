CREATE TABLE "channel_health" (
	"channel" text PRIMARY KEY NOT NULL,
	"failures" integer NOT NULL,
	"failing_since" timestamp (3) with time zone,
	"fails_alone" boolean NOT NULL,
	"paused_until" timestamp (3) with time zone,
	"probe_at" timestamp (3) with time zone,
	"last_try_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "message_counts" (
	"store_id" uuid NOT NULL,
	"business_day" date NOT NULL,
	"channel" text NOT NULL,
	"long" boolean NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "message_counts_store_id_business_day_channel_long_pk" PRIMARY KEY("store_id","business_day","channel","long")
);
--> statement-breakpoint
DROP INDEX "notices_due_at_index";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "earlier_code_hash" text;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "earlier_issued_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "priority" smallint DEFAULT 2 NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "sending" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notices" ADD COLUMN "sent_day" date;--> statement-breakpoint
CREATE INDEX "notices_in_turn" ON "notices" USING btree ("channel","priority","store_id","due_at","id") WHERE "notices"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "notices_being_sent" ON "notices" USING btree ("store_id") WHERE "notices"."sending";--> statement-breakpoint
UPDATE "notices" SET "priority" = CASE "template" WHEN 'wait_called' THEN 0 WHEN 'expiry_reminder' THEN 3 ELSE 1 END
WHERE "due_at" IS NOT NULL AND "template" ~ '^(wait_|order_|expiry_reminder)';
