ALTER TABLE "carts" ADD COLUMN "changed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "carts" ADD COLUMN "done" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "carts" ADD COLUMN "fixed_lines" jsonb;--> statement-breakpoint
ALTER TABLE "carts" ADD COLUMN "started" jsonb;--> statement-breakpoint
ALTER TABLE "menu_items" ADD COLUMN "name_en" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "menu_items" ADD COLUMN "category_en" text DEFAULT '' NOT NULL;