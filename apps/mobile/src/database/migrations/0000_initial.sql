CREATE TABLE `analyses` (
	`session_id` text PRIMARY KEY NOT NULL,
	`analysis_version` integer NOT NULL,
	`input_revision` integer NOT NULL,
	`totals` text NOT NULL,
	`wind` text,
	`thumbnail` text NOT NULL,
	`report` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `boats` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text,
	`name` text NOT NULL,
	`hull_type` text NOT NULL,
	`class_name` text,
	`active_polar_id` text,
	`is_rival` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `polars` (
	`id` text PRIMARY KEY NOT NULL,
	`boat_id` text NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`tws_bins` text NOT NULL,
	`twa_bins` text NOT NULL,
	`targets` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`boat_id`) REFERENCES `boats`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `polars_boat_id` ON `polars` (`boat_id`);--> statement-breakpoint
CREATE TABLE `coach_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`question_id` text,
	`answer_source` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `coach_messages_session_id` ON `coach_messages` (`session_id`);--> statement-breakpoint
CREATE TABLE `progress_aggregates` (
	`session_id` text PRIMARY KEY NOT NULL,
	`input_revision` integer NOT NULL,
	`has_wind_speed` integer NOT NULL,
	`bands` text NOT NULL,
	`cells` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text,
	`boat_id` text NOT NULL,
	`name` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`state` text NOT NULL,
	`input_revision` integer DEFAULT 0 NOT NULL,
	`heading_source` text DEFAULT 'course' NOT NULL,
	`venue_lat` real,
	`venue_lon` real,
	`distance_nm` real DEFAULT 0 NOT NULL,
	`chunk_count` integer,
	`synced` integer DEFAULT false NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`boat_id`) REFERENCES `boats`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_boat_id` ON `sessions` (`boat_id`);--> statement-breakpoint
CREATE INDEX `sessions_state` ON `sessions` (`state`);--> statement-breakpoint
CREATE INDEX `sessions_started_at` ON `sessions` (`started_at`);--> statement-breakpoint
CREATE TABLE `races` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`gun_t` integer NOT NULL,
	`finish_t` integer,
	`sequence_start_t` integer,
	`start_line_id` text,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `races_session_id` ON `races` (`session_id`);--> statement-breakpoint
CREATE TABLE `start_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`t` integer NOT NULL,
	`pin_lat` real NOT NULL,
	`pin_lon` real NOT NULL,
	`boat_end_lat` real NOT NULL,
	`boat_end_lon` real NOT NULL,
	`is_downwind_start` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `start_lines_session_id` ON `start_lines` (`session_id`);--> statement-breakpoint
CREATE TABLE `timer_sequences` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text,
	`name` text NOT NULL,
	`marks_min` text NOT NULL,
	`voice` integer NOT NULL,
	`horn` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`is_signed_in` integer NOT NULL,
	`entitlement` text,
	`pro_ends_at` integer DEFAULT 0 NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`skipped_row_count` integer DEFAULT 0 NOT NULL,
	`last_synced_at` integer
);
--> statement-breakpoint
CREATE TABLE `chunk_uploads` (
	`session_id` text NOT NULL,
	`chunk_index` integer NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`session_id`, `chunk_index`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entity_versions` (
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`account_id` text,
	`session_id` text,
	`boat_id` text,
	`updated_at` integer NOT NULL,
	`restore_count` integer NOT NULL,
	`is_deleted` integer NOT NULL,
	`status` text NOT NULL,
	`local_revision` integer NOT NULL,
	PRIMARY KEY(`entity_type`, `entity_id`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`boat_id`) REFERENCES `boats`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entity_versions_status` ON `entity_versions` (`account_id`,`status`);--> statement-breakpoint
CREATE INDEX `entity_versions_session_id` ON `entity_versions` (`session_id`);--> statement-breakpoint
CREATE INDEX `entity_versions_boat_id` ON `entity_versions` (`boat_id`);--> statement-breakpoint
CREATE TABLE `queued_requests` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`account_id` text,
	`kind` text NOT NULL,
	`key` text NOT NULL,
	`payload` text,
	`status` text DEFAULT 'pending' NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`error` text,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `track_chunks` (
	`session_id` text NOT NULL,
	`chunk_index` integer NOT NULL,
	`point_count` integer NOT NULL,
	`columns` text NOT NULL,
	PRIMARY KEY(`session_id`, `chunk_index`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`session_id` text NOT NULL,
	`t` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`sog_kn` real,
	`cog_deg` real,
	`heading_deg` real,
	`heel_deg` real,
	`pitch_deg` real,
	`accuracy_m` real,
	`segment_index` integer NOT NULL,
	PRIMARY KEY(`session_id`, `t`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `marine_records` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`t` integer NOT NULL,
	`wave_height_m` real,
	`current_speed_kn` real,
	`current_dir_deg` real,
	`source` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `marine_records_session_id` ON `marine_records` (`session_id`);--> statement-breakpoint
CREATE TABLE `wind_records` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`t` integer NOT NULL,
	`twd_deg` real NOT NULL,
	`tws_kn` real,
	`source` text NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `wind_records_session_id` ON `wind_records` (`session_id`);