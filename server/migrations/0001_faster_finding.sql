-- Sets two bits for each start of each word, up to six characters long. Drizzle does not generate functions.
CREATE FUNCTION word_starts(words tsvector) RETURNS bit(256) LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE RETURN (
	SELECT coalesce(bit_or(set_bit(set_bit(0::bit(256), hash & 255, 1), hash >> 8 & 255, 1)), 0::bit(256))
	FROM (
		SELECT hashtext(left(word, generate_series(1, least(length(word), 6)))) AS hash
		FROM unnest(tsvector_to_array(words)) word) hashes);
--> statement-breakpoint
CREATE TABLE "cell_counts" (
	"cell" integer NOT NULL,
	"category" "deal_category" NOT NULL,
	"time_zone" text NOT NULL,
	"on_minutes" "int4multirange",
	"deals" integer NOT NULL,
	"lats" double precision NOT NULL,
	"lngs" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rendered_deals" (
	"deal_id" integer PRIMARY KEY NOT NULL,
	"restaurant_id" integer NOT NULL,
	"json" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "renderers" (
	"digest" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "listings_by_cell";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "word_starts" bit(256) GENERATED ALWAYS AS (word_starts(words)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "rendered_deals" ADD CONSTRAINT "rendered_deals_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "rendered_deals_restaurant_id_deal_id_index" ON "rendered_deals" USING btree ("restaurant_id","deal_id");--> statement-breakpoint
CREATE INDEX "listings_by_expiry" ON "listings" USING btree ("expires_at","cell","category","lat","lng","time_zone","on_minutes") WHERE expires_at is not null;--> statement-breakpoint
CREATE INDEX "listings_by_cell" ON "listings" USING btree ("cell","created_at","deal_id","restaurant_id","lat","lng","category","expires_at","poster_id","word_starts");--> statement-breakpoint
INSERT INTO cell_counts (cell, category, time_zone, on_minutes, deals, lats, lngs)
SELECT cell, category, time_zone, on_minutes, count(*), sum(lat), sum(lng) FROM listings GROUP BY 1, 2, 3, 4;--> statement-breakpoint
-- Triggers, because listings also go by cascade. A listing is replaced, never updated.
CREATE FUNCTION count_listings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE sign int := TG_ARGV[0];
BEGIN
	INSERT INTO cell_counts (cell, category, time_zone, on_minutes, deals, lats, lngs)
	SELECT cell, category, time_zone, on_minutes, sign * count(*), sign * sum(lat), sign * sum(lng) FROM changed GROUP BY 1, 2, 3, 4;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER listings_added AFTER INSERT ON listings
REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_listings('1');--> statement-breakpoint
CREATE TRIGGER listings_deleted AFTER DELETE ON listings
REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_listings('-1');
