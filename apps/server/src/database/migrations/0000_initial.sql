CREATE TABLE "access_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"created_at" bigint NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"pending_password_hash" text,
	"attempt_count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"account_id" uuid NOT NULL,
	"status" text NOT NULL,
	"expires_at" bigint NOT NULL,
	"revalidate_at" bigint,
	"is_replaced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "subscriptions_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "coach_questions" (
	"account_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"asked_at" bigint NOT NULL,
	"response" jsonb,
	CONSTRAINT "coach_questions_account_id_question_id_pk" PRIMARY KEY("account_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sync_rows" (
	"account_id" uuid NOT NULL,
	"key" text NOT NULL,
	"type" text NOT NULL,
	"parent_key" text,
	"revision" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"device_id" text NOT NULL,
	"restore_count" integer NOT NULL,
	"is_deleted" boolean NOT NULL,
	"payload" json,
	"byte_count" integer NOT NULL,
	CONSTRAINT "sync_rows_account_id_key_pk" PRIMARY KEY("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "weather_fields" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "weather_fields_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"variable" text NOT NULL,
	"model" text NOT NULL,
	"grid" jsonb NOT NULL,
	"valid_t" bigint NOT NULL,
	"run_t" bigint NOT NULL,
	"source" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weather_rows" (
	"field_id" bigint NOT NULL,
	"row_index" integer NOT NULL,
	"node_values" real[] NOT NULL,
	CONSTRAINT "weather_rows_field_id_row_index_pk" PRIMARY KEY("field_id","row_index")
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_questions" ADD CONSTRAINT "coach_questions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_rows" ADD CONSTRAINT "sync_rows_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weather_rows" ADD CONSTRAINT "weather_rows_field_id_weather_fields_id_fk" FOREIGN KEY ("field_id") REFERENCES "public"."weather_fields"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_account_id" ON "access_tokens" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "access_tokens_expires_at" ON "access_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expires_at" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "subscriptions_account_id" ON "subscriptions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "coach_questions_asked_at" ON "coach_questions" USING btree ("asked_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_rows_revision" ON "sync_rows" USING btree ("account_id","revision");--> statement-breakpoint
CREATE INDEX "sync_rows_parent_key" ON "sync_rows" USING btree ("account_id","parent_key");--> statement-breakpoint
CREATE INDEX "sync_rows_tombstones" ON "sync_rows" USING btree ("account_id","type") WHERE is_deleted;--> statement-breakpoint
CREATE UNIQUE INDEX "weather_fields_identity" ON "weather_fields" USING btree ("valid_t","variable","model","grid");