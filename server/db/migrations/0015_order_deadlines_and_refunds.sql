ALTER TABLE "orders" ADD COLUMN "pay_url" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "accept_by" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "needs_refund_account" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "refund_account" jsonb;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "reversed_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "orders_accept_by_index" ON "orders" USING btree ("accept_by") WHERE "orders"."state" = 'paid';