ALTER TABLE "purchases" ADD COLUMN "item_id" uuid;--> statement-breakpoint
UPDATE "purchases" SET "item_id" = "claim_shares"."item_id" FROM "claim_shares" WHERE "claim_shares"."id" = "purchases"."share_id";--> statement-breakpoint
CREATE INDEX "purchases_records_by_item_index" ON "purchases" USING btree ("item_id") WHERE "purchases"."share_id" is null;