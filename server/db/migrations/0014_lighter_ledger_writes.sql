ALTER TABLE "cards" DROP CONSTRAINT "cards_store_id_stores_id_fk";
--> statement-breakpoint
ALTER TABLE "ledger_entries" DROP CONSTRAINT "ledger_entries_card_id_cards_id_fk";
