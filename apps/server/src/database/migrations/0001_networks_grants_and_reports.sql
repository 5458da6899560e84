CREATE TABLE "answer_reports" (
	"account_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"reported_at" bigint NOT NULL,
	"reason" text NOT NULL,
	"question" text NOT NULL,
	"answer" text NOT NULL,
	CONSTRAINT "answer_reports_account_id_question_id_pk" PRIMARY KEY("account_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "known_networks" (
	"account_id" uuid NOT NULL,
	"network_id" text NOT NULL,
	CONSTRAINT "known_networks_account_id_network_id_pk" PRIMARY KEY("account_id","network_id")
);
--> statement-breakpoint
CREATE TABLE "pro_grants" (
	"account_id" uuid NOT NULL,
	"source" text NOT NULL,
	"expires_at" bigint NOT NULL,
	"grant_count" integer NOT NULL,
	CONSTRAINT "pro_grants_account_id_source_pk" PRIMARY KEY("account_id","source")
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "network_id" text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE "answer_reports" ADD CONSTRAINT "answer_reports_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "known_networks" ADD CONSTRAINT "known_networks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "pro_grants" ADD CONSTRAINT "pro_grants_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_email_network_id_pk" PRIMARY KEY("email","network_id");
