DROP INDEX "listings_by_cell";--> statement-breakpoint
DROP INDEX "listings_by_restaurant";--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "price_cents" integer;--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "also_category" "deal_category";--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "more_hours" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "also_category" "deal_category";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "price_cents" integer;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "price_rank" integer GENERATED ALWAYS AS (-coalesce(price_cents, 2147483647)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "offer" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "start_minutes" "int4multirange" DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "listings_by_cell_and_price" ON "listings" USING btree ("cell","price_rank","deal_id");--> statement-breakpoint
CREATE INDEX "listings_by_price" ON "listings" USING btree ("price_rank","deal_id");--> statement-breakpoint
CREATE INDEX "listings_by_cell" ON "listings" USING btree ("cell","created_at","deal_id","restaurant_id","lat","lng","category","also_category","price_cents","expires_at","poster_id");--> statement-breakpoint
CREATE INDEX "listings_by_restaurant" ON "listings" USING btree ("restaurant_id","created_at","deal_id","category","also_category","price_cents","expires_at","poster_id");