CREATE TABLE "claims" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"restaurant_id" integer NOT NULL,
	"note" text,
	"released_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "moderation_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"moderator_id" uuid,
	"action" text NOT NULL,
	"deal_id" integer,
	"restaurant_id" integer,
	"user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspended_mailboxes" (
	"keyed_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_deal_id_deals_id_fk";
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mailbox" text GENERATED ALWAYS AS (case when split_part(email, '@', 2) in ('gmail.com', 'googlemail.com')
          then replace(split_part(split_part(email, '@', 1), '+', 1), '.', '') || '@gmail.com'
          else split_part(split_part(email, '@', 1), '+', 1) || '@' || split_part(email, '@', 2) end) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "updates_seen_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "appealed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "poster_id" uuid;--> statement-breakpoint
UPDATE "reports" SET "poster_id" = "deals"."poster_id" FROM "deals" WHERE "deals"."id" = "reports"."deal_id";--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "poster_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "reported_deal" json;--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "owner_confirmed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "merged_into" integer;--> statement-breakpoint
ALTER TABLE "votes" ADD COLUMN "reset_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "claims_created_at_user_id_index" ON "claims" USING btree ("created_at","user_id");--> statement-breakpoint
CREATE INDEX "claims_restaurant_id_index" ON "claims" USING btree ("restaurant_id");--> statement-breakpoint
CREATE INDEX "moderation_log_created_at_id_index" ON "moderation_log" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "moderation_log_moderator_id_index" ON "moderation_log" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "moderation_log_user_id_index" ON "moderation_log" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_poster_id_users_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restaurants" ADD CONSTRAINT "restaurants_merged_into_restaurants_id_fk" FOREIGN KEY ("merged_into") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_mailbox_index" ON "users" USING btree ("mailbox");--> statement-breakpoint
CREATE INDEX "reports_poster_id_index" ON "reports" USING btree ("poster_id");--> statement-breakpoint
CREATE INDEX "reports_by_photo" ON "reports" USING btree ((reported_deal ->> 'photoKey')) WHERE reported_deal is not null;--> statement-breakpoint
INSERT INTO "claims" ("user_id", "restaurant_id", "created_at")
SELECT "users"."id", "restaurants"."id", "users"."created_at" FROM "restaurants" JOIN "users" ON "users"."id" = "owner_id";
