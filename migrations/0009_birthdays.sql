CREATE TABLE "birthdays" (
	"person_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"shared" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "birthday_of" uuid;--> statement-breakpoint
ALTER TABLE "birthdays" ADD CONSTRAINT "birthdays_person_id_people_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."people"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_membership_fk" FOREIGN KEY ("group_id","birthday_of") REFERENCES "public"."memberships"("group_id","person_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "birthdays" ("person_id", "date") SELECT "id", "birthday" FROM "children" WHERE "birthday" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "children" DROP COLUMN "birthday";--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_one_birthday" UNIQUE("birthday_of","group_id");