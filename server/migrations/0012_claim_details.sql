ALTER TABLE "claims" ADD COLUMN "owner_address" text;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "menu_url" text;