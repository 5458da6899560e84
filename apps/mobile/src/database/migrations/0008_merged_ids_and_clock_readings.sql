CREATE TABLE `latest_known_time` (
	`id` integer PRIMARY KEY NOT NULL,
	`time_ms` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `boats` ADD `merged_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `merged_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `sessions` ADD `min_deleted_at` integer;--> statement-breakpoint
ALTER TABLE `accounts` ADD `clock_measured_at` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `entity_versions` ADD `clock_readings` text DEFAULT '{}' NOT NULL;