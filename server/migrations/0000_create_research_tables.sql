CREATE TABLE "participants" (
	"id_hash" "bytea" PRIMARY KEY NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	"export_id" uuid,
	"consent_version" text,
	"birth_year_range" text,
	"last_sequence_number" bigint,
	CONSTRAINT "participants_export_id_unique" UNIQUE("export_id"),
	CONSTRAINT "withdrawn_keeps_only_hash" CHECK (not is_withdrawn or num_nonnulls(export_id, consent_version, birth_year_range, last_sequence_number) = 0)
);
--> statement-breakpoint
CREATE TABLE "records" (
	"export_id" uuid NOT NULL,
	"day_offset" integer NOT NULL,
	"identity" text NOT NULL,
	"key" text NOT NULL,
	"payload" jsonb NOT NULL,
	CONSTRAINT "records_export_id_identity_pk" PRIMARY KEY("export_id","identity")
);
--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_export_id_participants_export_id_fk" FOREIGN KEY ("export_id") REFERENCES "public"."participants"("export_id") ON DELETE no action ON UPDATE no action;