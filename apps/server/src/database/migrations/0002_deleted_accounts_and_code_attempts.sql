CREATE TABLE "deleted_accounts" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "attempt_count";