CREATE TABLE "changes" (
	"transaction_id" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"deal_id" integer,
	"was_confirmed_at" timestamp (3) with time zone,
	"person_id" uuid
);
--> statement-breakpoint
CREATE INDEX "changes_transaction_id_index" ON "changes" USING btree ("transaction_id");--> statement-breakpoint
CREATE INDEX "deals_last_confirmed_at_index" ON "deals" USING btree ("last_confirmed_at");--> statement-breakpoint
CREATE INDEX "listings_by_expiry" ON "listings" USING btree ("expires_at") WHERE expires_at is not null;--> statement-breakpoint
CREATE FUNCTION log_place_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO changes (lat, lng)
	SELECT DISTINCT * FROM (VALUES (old.lat, old.lng), (new.lat, new.lng)) place (lat, lng) WHERE lat IS NOT NULL;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON listings FOR EACH ROW EXECUTE FUNCTION log_place_change();--> statement-breakpoint
CREATE TRIGGER log_change AFTER UPDATE ON restaurants FOR EACH ROW EXECUTE FUNCTION log_place_change();--> statement-breakpoint
CREATE FUNCTION log_deal_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO changes (lat, lng, deal_id, was_confirmed_at)
	SELECT lat, lng, old.id, least(old.last_confirmed_at, new.last_confirmed_at) FROM restaurants WHERE id = old.restaurant_id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER log_change AFTER UPDATE ON deals FOR EACH ROW EXECUTE FUNCTION log_deal_change();--> statement-breakpoint
-- The arguments name the columns that hold the person.
CREATE FUNCTION log_person_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO changes (person_id)
	SELECT DISTINCT (version ->> name)::uuid FROM unnest(ARRAY[to_jsonb(old), to_jsonb(new)]) version, unnest(tg_argv) name
	WHERE version ->> name IS NOT NULL;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER log_change AFTER UPDATE ON users FOR EACH ROW EXECUTE FUNCTION log_person_change('id');--> statement-breakpoint
CREATE TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON hides FOR EACH ROW EXECUTE FUNCTION log_person_change('user_id', 'device_id');--> statement-breakpoint
CREATE TRIGGER log_change AFTER INSERT OR UPDATE OR DELETE ON blocks FOR EACH ROW EXECUTE FUNCTION log_person_change('blocker_id');--> statement-breakpoint
-- A restaurant shows what its owner gave only while the owner is in good standing.
CREATE FUNCTION log_owner_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO changes (lat, lng) SELECT lat, lng FROM restaurants WHERE owner_id = new.id;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER log_owner_change AFTER UPDATE OF suspended_at ON users FOR EACH ROW EXECUTE FUNCTION log_owner_change();
