DROP INDEX "import_names_with_digits";--> statement-breakpoint
DROP INDEX "ledger_notes_with_digits";--> statement-breakpoint
DROP INDEX "cart_notes_with_digits";--> statement-breakpoint
DROP INDEX "menu_items_with_digits";--> statement-breakpoint
DROP INDEX "post_titles_with_digits";--> statement-breakpoint
DROP INDEX "posts_with_digits";--> statement-breakpoint
DROP INDEX "order_notes_with_digits";--> statement-breakpoint
DROP INDEX "reviews_with_digits";--> statement-breakpoint
DROP INDEX "addresses_with_digits";--> statement-breakpoint
CREATE INDEX "import_names_with_digits" ON "imports" USING btree ("id") WHERE "imports"."file_name"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "ledger_notes_with_digits" ON "ledger_entries" USING btree ("id") WHERE "ledger_entries"."note"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "cart_notes_with_digits" ON "carts" USING btree ("wait_id") WHERE "carts"."note"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "menu_items_with_digits" ON "menu_items" USING btree ("id") WHERE "menu_items"."description"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "post_titles_with_digits" ON "posts" USING btree ("id") WHERE "posts"."title"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "posts_with_digits" ON "posts" USING btree ("id") WHERE "posts"."body"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "order_notes_with_digits" ON "orders" USING btree ("id") WHERE "orders"."note"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "reviews_with_digits" ON "reviews" USING btree ("id") WHERE "reviews"."text"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';--> statement-breakpoint
CREATE INDEX "addresses_with_digits" ON "stores" USING btree ("id") WHERE "stores"."address"::text ~ '([0-9\uff10-\uff19][\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}){7}[0-9\uff10-\uff19]';