DROP FUNCTION count_listings CASCADE;--> statement-breakpoint
DROP TABLE "cell_counts", "rendered_deals", "renderers";--> statement-breakpoint
DROP INDEX "listings_by_expiry", "listings_by_cell";--> statement-breakpoint
ALTER TABLE "listings" DROP COLUMN "word_starts";--> statement-breakpoint
DROP FUNCTION word_starts;--> statement-breakpoint
CREATE INDEX "listings_by_cell" ON "listings" USING btree ("cell","created_at","deal_id","restaurant_id","lat","lng","category","expires_at","poster_id");--> statement-breakpoint
ALTER TABLE "first_answers" RENAME TO "idempotency_keys";--> statement-breakpoint
ALTER TABLE "idempotency_keys" RENAME CONSTRAINT "first_answers_user_id_key_pk" TO "idempotency_keys_user_id_key_pk";--> statement-breakpoint
ALTER TABLE "idempotency_keys" RENAME CONSTRAINT "first_answers_user_id_users_id_fk" TO "idempotency_keys_user_id_users_id_fk";--> statement-breakpoint
ALTER TABLE "discards" RENAME TO "file_deletions";--> statement-breakpoint
ALTER TABLE "file_deletions" RENAME CONSTRAINT "discards_pkey" TO "file_deletions_pkey";--> statement-breakpoint
CREATE TABLE "upgrades" (
	"name" text PRIMARY KEY NOT NULL
);
