ALTER TABLE "sign_in_links" ADD COLUMN "child_link_hash" text;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD COLUMN "by_operator" boolean DEFAULT false NOT NULL;