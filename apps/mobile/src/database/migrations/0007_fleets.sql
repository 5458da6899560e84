CREATE TABLE `concurrent_sessions` (
	`session_id` text PRIMARY KEY NOT NULL,
	`group_key` text NOT NULL,
	`fleet_id` text,
	`fleet_input` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`fleet_id`) REFERENCES `fleets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `concurrent_sessions_fleet_id` ON `concurrent_sessions` (`fleet_id`);--> statement-breakpoint
CREATE TABLE `fleets` (
	`id` text PRIMARY KEY NOT NULL,
	`report` text,
	FOREIGN KEY (`id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
