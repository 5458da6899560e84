CREATE TABLE `dismissed_races` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`start_t` integer NOT NULL,
	`end_t` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `dismissed_races_session_id` ON `dismissed_races` (`session_id`);--> statement-breakpoint
CREATE TABLE `mark_corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`kind` text NOT NULL,
	`t` integer NOT NULL,
	`positions` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `mark_corrections_session_id` ON `mark_corrections` (`session_id`);--> statement-breakpoint
CREATE TABLE `period_corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`start_t` integer NOT NULL,
	`end_t` integer NOT NULL,
	`is_sailing` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `period_corrections_session_id` ON `period_corrections` (`session_id`);