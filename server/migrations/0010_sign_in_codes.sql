ALTER TABLE "sign_in_links" ADD COLUMN "code_hash" text;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD COLUMN "wrong_codes" integer DEFAULT 0 NOT NULL;