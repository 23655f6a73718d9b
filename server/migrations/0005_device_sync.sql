CREATE TABLE "deleted_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "favorites" DROP CONSTRAINT "favorites_deal_id_deals_id_fk";
--> statement-breakpoint
DROP INDEX "favorites_deal_id_index";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "celebrated_points" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Levels that were already reached are not celebrated again.
UPDATE "users" SET "celebrated_points" = "points" WHERE "points" > 0;
