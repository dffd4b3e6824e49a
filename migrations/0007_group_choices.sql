CREATE TYPE "public"."shown_wishes" AS ENUM('all', 'picked');--> statement-breakpoint
CREATE TABLE "recipients" (
	"group_id" uuid NOT NULL,
	"giver_id" uuid NOT NULL,
	"person_id" uuid NOT NULL,
	CONSTRAINT "recipients_group_id_giver_id_person_id_pk" PRIMARY KEY("group_id","giver_id","person_id")
);
--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "shows" "shown_wishes" DEFAULT 'all' NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "gives_to_all" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "recipients" ADD CONSTRAINT "recipients_giver_fk" FOREIGN KEY ("group_id","giver_id") REFERENCES "public"."memberships"("group_id","person_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipients" ADD CONSTRAINT "recipients_person_fk" FOREIGN KEY ("group_id","person_id") REFERENCES "public"."memberships"("group_id","person_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "recipients_group_id_person_id_index" ON "recipients" USING btree ("group_id","person_id");--> statement-breakpoint
CREATE INDEX "memberships_picked_index" ON "memberships" USING btree ("person_id") WHERE "memberships"."shows" = 'picked';--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "children_show_all" CHECK ("memberships"."role" <> 'child' or "memberships"."shows" = 'all');