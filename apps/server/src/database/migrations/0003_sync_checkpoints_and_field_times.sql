CREATE TABLE "sync_checkpoints" (
	"account_id" uuid NOT NULL,
	"checkpoint" text NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "sync_checkpoints_account_id_checkpoint_pk" PRIMARY KEY("account_id","checkpoint")
);
--> statement-breakpoint
ALTER TABLE "sync_rows" ADD COLUMN "field_times" json DEFAULT '{}'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "sync_checkpoints" ADD CONSTRAINT "sync_checkpoints_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "sync_checkpoints_sequence" ON "sync_checkpoints" USING btree ("account_id","sequence");--> statement-breakpoint
INSERT INTO "sync_checkpoints" SELECT "account_id", gen_random_uuid(), 1 FROM "sync_rows" GROUP BY "account_id";
