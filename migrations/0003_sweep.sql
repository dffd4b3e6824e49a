CREATE TABLE "deleted_people" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "photos" DROP CONSTRAINT "one_subject";--> statement-breakpoint
ALTER TABLE "items" DROP CONSTRAINT "items_owner_id_people_id_fk";
--> statement-breakpoint
ALTER TABLE "photos" DROP CONSTRAINT "photos_item_id_items_id_fk";
--> statement-breakpoint
ALTER TABLE "photos" DROP CONSTRAINT "photos_person_id_people_id_fk";
--> statement-breakpoint
ALTER TABLE "notices" DROP CONSTRAINT "notices_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "notices" DROP CONSTRAINT "notices_list_owner_id_people_id_fk";
--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_owner_id_people_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photos_unattached_index" ON "photos" USING btree ("id") WHERE "photos"."item_id" is null and "photos"."person_id" is null;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "one_subject" CHECK (num_nonnulls("photos"."item_id", "photos"."person_id") <= 1);--> statement-breakpoint
CREATE FUNCTION "note_deleted_person"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	INSERT INTO "public"."deleted_people" VALUES (OLD."id");
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "people_deleted" AFTER DELETE ON "people" FOR EACH ROW EXECUTE FUNCTION "note_deleted_person"();
