ALTER TABLE "waits" DROP CONSTRAINT "active_waits_have_a_user";--> statement-breakpoint
DROP INDEX "waits_in_line";--> statement-breakpoint
DROP INDEX "waits_ended_at_index";--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "seating_groups" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "waits" ADD COLUMN "no_phone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "waits" ADD COLUMN "seating_group" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "waits" ADD COLUMN "postponed_from" jsonb;--> statement-breakpoint
ALTER TABLE "waits" ADD COLUMN "last_called_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "waits" ADD COLUMN "table_name" text;--> statement-breakpoint
CREATE INDEX "waits_in_line" ON "waits" USING btree ("store_id","state","seating_group","business_day","queue_no") WHERE "waits"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "waits_ended_at_index" ON "waits" USING btree ("ended_at") WHERE "waits"."ended_at" is not null and ("waits"."user_id" is not null or "waits"."no_phone");--> statement-breakpoint
ALTER TABLE "waits" ADD CONSTRAINT "active_waits_have_a_user" CHECK (("waits"."user_id" is not null or "waits"."no_phone") or not ("waits"."ended_at" is null));