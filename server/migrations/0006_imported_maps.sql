CREATE TABLE "landmarks" (
	"map_id" integer NOT NULL,
	"kind" text NOT NULL,
	"is_main" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"locality" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"house_number" integer,
	"keys" text[] NOT NULL,
	"name_words" "tsvector" NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "map_restaurants" (
	"osm_id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"restaurant_id" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "map_tiles" (
	"map_id" integer NOT NULL,
	"z" smallint NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "map_tiles_map_id_z_x_y_pk" PRIMARY KEY("map_id","z","x","y")
);
--> statement-breakpoint
CREATE TABLE "maps" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "maps_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"west" double precision NOT NULL,
	"south" double precision NOT NULL,
	"east" double precision NOT NULL,
	"north" double precision NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "from_map" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "website" text;--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "landmarks" ADD CONSTRAINT "landmarks_map_id_maps_id_fk" FOREIGN KEY ("map_id") REFERENCES "public"."maps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "map_restaurants" ADD CONSTRAINT "map_restaurants_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "map_tiles" ADD CONSTRAINT "map_tiles_map_id_maps_id_fk" FOREIGN KEY ("map_id") REFERENCES "public"."maps"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "landmarks_words_index" ON "landmarks" USING gin ("words");--> statement-breakpoint
CREATE INDEX "landmarks_map_id_index" ON "landmarks" USING btree ("map_id");--> statement-breakpoint
CREATE INDEX "landmarks_main" ON "landmarks" USING btree ("name") WHERE is_main;--> statement-breakpoint
CREATE INDEX "map_restaurants_restaurant_id_index" ON "map_restaurants" USING btree ("restaurant_id");