ALTER TABLE "people" ADD COLUMN "about" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "purchases_current_records_index" ON "purchases" USING btree ("giver_id",(case when "given" then "occasion_date" else 'infinity'::date end)) WHERE "purchases"."share_id" is null;--> statement-breakpoint
CREATE INDEX "claim_shares_current_index" ON "claim_shares" USING btree ("giver_id",(case when "given" then "occasion_date" else 'infinity'::date end));