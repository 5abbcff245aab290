CREATE TABLE "documents" (
	"round_id" uuid NOT NULL,
	"type" text NOT NULL,
	"position" integer NOT NULL,
	"content" json NOT NULL,
	CONSTRAINT "documents_round_id_type_position_pk" PRIMARY KEY("round_id","type","position")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"join_code" text NOT NULL,
	"document" json NOT NULL,
	"members" json NOT NULL,
	"record_count" integer NOT NULL,
	"next_join_code" text,
	"stored_state" text NOT NULL,
	"next_transition_at" timestamp with time zone,
	CONSTRAINT "rounds_join_code_unique" UNIQUE("join_code")
);
--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rounds_next_transition_at_index" ON "rounds" USING btree ("next_transition_at") WHERE "rounds"."next_transition_at" is not null;