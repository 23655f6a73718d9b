ALTER TABLE "deals" ALTER COLUMN "photo_key" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "source_url" text;--> statement-breakpoint
ALTER TABLE "deals" ADD COLUMN "sheet_place" text;